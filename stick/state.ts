import type { ScreenPage } from '../src/models/stickScreen';
import { MAX_AGE_MS } from '../src/services/mesh/wire/protocol';
import { SOS_PHASES } from '../src/services/stick/wire/protocol';

export const FIRMWARE_VERSION = '1.0.0';
const FILE_PREFIX = 'holdfast.';

/** What the phone last confirmed about its SOS. */
export interface HeldSos {
  phase: number;
  peerCount: number;
  signedAtSeconds: number;
  record: number[];
  note: number[];
  isHandedOver: boolean;
}

interface StoredState {
  key: number[] | null;
  pages: ScreenPage[] | null;
  /** A press that the phone has not acknowledged. */
  press: { id: number; timeSeconds: number } | null;
  sos: HeldSos | null;
}

const storage = require('Storage');

/** Each property has its own file, so that a power loss during one write spares the others. */
export const stored: StoredState = {
  key: null,
  pages: null,
  press: null,
  sos: null,
};
const STORED_NAMES = Object.keys(stored) as (keyof StoredState)[];
const changeListeners: (() => void)[] = [];

export function addChangeListener(listener: () => void): void {
  changeListeners.push(listener);
}

export function notifyChange(): void {
  changeListeners.forEach(listener => listener());
}

function loadValue<Name extends keyof StoredState>(name: Name): void {
  stored[name] = (storage.readJSON(FILE_PREFIX + name, true) ||
    null) as StoredState[Name];
}

export function loadState(): void {
  STORED_NAMES.forEach(loadValue);
}

/** Listeners run even when the write throws, so a flash fault cannot stop an SOS. */
export function saveValue<Name extends keyof StoredState>(
  name: Name,
  value: StoredState[Name],
): void {
  stored[name] = value;
  setTimeout(notifyChange, 0);
  storage.writeJSON(FILE_PREFIX + name, value);
}

export function eraseState(): void {
  STORED_NAMES.forEach(name => {
    stored[name] = null;
    storage.erase(FILE_PREFIX + name);
  });
  // An erased file stays in flash until compaction.
  storage.compact();
  NRF.eraseBonds();
  notifyChange();
}

/** A negative age means that the clock has restarted, so the real age is unknown. */
export function getActiveSos(): HeldSos | null {
  const sos = stored.sos;
  if (!sos || sos.phase !== SOS_PHASES.active) {
    return null;
  }
  const ageMs = (getTime() - sos.signedAtSeconds) * 1000;
  return ageMs >= 0 && ageMs < MAX_AGE_MS ? sos : null;
}

/** Removes the record and the note of an SOS that is no longer active. */
export function expireSos(): void {
  const sos = stored.sos;
  if (sos && sos.phase === SOS_PHASES.active && !getActiveSos()) {
    saveValue(
      'sos',
      Object.assign(sos, { phase: SOS_PHASES.expired, record: [], note: [] }),
    );
  }
}

/** Sets the clock and keeps stored ages. A press from before a clock restart keeps its time. */
export function synchronizeClock(timeSeconds: number): void {
  const previousTime = getTime();
  const shiftSeconds = timeSeconds - previousTime;
  const press = stored.press;
  const sos = getActiveSos();
  setTime(timeSeconds);
  if (press && press.timeSeconds <= previousTime) {
    press.timeSeconds += shiftSeconds;
    saveValue('press', press);
  }
  if (sos) {
    sos.signedAtSeconds += shiftSeconds;
    saveValue('sos', sos);
  }
}
