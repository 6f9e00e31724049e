import type { Unsubscribe } from './subscription';

export type HapticStrength = 'light' | 'heavy';

/** Small operating-system facilities. */
export interface System {
  platform: 'android' | 'ios';
  /** ISO 3166-1 alpha-2 code from the phone's regional settings. */
  getRegionCode(): string | null;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  copyText(text: string): void;
  /** Deletes whatever the system and libraries have cached for this app. */
  clearCaches(): Promise<void>;
  triggerHaptic(strength: HapticStrength): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Calls `listener` with the current state and then on every change. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
