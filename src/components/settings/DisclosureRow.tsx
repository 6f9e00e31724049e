import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../i18n';
import type { Disclosure } from '../../services/settings/listDisclosures';
import { SPACING } from '../../theme';
import { AppText } from '../common/AppText';

const LABEL_WIDTH = 68;
const MIN_VALUE_WIDTH = 150;

/** With large text, the value wraps below its label. */
function Cell({ label, value }: { label: string; value: string }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible style={styles.cell}>
      <AppText
        variant="secondary"
        color="mutedText"
        style={{ minWidth: LABEL_WIDTH * fontScale }}
      >
        {label}
      </AppText>
      <AppText
        variant="secondary"
        style={[styles.value, { flexBasis: MIN_VALUE_WIDTH * fontScale }]}
      >
        {value}
      </AppText>
    </View>
  );
}

export function DisclosureRow({
  title,
  content,
  recipient,
  trigger,
  hosts,
}: Disclosure) {
  return (
    <View style={styles.row}>
      <AppText variant="cardTitle" role="heading">
        {title}
      </AppText>
      <Cell label={t('about.columns.content')} value={content} />
      <Cell
        label={t('about.columns.recipient')}
        value={[recipient, ...hosts].join('\n')}
      />
      <Cell label={t('about.columns.trigger')} value={trigger} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, padding: SPACING.lg },
  cell: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  value: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
