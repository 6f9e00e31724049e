import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';

/** An anchor on a white shield, for brand-colored backgrounds. */
export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Path
        d="M48 5 13 18v27c0 22 14 39 35 46 21-7 35-24 35-46V18Z"
        fill={colors.white}
      />
      <G
        fill="none"
        stroke={colors.brand}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={48} cy={27} r={6} />
        <Path d="M48 33v38M38 43h20M29 54c2 11 9 17 19 17s17-6 19-17" />
      </G>
    </Svg>
  );
}
