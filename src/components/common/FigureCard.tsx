import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStyles, SPACING } from '../../theme';
import { Card } from './Card';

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
