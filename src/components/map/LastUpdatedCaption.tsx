import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import { formatRelativeTime } from '../../i18n/format';
import { AppText } from '../common/AppText';

export function LastUpdatedCaption({ time }: { time: number }) {
  const now = useCurrentTime();
  return (
    <AppText variant="caption" color="mutedText">
      {t('resources.lastUpdated', { time: formatRelativeTime(time, now) })}
    </AppText>
  );
}
