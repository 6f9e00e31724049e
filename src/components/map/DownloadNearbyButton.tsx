import { t } from '../../i18n';
import { formatDistance } from '../../i18n/formatGeography';
import type { Coordinates } from '../../models/location';
import { getNearbyBounds, NEARBY_RADIUS_METERS } from '../../models/mapRegion';
import { useServices } from '../../stores/appStore';
import { useSetting } from '../../stores/settingsStore';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { useAddRegion } from './useAddRegion';

export function DownloadNearbyButton({ position }: { position: Coordinates }) {
  const { regions } = useServices();
  const distance = formatDistance(NEARBY_RADIUS_METERS, useSetting('units'));
  const { estimateText, refusalMessage, isDisabled, submitRegion } =
    useAddRegion(getNearbyBounds(position), () =>
      regions.addNearbyRegion(position),
    );
  return (
    <>
      <Button
        icon="download"
        label={t('regions.downloadNearby')}
        detail={t('regions.nearbyDetail', { distance, estimate: estimateText })}
        disabled={isDisabled}
        onPress={submitRegion}
      />
      {refusalMessage && <Notice message={refusalMessage} />}
    </>
  );
}
