import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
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
      <AppText variant="badge" color="mutedText" align="center">
        {title}
      </AppText>
      <AppText variant="heading" align="center">
        {value}
      </AppText>
    </View>
  );
}

/** Equal columns split by hairlines, or rows with large text. */
export function FigureCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const cellStyle = isStacked ? styles.row : styles.column;
  const dividerStyle = isStacked ? styles.rowDivider : styles.columnDivider;
  return (
    <Card style={[styles.card, !isStacked && styles.columns]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((figure, index) => (
          <View key={figure.key} style={[cellStyle, index > 0 && dividerStyle]}>
            {figure}
          </View>
        ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0, padding: 0 },
  columns: { flexDirection: 'row' },
  column: { flex: 1, marginVertical: SPACING.sm },
  columnDivider: { borderLeftWidth: 1, borderLeftColor: colors.border },
  row: { paddingVertical: SPACING.sm },
  rowDivider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
