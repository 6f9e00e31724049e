/** `idle` saves power, `continuous` never pauses, and `urgent` also uses the fastest scan mode. */
export type ScanPriority = 'idle' | 'continuous' | 'urgent';

export interface ScanSchedule {
  scanMs: number;
  pauseMs: number;
  isLowLatency: boolean;
}

interface ScanConditions {
  priorities: ScanPriority[];
  platform: 'android' | 'ios';
  isForeground: boolean;
  isLowBatteryMode: boolean;
}

// Android demotes a scan that runs for long, so a continuous scan is restarted.
const CONTINUOUS: ScanSchedule = {
  scanMs: 240_000,
  pauseMs: 0,
  isLowLatency: false,
};

export function getScanSchedule({
  priorities,
  platform,
  isForeground,
  isLowBatteryMode,
}: ScanConditions): ScanSchedule {
  if (priorities.includes('urgent')) {
    return { ...CONTINUOUS, isLowLatency: true };
  }
  // A suspended iOS app has no timer to end a pause; the system throttles the scan instead.
  if (
    priorities.includes('continuous') ||
    (platform === 'ios' && !isForeground)
  ) {
    return CONTINUOUS;
  }
  if (isForeground) {
    return isLowBatteryMode
      ? { scanMs: 6000, pauseMs: 24_000, isLowLatency: false }
      : CONTINUOUS;
  }
  return {
    scanMs: 6000,
    pauseMs: isLowBatteryMode ? 174_000 : 54_000,
    isLowLatency: false,
  };
}
