import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A status must stay unchanged for this long, so that a burst of changes is announced once. */
const STATUS_DEBOUNCE_MS = 700;

/** Speaks `message` at once, on both platforms. Live regions are Android-only. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, {
    queue: false,
  });
}

/** Announces `message` on mount and whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}

/** Announces each change of `status` from `initialStatus` onward, after any current speech. */
export function useStatusAnnouncement(
  status: string | null,
  initialStatus = status,
): void {
  const lastStatus = useRef(initialStatus);
  useEffect(() => {
    const timerId = setTimeout(() => {
      if (status && status !== lastStatus.current) {
        AccessibilityInfo.announceForAccessibilityWithOptions(status, {
          queue: true,
        });
      }
      lastStatus.current = status;
    }, STATUS_DEBOUNCE_MS);
    return () => clearTimeout(timerId);
  }, [status]);
}
