import { t } from '../../i18n';
import type { PermissionName } from '../../models/permission';
import {
  useEnablePermission,
  usePermissionStatus,
} from '../../stores/permissionStore';
import { ListRow } from '../common/ListRow';
import { PERMISSION_ICONS } from '../common/PermissionNotice';

export function PermissionRow({ name }: { name: PermissionName }) {
  const isGranted = usePermissionStatus(name) === 'granted';
  const enablePermission = useEnablePermission();
  return (
    <ListRow
      icon={PERMISSION_ICONS[name]}
      tone={isGranted ? 'safe' : 'warning'}
      title={t(`permissions.${name}.name`)}
      description={
        isGranted ? t(`permissions.${name}.purpose`) : t('permissions.turnOn')
      }
      value={t(isGranted ? 'permissions.on' : 'permissions.off')}
      onPress={isGranted ? undefined : () => enablePermission(name)}
    />
  );
}
