import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { t } from '.';

export function formatBytes(byteCount: number): string {
  if (byteCount >= 1e9) {
    return t('common.gigabytes', { value: (byteCount / 1e9).toFixed(1) });
  }
  if (byteCount >= 1e6) {
    return t('common.megabytes', {
      value: (byteCount / 1e6).toFixed(byteCount < 1e7 ? 1 : 0),
    });
  }
  return t('common.kilobytes', { value: Math.ceil(byteCount / 1e3) });
}

/** `isoDate` is YYYY-MM-DD. */
export function formatDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMMM yyyy');
}

export function formatRelativeTime(time: number, now: number): string {
  return Math.abs(now - time) < 60_000
    ? t('common.justNow')
    : formatDistanceStrict(time, now, {
        addSuffix: true,
        roundingMethod: 'floor',
      });
}

/** In the phone's time zone. */
export function formatDateTime(time: number): string {
  return format(time, 'EEE d MMM yyyy, HH:mm');
}

/** Includes the date unless `time` is on the same day as `now`. */
export function formatClockTime(time: number, now: number): string {
  return format(time, isSameDay(time, now) ? 'HH:mm' : 'd MMM, HH:mm');
}
