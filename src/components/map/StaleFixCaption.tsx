import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import { formatRelativeTime } from '../../i18n/format';
import { useLocationStore } from '../../stores/locationStore';
import { AppText } from '../common/AppText';

const MAX_FIX_AGE_MS = 15 * 60_000;

/** Renders nothing unless distances are measured from an old fix. */
export function StaleFixCaption() {
  const measuredAt = useLocationStore(state => state.fix?.measuredAt);
  const now = useCurrentTime();
  if (measuredAt === undefined || now - measuredAt <= MAX_FIX_AGE_MS) {
    return null;
  }
  return (
    <AppText variant="secondary" tone="warning">
      {t('resources.fromOldFix', { time: formatRelativeTime(measuredAt, now) })}
    </AppText>
  );
}
