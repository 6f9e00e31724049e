import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStyles, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

/** A card of rows split by hairlines, under an optional heading in small capitals. */
export function ListGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>) {
  const styles = useStyles();
  return (
    <View>
      {title ? (
        <AppText
          variant="badge"
          role="heading"
          color="mutedText"
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <Card style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} style={index > 0 && styles.divider}>
              {row}
            </View>
          ))}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  title: {
    marginTop: SPACING.md,
    marginBottom: SPACING.sm,
    marginLeft: SPACING.xs,
  },
  card: { padding: 0, gap: 0 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
