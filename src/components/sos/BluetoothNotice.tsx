import { t } from '../../i18n';
import { useCoreServices } from '../../stores/appStore';
import { useBluetoothStatus, useMeshStore } from '../../stores/sosStore';
import { Notice } from '../common/Notice';
import { PermissionNotice } from '../common/PermissionNotice';

/** Renders nothing while the mesh has all that it needs. */
export function BluetoothNotice() {
  const { scope, bluetooth } = useCoreServices();
  const status = useBluetoothStatus();
  const hasAdvertisingFailed = useMeshStore(
    state => state.hasAdvertisingFailed,
  );
  switch (status) {
    case 'notAllowed':
      return <PermissionNotice name="bluetooth" />;
    case 'unsupported':
      return (
        <Notice
          icon="bluetooth-disabled"
          message={t('sos.bluetooth.unsupported')}
        />
      );
    case 'off':
      return (
        <Notice
          icon="bluetooth-disabled"
          message={t('sos.bluetooth.off')}
          action={{
            label: t('sos.bluetooth.turnOn'),
            onPress: () => scope.runTask(() => bluetooth.requestEnable()),
          }}
        />
      );
    default:
      return hasAdvertisingFailed ? (
        <Notice
          icon="bluetooth-searching"
          message={t('sos.bluetooth.notAdvertising')}
        />
      ) : null;
  }
}
