import { Mutex } from 'async-mutex';
import type { CrashReporter } from '../device/crashReporter';
import type { FileSystem } from '../device/fileSystem';
import type { Network } from '../device/network';
import type { Unsubscribe } from '../device/subscription';

/** Exists only while every report that the SDK holds was recorded with consent. */
const CONSENT_MARKER_PATH = 'crash-consent';

/** A running SDK. In each process it obeys only the first call to send or delete reports. */
export interface CrashSdk {
  recordError(error: Error): void;
  sendUnsentReports(): void;
  deleteUnsentReports(): Promise<void>;
}

interface CrashReporterDependencies {
  fileSystem: Pick<FileSystem, 'getFileSize' | 'writeFile' | 'deletePath'>;
  network: Pick<Network, 'subscribeToConnectivity'>;
  /** The SDK cannot be stopped: it stores native crashes until the process ends. */
  startSdk(): Promise<CrashSdk>;
  deleteReportFiles(): Promise<void>;
}

export function createCrashReporter({
  fileSystem,
  network,
  startSdk,
  deleteReportFiles,
}: CrashReporterDependencies): CrashReporter {
  const mutex = new Mutex();
  let hasConsent = false;
  let sdk: CrashSdk | undefined;
  let unsubscribeFromConnectivity: Unsubscribe | undefined;

  // The SDK's upload queue cannot be recalled, so reports enter it only when they can leave.
  function sendReportsIfOnline(isOnline: boolean): void {
    if (isOnline && hasConsent) {
      sdk?.sendUnsentReports();
    }
  }

  async function enableReporting(): Promise<void> {
    // After off and on in one process the marker stays absent, so the next launch deletes all.
    if (sdk || !hasConsent) {
      return;
    }
    if ((await fileSystem.getFileSize(CONSENT_MARKER_PATH)) === null) {
      await deleteReportFiles();
      sdk = await startSdk();
      await sdk.deleteUnsentReports();
      await fileSystem.writeFile(CONSENT_MARKER_PATH, Uint8Array.of(1));
    } else {
      sdk = await startSdk();
      unsubscribeFromConnectivity =
        network.subscribeToConnectivity(sendReportsIfOnline);
    }
  }

  async function disableReporting(): Promise<void> {
    unsubscribeFromConnectivity?.();
    await fileSystem.deletePath(CONSENT_MARKER_PATH);
    await sdk?.deleteUnsentReports();
    await deleteReportFiles();
  }

  return {
    setEnabled(isEnabled) {
      hasConsent = isEnabled;
      return mutex.runExclusive(isEnabled ? enableReporting : disableReporting);
    },
    record(error) {
      if (hasConsent) {
        // Waits for a starting SDK. A rejection here must not cause another report.
        Promise.allSettled([
          mutex.runExclusive(() => {
            if (hasConsent) {
              sdk?.recordError(error);
            }
          }),
        ]);
      }
    },
  };
}
