import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import type { MatchedAlert } from '../../models/alert';
import { SPACING } from '../../theme';
import { Badge } from '../common/Badge';
import { SEVERITY_TONES } from './alertPresentation';

export function AlertBadges({
  alert: { severity, match },
}: {
  alert: MatchedAlert;
}) {
  return (
    <View style={styles.row}>
      <Badge
        tone={SEVERITY_TONES[severity]}
        icon={severity === 'extreme' ? 'warning' : undefined}
        text={t(`alerts.severity.${severity}`)}
      />
      {match === 'unconfirmed' && (
        <Badge tone="neutral" text={t('alerts.unconfirmed')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
