import { Mutex } from 'async-mutex';
import { intersection, union } from 'es-toolkit';
import { t } from '../../i18n';
import { formatSosSummary } from '../../i18n/formatSos';
import type { Destination } from '../../models/destination';
import {
  isIncomingSosActive,
  isOutgoingSosActive,
  selectOrigin,
  type IncomingSos,
} from '../../models/sos';
import type { Dependencies } from '../app/services';

const NOTIFICATION_ID = 'incoming-sos';
const MIN_ALARM_INTERVAL_MS = 15_000;
/** With more active messages than this, a new one no longer changes the screen. */
const MAX_INTERRUPTING_COUNT = 3;

/** Announces new SOS messages through one notification, grouping those that arrive close together. */
export class SosAlarm {
  private readonly pendingIds = new Set<string>();
  // Otherwise a cancel could overtake the display of its notification.
  private readonly notificationMutex = new Mutex();
  /** The messages that nobody has silenced. The notification describes the first. */
  private announcedIds: string[] = [];
  private isThrottled = false;
  /** True at first, because a notification outlives a killed app. */
  private mayBeShowing = true;

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'system' | 'settings' | 'location' | 'sos'
    >,
    private readonly getMessages: () => IncomingSos[],
  ) {
    dependencies.scope.addCleanup(() => this.cancelNotification());
  }

  raiseAlarm(id: string): void {
    this.pendingIds.add(id);
    if (!this.isThrottled) {
      this.announcePending();
    }
  }

  /** Stops the alarm of an SOS that has ended, or hands it to one that nobody has silenced. */
  removeEndedMessages(): void {
    const activeIds = this.listActiveMessages().map(({ id }) => id);
    const [describedId] = this.announcedIds;
    this.announcedIds = intersection(this.announcedIds, activeIds);
    const [remainingId] = this.announcedIds;
    if (activeIds.length === 0 || (describedId && !remainingId)) {
      this.cancelNotification();
    } else if (remainingId && remainingId !== describedId) {
      this.raiseAlarm(remainingId);
    }
  }

  cancelNotification(): void {
    const { notifications } = this.dependencies.device;
    this.announcedIds = [];
    if (this.mayBeShowing) {
      this.mayBeShowing = false;
      this.queueUpdate(() => notifications.cancelNotification(NOTIFICATION_ID));
    }
  }

  /** Not `scope.runTask`, which does nothing while the scope is closing. */
  private queueUpdate(update: () => Promise<void>): void {
    this.notificationMutex
      .runExclusive(update)
      .catch(error => this.dependencies.scope.reportError(error));
  }

  private listActiveMessages(): IncomingSos[] {
    return this.getMessages().filter(
      sos => isIncomingSosActive(sos) && !sos.isDismissed,
    );
  }

  private announcePending(): void {
    const messages = this.listActiveMessages();
    const newMessages = messages.filter(({ id }) => this.pendingIds.has(id));
    const [newMessage] = newMessages;
    this.announcedIds = union(
      newMessages.map(({ id }) => id),
      this.announcedIds,
    );
    this.pendingIds.clear();
    this.isThrottled = newMessage !== undefined;
    if (newMessage) {
      this.dependencies.scope.setTimer(
        () => this.announcePending(),
        MIN_ALARM_INTERVAL_MS,
      );
      this.announceMessage(newMessage, messages.length);
    }
  }

  private announceMessage(message: IncomingSos, activeCount: number): void {
    const { device, system, settings, location, sos } = this.dependencies;
    const destination: Destination =
      activeCount > 1
        ? { kind: 'nearbySos' }
        : { kind: 'incomingSos', id: message.id };
    this.mayBeShowing = true;
    device.system.triggerHaptic('heavy');
    this.queueUpdate(() =>
      device.notifications.showNotification({
        id: NOTIFICATION_ID,
        channel: 'sos',
        title: t('sos.incoming.alarm', { count: activeCount }),
        body: formatSosSummary(
          message,
          selectOrigin(location.store.getState().fix, device.clock.getTime()),
          settings.store.getState().units,
          device.clock.getTime(),
        ),
        destination,
      }),
    );
    // The user's own SOS comes first, and leaving Home would end a hold.
    const { outgoing, holdSecondsLeft } = sos.store.getState();
    if (
      !isOutgoingSosActive(outgoing) &&
      holdSecondsLeft === null &&
      activeCount <= MAX_INTERRUPTING_COUNT
    ) {
      system.setPendingDestination(destination);
    }
  }
}
