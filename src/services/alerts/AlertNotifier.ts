import { groupBy } from 'es-toolkit/array';
import { t } from '../../i18n';
import {
  compareSeverities,
  type MatchedAlert,
  type StoredAlert,
} from '../../models/alert';
import type { Dependencies } from '../app/services';

const MAX_BODY_LENGTH = 240;

function needsNotification({ severity, notification }: MatchedAlert): boolean {
  // Severe and extreme are the levels above moderate.
  return compareSeverities(severity, notification?.severity ?? 'moderate') < 0;
}

function listNotificationIds(alerts: StoredAlert[]): string[] {
  return alerts.flatMap(alert => alert.notification?.id ?? []);
}

export class AlertNotifier {
  private shownIds = new Set<string>();

  constructor(
    private readonly dependencies: Dependencies<'device' | 'permissions'>,
  ) {}

  /** Registers the notifications that an earlier launch may have left in the tray. */
  restoreNotifications(storedAlerts: StoredAlert[]): void {
    this.shownIds = new Set(listNotificationIds(storedAlerts));
  }

  /** Cancels every notification that belongs to none of `activeAlerts`. */
  async cancelEndedNotifications(activeAlerts: MatchedAlert[]): Promise<void> {
    const activeIds = listNotificationIds(activeAlerts);
    for (const id of [...this.shownIds].filter(
      shownId => !activeIds.includes(shownId),
    )) {
      await this.dependencies.device.notifications.cancelNotification(id);
      this.shownIds.delete(id);
    }
  }

  /** Shows one notification for each new or escalated warning, however many areas it is issued for. */
  async showNewNotifications(
    activeAlerts: MatchedAlert[],
    onShown: (alerts: MatchedAlert[], notificationId: string) => void,
  ): Promise<void> {
    const { device, permissions } = this.dependencies;
    if (!permissions.isGranted('notifications')) {
      return;
    }
    const groups = groupBy(activeAlerts.filter(needsNotification), alert =>
      [alert.provider, alert.severity, alert.match, alert.hazardType].join('|'),
    );
    for (const alerts of Object.values(groups)) {
      const { key, title, severity, match, notification } = alerts[0]!;
      const id = notification?.id ?? key;
      const areas = alerts
        .map(alert => alert.areaDesc)
        .join('; ')
        .slice(0, MAX_BODY_LENGTH);
      await device.notifications.showNotification({
        id,
        channel: 'alert',
        title: t('alerts.notification.title', {
          severity: t(`alerts.severity.${severity}`),
          title,
        }),
        body:
          match === 'confirmed'
            ? areas
            : t('alerts.notification.unconfirmed', { areas }),
        destination: { kind: 'alert', id },
      });
      this.shownIds.add(id);
      onShown(alerts, id);
    }
  }
}
