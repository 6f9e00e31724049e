import { t } from '../../i18n';
import type { PermissionName } from '../../models/permission';
import {
  useEnablePermission,
  usePermissionStatus,
} from '../../stores/permissionStore';
import type { IconName } from './Icon';
import { Notice } from './Notice';

export const PERMISSION_ICONS: Record<PermissionName, IconName> = {
  location: 'location-on',
  backgroundLocation: 'location-on',
  bluetooth: 'bluetooth',
  notifications: 'notifications',
  microphone: 'mic',
};

/** Renders nothing while the permission is granted. */
export function PermissionNotice({ name }: { name: PermissionName }) {
  const status = usePermissionStatus(name);
  const enablePermission = useEnablePermission();
  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <Notice
      icon={PERMISSION_ICONS[name]}
      message={t(`permissions.${name}.notice`)}
      action={{
        label: t('permissions.turnOn'),
        subject: t(`permissions.${name}.name`),
        onPress: () => enablePermission(name),
      }}
    />
  );
}
