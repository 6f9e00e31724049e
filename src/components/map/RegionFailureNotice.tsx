import { t } from '../../i18n';
import type { MapRegion } from '../../models/mapRegion';
import { useServices } from '../../stores/appStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { Notice } from '../common/Notice';

/** Renders nothing unless `region` has failed. */
export function RegionFailureNotice({ region }: { region: MapRegion }) {
  const { regions } = useServices();
  const { id, name, failure } = region;
  if (!failure) {
    return null;
  }
  const isDamaged = failure === 'damaged';
  return (
    <Notice
      tone="danger"
      icon="error-outline"
      title={t(isDamaged ? 'regions.repairTitle' : 'regions.failedTitle', {
        name,
      })}
      message={t(`regions.failure.${failure}`)}
      action={{
        label: t(isDamaged ? 'regions.repair' : 'common.retry'),
        subject: name,
        onPress: () => showToastOnFailure(regions.retryRegion(id)),
      }}
    />
  );
}
