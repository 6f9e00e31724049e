import { View, type ViewProps } from 'react-native';
import {
  CARD_SHADOW,
  createStyles,
  RADIUS,
  SPACING,
  useTheme,
  type Tone,
} from '../../theme';

interface CardProps extends ViewProps {
  stripe?: Tone;
}

export function Card({ stripe, style, children, ...viewProps }: CardProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {stripe && (
        <View
          style={[styles.stripe, { backgroundColor: tones[stripe].accent }]}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: CARD_SHADOW,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
}));
