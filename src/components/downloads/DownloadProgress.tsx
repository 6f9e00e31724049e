import { t } from '../../i18n';
import type { DownloadFailure } from '../../models/download';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
import { isTransferState } from './transferControls';

interface DownloadProgressProps {
  title: string;
  state: string;
  progress: number;
  failure: DownloadFailure | null;
}

/** The progress bar of an unfinished download, or the reason that it failed. */
export function DownloadProgress({
  title,
  state,
  progress,
  failure,
}: DownloadProgressProps) {
  return (
    <>
      {isTransferState(state) && (
        <ProgressBar label={title} progress={progress} />
      )}
      {failure && (
        <Notice
          tone="danger"
          icon="error-outline"
          message={t(`downloads.failure.${failure}`)}
        />
      )}
    </>
  );
}
