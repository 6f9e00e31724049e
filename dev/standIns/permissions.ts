import type { Permissions } from '../../src/device/permissions';
import { recordActivity, type SimulatedPhone } from './simulatedPhone';

/** Grants every prompt, unless the permission is blocked. */
export function createPermissions(phone: SimulatedPhone): Permissions {
  return {
    checkPermission: async name => phone.getState().permissions[name],
    async requestPermission(name) {
      const { permissions } = phone.getState();
      if (permissions[name] === 'denied') {
        phone.setState({ permissions: { ...permissions, [name]: 'granted' } });
      }
      return phone.getState().permissions[name];
    },
    openSystemSettings: async () =>
      recordActivity(phone, 'Opened', 'System settings'),
  };
}
