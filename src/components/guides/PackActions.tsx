import { t } from '../../i18n';
import type { KnowledgePack, PackState } from '../../models/pack';
import { useServices } from '../../stores/appStore';
import { useIsOnline } from '../../stores/networkStore';
import { showToastOnFailure } from '../../stores/toastStore';
import { AppText } from '../common/AppText';
import type { ButtonProps } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';

const TRANSFER_STATES: PackState[] = [
  'downloading',
  'waitingForNetwork',
  'paused',
];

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
  const pauseButton: ButtonProps = {
    label: t('downloads.pause'),
    icon: 'pause',
    variant: 'secondary',
    onPress: () => showToastOnFailure(packs.pauseDownload(id)),
  };
  const resumeButton: ButtonProps = {
    label: t('downloads.resume'),
    icon: 'play-arrow',
    onPress: () => showToastOnFailure(packs.resumeDownload(id)),
  };
  const cancelButton: ButtonProps = {
    label: t('common.cancel'),
    variant: 'secondary',
    onPress: () => showToastOnFailure(packs.cancelDownload(id)),
  };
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
    downloading: [pauseButton, cancelButton],
    waitingForNetwork: [pauseButton, cancelButton, ...bundledCopyButtons],
    paused: [resumeButton, cancelButton],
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
      {TRANSFER_STATES.includes(pack.state) && (
        <ProgressBar label={pack.title} progress={pack.progress} />
      )}
      {pack.failure && (
        <Notice
          tone="danger"
          icon="error-outline"
          message={t(`downloads.failure.${pack.failure}`)}
        />
      )}
      {pack.installedVersion !== null && (
        <AppText variant="secondary" tone="safe">
          {t('guides.olderVersionWorks', { version: pack.installedVersion })}
        </AppText>
      )}
      <ButtonRow buttons={buttons} subject={pack.title} />
    </>
  );
}
