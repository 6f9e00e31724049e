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
  private isThrottled = false;
  private isShowing = false;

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

  cancelIfEnded(): void {
    if (this.listActiveMessages().length === 0) {
      this.cancelNotification();
    }
  }

  cancelNotification(): void {
    const { device, scope } = this.dependencies;
    if (this.isShowing) {
      this.isShowing = false;
      // Not `scope.runTask`, which does nothing while the scope is closing.
      device.notifications
        .cancelNotification(NOTIFICATION_ID)
        .catch(error => scope.reportError(error));
    }
  }

  private listActiveMessages(): IncomingSos[] {
    return this.getMessages().filter(
      sos => isIncomingSosActive(sos) && !sos.isDismissed,
    );
  }

  private announcePending(): void {
    const messages = this.listActiveMessages();
    const newMessage = messages.find(({ id }) => this.pendingIds.has(id));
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
    const { device, scope, system, settings, location, sos } =
      this.dependencies;
    const destination: Destination =
      activeCount > 1
        ? { kind: 'nearbySos' }
        : { kind: 'incomingSos', id: message.id };
    this.isShowing = true;
    device.system.triggerHaptic('heavy');
    scope.runTask(() =>
      device.notifications.showNotification({
        id: NOTIFICATION_ID,
        channel: 'sos',
        title: t('sos.incoming.alarm', { count: activeCount }),
        body: formatSosSummary(
          message,
          selectOrigin(location.store.getState().fix, device.clock.getTime()),
          settings.store.getState().units,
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
