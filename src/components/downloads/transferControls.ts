import { t } from '../../i18n';
import { showToastOnFailure } from '../../stores/toastStore';
import type { Tone } from '../../theme';
import type { ButtonProps } from '../common/Button';

export const TRANSFER_TONES = {
  downloading: 'info',
  waitingForNetwork: 'warning',
  waitingForBattery: 'warning',
  paused: 'warning',
} satisfies Record<string, Tone>;

type TransferState = keyof typeof TRANSFER_TONES;

export function isTransferState(state: string): state is TransferState {
  return state in TRANSFER_TONES;
}

export function describeTransfer(
  state: TransferState,
  progress: number,
): string {
  return t(`downloads.${state}`, { percent: Math.floor(progress * 100) });
}

export function createTransferButtons(
  commands: Record<
    'pauseDownload' | 'resumeDownload' | 'cancelDownload',
    () => Promise<void>
  >,
): Record<TransferState, ButtonProps[]> {
  const pauseButton: ButtonProps = {
    label: t('downloads.pause'),
    icon: 'pause',
    variant: 'secondary',
    onPress: () => showToastOnFailure(commands.pauseDownload()),
  };
  const resumeButton: ButtonProps = {
    label: t('downloads.resume'),
    icon: 'play-arrow',
    onPress: () => showToastOnFailure(commands.resumeDownload()),
  };
  const cancelButton: ButtonProps = {
    label: t('common.cancel'),
    variant: 'secondary',
    onPress: () => showToastOnFailure(commands.cancelDownload()),
  };
  return {
    downloading: [pauseButton, cancelButton],
    waitingForNetwork: [pauseButton, cancelButton],
    waitingForBattery: [cancelButton],
    paused: [resumeButton, cancelButton],
  };
}
