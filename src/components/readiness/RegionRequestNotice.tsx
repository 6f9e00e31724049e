import { t } from '../../i18n';
import { formatRefusal } from '../../i18n/formatRegion';
import { isRegionCheck } from '../../models/readiness';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useReadinessStore } from '../../stores/readinessStore';
import { Notice } from '../common/Notice';

/** Says why the requested region has not been added. */
export function RegionRequestNotice() {
  const navigation = useAppNavigation();
  const requestStatus = useReadinessStore(state => state.regionRequestStatus);
  const isRegionMissing = useReadinessStore(({ checks }) =>
    checks.some(({ id, status }) => isRegionCheck(id) && status === 'missing'),
  );
  if (!requestStatus || !isRegionMissing) {
    return null;
  }
  switch (requestStatus) {
    case 'locating':
      return (
        <Notice
          tone="info"
          icon="my-location"
          message={t('readiness.locating')}
        />
      );
    case 'noPosition':
      return (
        <Notice
          icon="location-off"
          message={t('readiness.noPosition')}
          action={{
            label: t('readiness.pickArea'),
            onPress: () => navigation.navigate('RegionPicker'),
          }}
        />
      );
    default:
      return <Notice message={formatRefusal(requestStatus)} />;
  }
}
