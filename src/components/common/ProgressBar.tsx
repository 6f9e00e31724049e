import { View } from 'react-native';
import { createStyles, RADIUS } from '../../theme';

/** `progress` is a fraction from 0 to 1. */
export function ProgressBar({
  label,
  progress,
}: {
  label: string;
  progress: number;
}) {
  const styles = useStyles();
  const percent = Math.floor(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
