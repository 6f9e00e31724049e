import { createStore } from 'zustand/vanilla';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../models/permission';
import { subscribeToValue } from '../../utils/subscribeToValue';
import type { Dependencies } from '../app/services';

/** A permission is absent until its first check resolves. */
export type PermissionState = Partial<Record<PermissionName, PermissionStatus>>;

export class PermissionService {
  readonly store = createStore<PermissionState>(() => ({}));

  constructor(
    private readonly dependencies: Dependencies<'device' | 'scope' | 'system'>,
  ) {
    const { scope, system } = dependencies;
    // The user can change permissions in the system settings while the app is in the background.
    scope.addCleanup(
      subscribeToValue(
        system.store,
        state => state.isForeground,
        () =>
          PERMISSION_NAMES.forEach(name =>
            scope.runTask(() => this.refreshPermission(name)),
          ),
      ),
    );
  }

  isGranted(name: PermissionName): boolean {
    return this.store.getState()[name] === 'granted';
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const status =
      await this.dependencies.device.permissions.requestPermission(name);
    this.store.setState({ [name]: status });
    return status;
  }

  /** Prompts while the system still allows it, and otherwise opens the system settings. */
  async enablePermission(name: PermissionName): Promise<void> {
    if ((await this.requestPermission(name)) === 'blocked') {
      await this.dependencies.device.permissions.openSystemSettings();
    }
  }

  private async refreshPermission(name: PermissionName): Promise<void> {
    this.store.setState({
      [name]: await this.dependencies.device.permissions.checkPermission(name),
    });
  }
}
