import { t } from '../../i18n';
import { formatClockTime, formatRelativeTime } from '../../i18n/format';
import {
  isAlertActive,
  type Severity,
  type StoredAlert,
} from '../../models/alert';
import type { AlertCoverage } from '../../stores/alertStore';
import type { Tone } from '../../theme';

export const SEVERITY_TONES: Record<Severity, Tone> = {
  extreme: 'danger',
  severe: 'danger',
  moderate: 'warning',
  minor: 'info',
  unknown: 'neutral',
};

export function formatAlertTiming(alert: StoredAlert, now: number): string {
  const time = formatRelativeTime(alert.expires, now);
  if (alert.isCanceled) {
    return t('alerts.timing.canceled', { time });
  }
  if (!isAlertActive(alert, now)) {
    return alert.hasEndTime
      ? t('alerts.timing.ended', { time })
      : t('alerts.timing.outdated');
  }
  if (alert.onset > now) {
    return t('alerts.timing.starts', {
      time: formatRelativeTime(alert.onset, now),
    });
  }
  return alert.hasEndTime
    ? t('alerts.timing.ends', { time })
    : t('alerts.timing.ongoing');
}

export function formatLastUpdated(
  lastUpdatedAt: number | null,
  now: number,
): string {
  return lastUpdatedAt === null
    ? t('alerts.neverUpdated')
    : t('alerts.lastUpdated', { time: formatRelativeTime(lastUpdatedAt, now) });
}

export function formatCoverage(
  { status, offlineSince }: AlertCoverage,
  form: 'summary' | 'title',
  now: number,
): string {
  return status === 'offline' && offlineSince !== null
    ? t('alerts.offlineSince', { time: formatClockTime(offlineSince, now) })
    : t(`alerts.coverage.${status}.${form}`);
}

/** NWS wraps its text at 69 columns, which leaves ragged lines on a phone. */
export function formatProviderText(text: string, provider: string): string {
  return provider === 'nws'
    ? text.replace(/^(.{50,})\n(?![\n*-])/gm, '$1 ')
    : text;
}
