import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import { formatRelativeTime } from '../../i18n/format';
import {
  getSignalStrength,
  isBatteryLow,
  type Stick,
} from '../../models/stick';
import { useStickProblem, useStickState } from '../../stores/stickStore';
import { SPACING } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Figure, FigureCard } from '../common/FigureCard';
import { IconTile } from '../common/IconTile';
import { Notice } from '../common/Notice';
import { BluetoothNotice } from '../sos/BluetoothNotice';
import { CONNECTION_TONES } from './connectionTones';

export function StickSummary({ stick }: { stick: Stick }) {
  const { connection } = useStickState();
  const problem = useStickProblem();
  const now = useCurrentTime();
  const tone = CONNECTION_TONES[connection];
  const { battery, rssi } = stick;
  return (
    <>
      <Card style={styles.header}>
        <IconTile icon="watch" tone={tone} size={56} shape="circle" />
        <View style={styles.text}>
          <AppText variant="section" role="heading">
            {stick.name}
          </AppText>
          <Badge tone={tone} text={t(`stick.connection.${connection}`)} />
          <AppText variant="secondary" color="mutedText">
            {t('stick.details.lastSync', {
              time: formatRelativeTime(stick.lastSeen, now),
            })}
          </AppText>
        </View>
      </Card>
      {problem && (
        <Notice
          tone={tone}
          icon="watch-off"
          message={t(`stick.problems.${problem}.message`)}
        />
      )}
      {problem === 'bluetoothOff' && <BluetoothNotice />}
      {isBatteryLow(stick) && (
        <Notice icon="battery-alert" message={t('stick.details.lowBattery')} />
      )}
      <FigureCard>
        <Figure
          title={t('stick.details.battery')}
          value={
            battery === null
              ? t('stick.details.unknown')
              : t('stick.details.percent', { percent: battery })
          }
        />
        <Figure
          title={t('stick.details.signal')}
          value={
            rssi === null
              ? t('stick.details.unknown')
              : t(`stick.signal.${getSignalStrength(rssi)}`)
          }
        />
        <Figure title={t('stick.details.firmware')} value={stick.firmware} />
      </FigureCard>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: SPACING.xs },
});
