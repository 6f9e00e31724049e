import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { LoadingState } from '../../components/common/LoadingState';
import { Notice } from '../../components/common/Notice';
import { LowSpaceNotice } from '../../components/downloads/LowSpaceNotice';
import { GuideSearch } from '../../components/guides/GuideSearch';
import { LibraryHeader } from '../../components/guides/LibraryHeader';
import { PackCard } from '../../components/guides/PackCard';
import { t } from '../../i18n';
import { useServices } from '../../stores/appStore';
import { useIsOnline } from '../../stores/networkStore';
import { usePackStore } from '../../stores/packStore';

export function LibraryScreen() {
  const services = useServices();
  const isOnline = useIsOnline();
  const { isLoaded, packs, hasCatalogFailed } = usePackStore(state => state);
  useFocusEffect(
    useCallback(() => {
      services.downloads.checkFreeSpace();
      if (isOnline) {
        services.packs.refreshCatalog();
      }
    }, [services, isOnline]),
  );

  if (!isLoaded) {
    return <LoadingState />;
  }
  return (
    <GuideSearch>
      <LibraryHeader />
      <LowSpaceNotice />
      {isOnline && hasCatalogFailed && (
        <Notice
          tone="info"
          icon="cloud-off"
          message={t('guides.catalogFailed')}
        />
      )}
      {packs.map(pack => (
        <PackCard key={pack.id} pack={pack} />
      ))}
    </GuideSearch>
  );
}
