import { t } from '../../i18n';
import { isBatteryLow } from '../../models/stick';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useStickState } from '../../stores/stickStore';
import { StatusFigure } from '../home/StatusFigure';
import { CONNECTION_TONES } from './connectionTones';

export function StickFigure() {
  const navigation = useAppNavigation();
  const { stick, connection } = useStickState();
  const status = stick ? connection : 'none';
  const needsCharging = stick && status === 'connected' && isBatteryLow(stick);
  return (
    <StatusFigure
      title={t('stick.title')}
      value={t(`stick.figure.${status}`)}
      detail={
        needsCharging
          ? t('stick.batteryLevel', { percent: stick.battery })
          : t(`stick.connection.${status}`)
      }
      tone={needsCharging ? 'warning' : CONNECTION_TONES[status]}
      onPress={() => navigation.navigate('Stick')}
    />
  );
}
