import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatRelativeTime } from '../../i18n/format';
import { isAlertActive, type MatchedAlert } from '../../models/alert';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { AlertBadges } from './AlertBadges';
import { formatAlertTiming, SEVERITY_TONES } from './alertPresentation';

export function AlertCard({
  alert,
  now,
}: {
  alert: MatchedAlert;
  now: number;
}) {
  const navigation = useAppNavigation();
  const timing = formatAlertTiming(alert, now);
  const issueTime = t('alerts.timing.issued', {
    time: formatRelativeTime(alert.sentAt, now),
  });
  const labelParts = [
    t(`alerts.severity.${alert.severity}`),
    alert.match === 'unconfirmed' && t('alerts.unconfirmed'),
    alert.title,
    alert.areaDesc,
    timing,
    issueTime,
  ];
  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('AlertDetail', { alertKey: alert.key })
      }
    >
      <Card
        stripe={
          isAlertActive(alert, now) ? SEVERITY_TONES[alert.severity] : 'neutral'
        }
        style={styles.card}
      >
        <AlertBadges alert={alert} />
        <View>
          <AppText variant="cardTitle">{alert.title}</AppText>
          <AppText variant="secondary" color="mutedText" numberOfLines={2}>
            {alert.areaDesc}
          </AppText>
        </View>
        <View style={styles.footer}>
          <AppText variant="label">{timing}</AppText>
          <AppText variant="caption" color="mutedText">
            {issueTime}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
