import { useStore } from 'zustand';
import type { PermissionName, PermissionStatus } from '../models/permission';
import { useCoreServices } from './appStore';

/** Undefined until the first check resolves. */
export function usePermissionStatus(
  name: PermissionName,
): PermissionStatus | undefined {
  return useStore(useCoreServices().permissions.store, state => state[name]);
}

export function useEnablePermission(): (name: PermissionName) => void {
  const { scope, permissions } = useCoreServices();
  return name => scope.runTask(() => permissions.enablePermission(name));
}
