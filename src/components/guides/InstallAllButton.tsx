import { t } from '../../i18n';
import { formatBytes } from '../../i18n/format';
import { listMissingPacks } from '../../models/pack';
import { useServices } from '../../stores/appStore';
import { usePackStore } from '../../stores/packStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { Button } from '../common/Button';

/** Renders nothing when no pack is left to install. */
export function InstallAllButton() {
  const { packs } = useServices();
  const missingPacks = listMissingPacks(usePackStore(state => state.packs));
  const isInstalling = usePackStore(state => state.isInstallingAll);
  if (missingPacks.length === 0) {
    return null;
  }
  const totalBytes = missingPacks.reduce(
    (sum, pack) => sum + pack.sizeBytes,
    0,
  );
  return (
    <Button
      icon="download"
      label={t(isInstalling ? 'guides.installingAll' : 'guides.installAll')}
      detail={t('guides.installAllFacts', {
        count: missingPacks.length,
        size: formatBytes(totalBytes),
      })}
      disabled={isInstalling}
      onPress={() => showToastOnFailure(packs.installAllPacks())}
    />
  );
}
