import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatEstimate, formatRefusal } from '../../i18n/formatRegion';
import type { BoundingBox } from '../../models/geometry';
import type { RegionRefusal } from '../../models/mapRegion';
import { useRegionEstimate, useRegionStore } from '../../stores/mapStore';
import { showToastOnFailure } from '../../stores/toastStore';

/** The state of a control that downloads `bbox` through `addRegion`. */
export function useAddRegion(
  bbox: BoundingBox | null,
  addRegion: (bbox: BoundingBox) => Promise<RegionRefusal | null>,
  onAdded?: () => void,
) {
  const estimate = useRegionEstimate(bbox);
  const pauseReason = useRegionStore(state => state.pauseReason);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [lastAttempt, setLastAttempt] = useState<{
    bbox: BoundingBox;
    refusal: RegionRefusal | null;
  }>();
  const refusal =
    estimate?.refusal ??
    (isEqual(lastAttempt?.bbox, bbox) ? lastAttempt?.refusal : null);
  const refusalMessage = refusal ? formatRefusal(refusal) : null;
  useAnnouncement(refusalMessage);

  async function requestDownload(requestedBbox: BoundingBox): Promise<void> {
    const result = await addRegion(requestedBbox);
    setLastAttempt({ bbox: requestedBbox, refusal: result });
    if (!result) {
      onAdded?.();
    }
  }

  async function submitRegion(): Promise<void> {
    if (bbox) {
      setIsSubmitting(true);
      await showToastOnFailure(requestDownload(bbox));
      setIsSubmitting(false);
    }
  }

  return {
    estimateText: estimate ? formatEstimate(estimate, pauseReason) : undefined,
    refusalMessage,
    isDisabled: isSubmitting || !estimate || estimate.refusal !== null,
    submitRegion,
  };
}
