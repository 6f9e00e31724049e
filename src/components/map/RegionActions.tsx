import { compact } from 'es-toolkit';
import { useState } from 'react';
import { t } from '../../i18n';
import { getBoundsCenter, type MapRegion } from '../../models/mapRegion';
import { useOpenTab } from '../../navigation/useAppNavigation';
import { useServices } from '../../stores/appStore';
import { useResourceStore } from '../../stores/mapStore';
import { useIsOnline } from '../../stores/networkStore';
import { showToast, showToastOnFailure } from '../../stores/toastStore';
import type { ButtonProps } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

export function RegionActions({ region }: { region: MapRegion }) {
  const { id, name } = region;
  const { regions, resources, tiles } = useServices();
  const openTab = useOpenTab();
  const isOnline = useIsOnline();
  const isRefreshing = useResourceStore(
    state => state.refreshStatuses[id] === 'refreshing',
  );
  const [isVerifying, setIsVerifying] = useState(false);
  const isReady = region.state === 'ready';

  async function verifyRegion(): Promise<void> {
    setIsVerifying(true);
    const isIntact = await tiles
      .verifyRegion(region)
      .finally(() => setIsVerifying(false));
    if (isIntact) {
      showToast(t('regions.verified', { name }));
    }
  }

  const buttons = compact<ButtonProps | false>([
    {
      variant: 'secondary',
      label: t('regions.show'),
      onPress: () => openTab('Map', { focus: getBoundsCenter(region.bbox) }),
    },
    isOnline && {
      variant: 'secondary',
      label: t('regions.update'),
      disabled: isRefreshing,
      onPress() {
        resources.refreshRegion(id);
        if (isReady && region.blankTileCount > 0) {
          showToastOnFailure(regions.retryRegion(id));
        }
      },
    },
    isReady && {
      variant: 'secondary',
      label: t(isVerifying ? 'regions.verifying' : 'regions.verify'),
      disabled: isVerifying,
      onPress: () =>
        showToastOnFailure(verifyRegion(), t('regions.verifyFailed')),
    },
  ]);
  return <ButtonRow buttons={buttons} subject={name} />;
}
