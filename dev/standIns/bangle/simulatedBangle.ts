import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ScreenLayout } from '../../../src/models/stickScreen';

/** What a Bangle.js 2 keeps across a reboot, and what its wearer can see. */
export interface BangleState {
  batteryPercent: number;
  /** The watch's clock minus the real time. */
  clockOffsetMs: number;
  files: Record<string, string>;
  /** The `identityKey` of each bonded phone. */
  bonds: string[];
  screen: ScreenLayout;
  isLocked: boolean;
  buzzCount: number;
}

export type SimulatedBangle = StoreApi<BangleState>;

export const BLANK_SCREEN: ScreenLayout = { rectangles: [], texts: [] };

export function createSimulatedBangle(
  overrides: Partial<BangleState> = {},
): SimulatedBangle {
  return createStore<BangleState>(() => ({
    batteryPercent: 86,
    clockOffsetMs: 0,
    files: {},
    bonds: [],
    screen: BLANK_SCREEN,
    isLocked: true,
    buzzCount: 0,
    ...overrides,
  }));
}
