import { t } from '../../i18n';
import type { CoverageStatus } from '../../models/alertProvider';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAlertCoverage } from '../../stores/alertStore';
import type { Tone } from '../../theme';
import type { ButtonProps } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import type { IconName } from '../common/Icon';
import { Notice } from '../common/Notice';
import { formatCoverage } from './alertPresentation';
import { useRefreshAlerts } from './useRefreshAlerts';

const APPEARANCES: Record<CoverageStatus, { icon: IconName; tone: Tone }> = {
  current: { icon: 'check-circle', tone: 'safe' },
  checking: { icon: 'sync', tone: 'info' },
  offline: { icon: 'cloud-off', tone: 'warning' },
  failed: { icon: 'sync-problem', tone: 'warning' },
  stale: { icon: 'history', tone: 'warning' },
  noCountry: { icon: 'not-listed-location', tone: 'info' },
  noNationalProvider: { icon: 'public', tone: 'info' },
};

/** Says how far the list can be trusted: in place of an empty list, or as a notice above it. */
export function CoverageMessage({
  now,
  variant,
}: {
  now: number;
  variant: 'emptyState' | 'notice';
}) {
  const refreshAlerts = useRefreshAlerts();
  const navigation = useAppNavigation();
  const coverage = useAlertCoverage(now);
  const { status } = coverage;
  const retryAction = {
    label: t('common.retry'),
    onPress: refreshAlerts,
  };
  const actions: Partial<Record<CoverageStatus, ButtonProps>> = {
    failed: retryAction,
    stale: retryAction,
    noCountry: {
      label: t('alerts.region.choose'),
      onPress: () => navigation.navigate('RegionOverride'),
    },
  };
  const content = {
    ...APPEARANCES[status],
    title: formatCoverage(coverage, 'title', now),
    message: t(`alerts.coverage.${status}.message`),
  };
  if (variant === 'emptyState') {
    return <EmptyState {...content} action={actions[status]} />;
  }
  return status === 'current' || status === 'checking' ? null : (
    <Notice {...content} />
  );
}
