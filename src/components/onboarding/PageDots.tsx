import { View } from 'react-native';
import { t } from '../../i18n';
import { createStyles, RADIUS, SPACING } from '../../theme';

export function PageDots({
  pageCount,
  pageIndex,
}: {
  pageCount: number;
  pageIndex: number;
}) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.progress', {
        step: pageIndex + 1,
        total: pageCount,
      })}
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.currentDot]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlBorder,
  },
  currentDot: { width: 24, backgroundColor: colors.primary },
}));
