import { saveValue, stored } from './state';
import { sendStatus } from './statusReports';
import { createTimer } from './timer';
import { resetRoute } from './views';

const PRESS_BUZZ_MS = 600;
const DEBOUNCE_MS = 25;
const MAX_HOLD_SECONDS = 30;

const watchdogTimer = createTimer();

/** Espruino reboots after a hold of about 5 s, which a person in distress can easily exceed. */
function postponeReboot(remainingSeconds: number): void {
  if (BTN1.read() && remainingSeconds > 0) {
    E.kickWatchdog();
    watchdogTimer.start(() => postponeReboot(remainingSeconds - 1), 1000);
  }
}

function handlePress(): void {
  if (!stored.key) {
    return;
  }
  postponeReboot(MAX_HOLD_SECONDS);
  resetRoute();
  Bangle.buzz(PRESS_BUZZ_MS);
  setTimeout(sendStatus, 0);
  // The id is new because the phone may have handled the waiting press without the stick knowing.
  saveValue('press', {
    id: (E.hwRand() & 0x3fffffff) + 1,
    timeSeconds: stored.press ? stored.press.timeSeconds : getTime(),
  });
}

export function watchButton(): void {
  setWatch(handlePress, BTN1, {
    repeat: true,
    edge: 'rising',
    debounce: DEBOUNCE_MS,
  });
  // A press that unlocks the watch is not passed to `setWatch`.
  Bangle.on('lock', (isLocked, reason) => {
    if (!isLocked && reason === 'button') {
      handlePress();
    }
  });
}
