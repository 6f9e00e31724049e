import { t } from '../../i18n';
import { getWallClockShift } from '../../utils/wallClock';
import type { Dependencies } from '../app/services';

// Earlier times come from a stick whose clock restarted at 1970 and was never set.
const MIN_PLAUSIBLE_TIME = Date.UTC(2020, 0);

export function sendSosForPress(
  { device, sos }: Dependencies<'device' | 'sos'>,
  pressedAtSeconds: number,
  stickClockOffset: number,
): void {
  const now = device.clock.getTime();
  const pressedAt =
    pressedAtSeconds * 1000 + getWallClockShift(device.clock, stickClockOffset);
  sos.sendSos(pressedAt < MIN_PLAUSIBLE_TIME ? now : Math.min(pressedAt, now));
}

/** Neither system lets an app in the background open itself or the microphone. */
export function openVoiceQuestion({
  device,
  scope,
  system,
}: Dependencies<'device' | 'scope' | 'system'>): void {
  if (system.store.getState().isForeground) {
    system.setPendingDestination({ kind: 'voiceQuestion' });
    return;
  }
  scope.runTask(() =>
    device.notifications.showNotification({
      id: 'stick-voice-question',
      channel: 'alert',
      title: t('stick.askNotification.title'),
      body: t('stick.askNotification.body'),
      destination: { kind: 'voiceQuestion' },
    }),
  );
}
