import { useServices } from '../../stores/appStore';

/** Returns the manual refresh, which also requests a new location fix. */
export function useRefreshAlerts(): () => Promise<void> {
  const { alerts, location, scope } = useServices();
  return () => {
    // Not awaited: a fix can take a minute, and an area change starts its own poll.
    scope.runTask(() => location.requestFix());
    return alerts.refreshAlerts();
  };
}
