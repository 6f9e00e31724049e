// The part of Espruino's API that the firmware uses: https://www.espruino.com/ReferenceBANGLEJS2

interface AccessRule {
  encrypted: boolean;
  mitm: boolean;
}

export interface Characteristic {
  value?: Uint8Array;
  maxLen?: number;
  writable?: boolean;
  notify?: boolean;
  security?: { read: AccessRule; write: AccessRule };
  onWrite?(event: { data: ArrayBuffer }): void;
}

/** By service UUID, then by characteristic UUID. */
export type GattServices = Record<string, Record<string, Characteristic>>;

export interface Nrf {
  setServices(services: GattServices, options: { uart: boolean }): void;
  /** Silently drops a notification when the radio's queue is full. */
  updateServices(services: GattServices): void;
  /** `data` is a raw packet of at most 31 bytes, as for `setScanResponse`. */
  setAdvertising(data: number[], options: { interval: number }): void;
  setScanResponse(data: number[]): void;
  setSecurity(options: {
    display: boolean;
    mitm: boolean;
    lesc: boolean;
    bond: boolean;
    pair: boolean;
  }): void;
  getSecurityStatus(): { encrypted?: boolean; bonded?: boolean };
  getAddress(): string;
  /** Postponed until the current connection has closed. */
  eraseBonds(): void;
  disconnect(): void;
  on(event: 'connect' | 'disconnect', listener: () => void): void;
  on(event: 'passkey', listener: (passkey: string) => void): void;
}

export interface BangleOptions {
  btnLoadTimeout: number;
  lockTimeout: number;
  lcdPowerTimeout: number;
  backlightTimeout: number;
  wakeOnBTN1: boolean;
  wakeOnTouch: boolean;
  wakeOnDoubleTap: boolean;
  wakeOnTwist: boolean;
}

export interface BangleApi {
  setOptions(options: BangleOptions): void;
  setLocked(isLocked: boolean): void;
  setBacklight(isOn: boolean): void;
  buzz(durationMs: number): void;
  on(
    event: 'lock',
    listener: (isLocked: boolean, reason?: string) => void,
  ): void;
  on(
    event: 'touch',
    listener: (side: number, point: { x: number; y: number }) => void,
  ): void;
}

export interface Graphics {
  setColor(color: string): void;
  setFont(font: string): void;
  /** Both corners are inclusive. */
  fillRect(left: number, top: number, right: number, bottom: number): void;
  drawString(text: string, x: number, y: number): void;
  flip(): void;
}

export interface EspruinoModules {
  Storage: {
    /** Returns undefined for a missing or, with `noExceptions`, a corrupt file. */
    readJSON(name: string, noExceptions: boolean): unknown;
    writeJSON(name: string, value: unknown): void;
    erase(name: string): void;
    compact(): void;
  };
  crypto: { SHA256(message: Uint8Array): ArrayBuffer };
}

export interface EspruinoGlobals {
  NRF: Nrf;
  Bangle: BangleApi;
  g: Graphics;
  E: { getBattery(): number; hwRand(): number; kickWatchdog(): void };
  BTN1: { read(): boolean };
  require<Name extends keyof EspruinoModules>(
    name: Name,
  ): EspruinoModules[Name];
  setWatch(
    listener: () => void,
    pin: EspruinoGlobals['BTN1'],
    options: { repeat: boolean; edge: 'rising'; debounce: number },
  ): void;
  setTimeout(callback: () => void, delayMs: number): number;
  /** Throws for undefined. */
  clearTimeout(timerId: number): void;
  /** Epoch seconds. Restarts near 0 after the battery has been flat. */
  getTime(): number;
  setTime(timeSeconds: number): void;
}
