import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useBluetoothStatus, useMeshStore } from '../../stores/sosStore';
import { StatusFigure } from '../home/StatusFigure';

export function PhonesNearbyFigure() {
  const navigation = useAppNavigation();
  const status = useBluetoothStatus();
  const peerCount = useMeshStore(state => state.peerCount);
  const isOff = status !== 'on' && status !== 'unknown';
  return (
    <StatusFigure
      title={t('sos.nearby.title')}
      value={isOff ? t('sos.nearby.unknownCount') : String(peerCount)}
      detail={t(isOff ? 'sos.nearby.off' : 'sos.nearby.inRange')}
      tone={isOff ? 'warning' : 'info'}
      onPress={() => navigation.navigate('NearbySos')}
    />
  );
}
