import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import { groupAlertsByFilter } from '../../models/alert';
import { useOpenTab } from '../../navigation/useAppNavigation';
import { useAlertCoverage, useAlertStore } from '../../stores/alertStore';
import { useIsStorageOpen } from '../../stores/appStore';
import type { Tone } from '../../theme';
import { StatusFigure } from '../home/StatusFigure';
import { formatCoverage, SEVERITY_TONES } from './alertPresentation';

function AlertsLink(figureProps: {
  value: string;
  detail: string;
  tone: Tone;
}) {
  const openTab = useOpenTab();
  return (
    <StatusFigure
      {...figureProps}
      title={t('alerts.title')}
      onPress={() => openTab('Alerts')}
    />
  );
}

function ActiveAlertCount() {
  const now = useCurrentTime();
  const coverage = useAlertCoverage(now);
  const alerts = useAlertStore(state => state.alerts);
  const { active } = groupAlertsByFilter(alerts, now);
  const highestSeverity = active[0]?.severity;
  const isCurrent = coverage.status === 'current';
  const coverageSummary = formatCoverage(coverage, 'summary', now);
  if (highestSeverity) {
    const severity = t(`alerts.severity.${highestSeverity}`);
    const alertCount = active.filter(
      alert => alert.severity === highestSeverity,
    ).length;
    const severitySummary =
      alertCount === active.length
        ? severity
        : t('alerts.home.severityCount', { severity, alertCount });
    return (
      <AlertsLink
        value={String(active.length)}
        tone={SEVERITY_TONES[highestSeverity]}
        detail={isCurrent ? severitySummary : coverageSummary}
      />
    );
  }
  // A zero reads as an all-clear, so it needs current data from every provider.
  return isCurrent ? (
    <AlertsLink value="0" tone="safe" detail={t('alerts.home.none')} />
  ) : (
    <AlertsLink
      value={t('alerts.home.unknownCount')}
      tone="neutral"
      detail={coverageSummary}
    />
  );
}

/** Home's count of active alerts. */
export function AlertsFigure() {
  return useIsStorageOpen() ? (
    <ActiveAlertCount />
  ) : (
    <AlertsLink
      value={t('alerts.home.unknownCount')}
      tone="neutral"
      detail={t('alerts.home.unavailable')}
    />
  );
}
