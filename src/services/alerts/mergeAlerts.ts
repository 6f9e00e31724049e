import { uniqBy } from 'es-toolkit/array';
import {
  compareSeverities,
  getAlertKey,
  isAlertRetained,
  type Alert,
  type StoredAlert,
} from '../../models/alert';
import type { AlertBatch } from './formats/alertBatch';

/** False for an update that adds another hazard, or turns a watch into a warning. */
function isUpdateOfHazard(previous: Alert, next: Alert): boolean {
  // Some providers put the level in the event name, so a downgrade changes `hazardType`.
  const isDowngrade =
    previous.guideId === next.guideId &&
    compareSeverities(previous.severity, next.severity) < 0;
  return (
    next.replacedMessageIds.includes(previous.messageId) &&
    (previous.hazardType === next.hazardType || isDowngrade)
  );
}

function isSameHazard(previous: Alert, next: Alert): boolean {
  const isSameMessage =
    previous.id === next.id && previous.sentAt === next.sentAt;
  // `onset` can precede `sentAt`, so it alone would link a new warning to an ended one.
  const isReissue =
    Math.max(next.onset, next.sentAt) <= previous.expires &&
    previous.onset <= next.expires &&
    next.hazardKeys.every(key => previous.hazardKeys.includes(key));
  return isSameMessage || isReissue || isUpdateOfHazard(previous, next);
}

/** Equal for messages that a provider sent again unchanged, without referencing the earlier one. */
function getContentKey(alert: Alert): string {
  const { headline, description, instruction, severity, onset, expires } =
    alert;
  const areas = alert.areas.map(area => ({
    ...area,
    polygons: area.polygons?.map(polygon => polygon.box),
  }));
  return JSON.stringify([
    headline,
    description,
    instruction,
    severity,
    onset,
    expires,
    areas,
  ]);
}

function findPreviousNotification(
  alert: Alert,
  notifiedAlerts: StoredAlert[],
): StoredAlert['notification'] {
  const notifications = notifiedAlerts
    .filter(previous => isSameHazard(previous, alert))
    .flatMap(previous => previous.notification ?? [])
    .sort((first, second) =>
      compareSeverities(first.severity, second.severity),
    );
  return notifications[0] ?? null;
}

/** Applies one provider's `batch`, fetched for `requestKey`, to that provider's stored alerts. */
export function mergeAlerts(
  storedAlerts: StoredAlert[],
  batch: AlertBatch,
  requestKey: string,
  now: number,
): StoredAlert[] {
  // Stored updates and cancellations count too, because a feed can list the original for longer.
  const replacedIds = new Set(
    [...storedAlerts, ...batch.alerts].flatMap(
      alert => alert.replacedMessageIds,
    ),
  );
  const isIdentifierReused = ({ messageId, sentAt }: Alert) =>
    batch.alerts.some(
      alert => alert.messageId === messageId && alert.sentAt > sentAt,
    );
  const canceledIds = new Set([
    ...batch.canceledMessageIds,
    ...storedAlerts
      .filter(alert => alert.isCanceled && !isIdentifierReused(alert))
      .map(alert => alert.messageId),
  ]);
  const notifiedAlerts = storedAlerts.filter(alert => alert.notification);

  const currentAlerts = batch.alerts
    .filter(
      ({ messageId }) =>
        !replacedIds.has(messageId) && !canceledIds.has(messageId),
    )
    .sort((first, second) => second.sentAt - first.sentAt);
  const newestAlerts = uniqBy(currentAlerts, alert => alert.id);
  const listedAlerts = uniqBy(newestAlerts, getContentKey).map(alert => ({
    ...alert,
    key: getAlertKey(alert.provider, alert.id),
    requestKey,
    isCanceled: false,
    notification: findPreviousNotification(alert, notifiedAlerts),
  }));

  const listedIds = new Set(currentAlerts.map(alert => alert.id));
  const unlistedAlerts = storedAlerts
    .filter(
      alert => !listedIds.has(alert.id) && !replacedIds.has(alert.messageId),
    )
    .map(alert => {
      const isCanceled = canceledIds.has(alert.messageId);
      const isWithdrawn = batch.isComplete && alert.requestKey === requestKey;
      return isCanceled || isWithdrawn
        ? {
            ...alert,
            isCanceled,
            hasEndTime: true,
            expires: Math.min(alert.expires, now),
          }
        : alert;
    });

  return [...listedAlerts, ...unlistedAlerts].filter(alert =>
    isAlertRetained(alert, now),
  );
}
