import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { createStyles, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

export function Figure({ title, value }: { title: string; value: string }) {
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.figureLabel', { title, value })}
    >
      <AppText variant="heading" align="center">
        {value}
      </AppText>
      <AppText variant="badge" color="mutedText" align="center">
        {title}
      </AppText>
    </View>
  );
}

/** Equal columns split by hairlines. */
export function FigureCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((figure, index) => (
          <View
            key={figure.key}
            style={[styles.column, index > 0 && styles.divider]}
          >
            {figure}
          </View>
        ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
  column: { flex: 1 },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
