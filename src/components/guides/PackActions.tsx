import { t } from '../../i18n';
import type { KnowledgePack, PackState } from '../../models/pack';
import { useServices } from '../../stores/appStore';
import { useIsOnline } from '../../stores/networkStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { AppText } from '../common/AppText';
import type { ButtonProps } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { DownloadProgress } from '../downloads/DownloadProgress';
import { createTransferButtons } from '../downloads/transferControls';

/** "Download" when the pack can come from the catalog, and "Install" otherwise. */
export function useInstallLabel(): string {
  const { device } = useServices();
  const canDownload =
    useIsOnline() && device.config.packCatalogUrl !== undefined;
  return t(canDownload ? 'guides.download' : 'guides.install');
}

function usePackButtons({
  id,
  state,
  hasBundledCopy,
  installedAt,
}: KnowledgePack): ButtonProps[] {
  const { packs } = useServices();
  const installLabel = useInstallLabel();
  const installPack = () => showToastOnFailure(packs.installPack(id));
  const transferButtons = createTransferButtons({
    pauseDownload: () => packs.pauseDownload(id),
    resumeDownload: () => packs.resumeDownload(id),
    cancelDownload: () => packs.cancelDownload(id),
  });
  const bundledCopyButtons: ButtonProps[] =
    hasBundledCopy && installedAt === null
      ? [
          {
            label: t('guides.useBundledCopy'),
            variant: 'secondary',
            onPress: () => packs.installBundledPack(id),
          },
        ]
      : [];
  const buttonsByState: Record<PackState, ButtonProps[]> = {
    available: [
      { label: installLabel, icon: 'download', onPress: installPack },
    ],
    ...transferButtons,
    waitingForNetwork: [
      ...transferButtons.waitingForNetwork,
      ...bundledCopyButtons,
    ],
    installed: [],
    updateAvailable: [
      { label: t('guides.update'), icon: 'update', onPress: installPack },
    ],
    failed: [
      { label: t('common.retry'), icon: 'refresh', onPress: installPack },
      ...bundledCopyButtons,
    ],
  };
  return buttonsByState[state];
}

/** The progress, failure and buttons for the pack's current state. */
export function PackActions({ pack }: { pack: KnowledgePack }) {
  const buttons = usePackButtons(pack);
  if (pack.state === 'installed') {
    return null;
  }
  return (
    <>
      <DownloadProgress {...pack} />
      {pack.installedVersion !== null && (
        <AppText variant="secondary" tone="safe">
          {t('guides.olderVersionWorks', { version: pack.installedVersion })}
        </AppText>
      )}
      <ButtonRow buttons={buttons} subject={pack.title} />
    </>
  );
}
