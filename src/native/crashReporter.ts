import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Platform, TurboModuleRegistry } from 'react-native';
import type { CrashReporter } from '../device/crashReporter';
import { createCrashReporter, type CrashSdk } from './createCrashReporter';
import { deleteIfExists } from './directories';
import { fileSystem } from './fileSystem';
import { network } from './network';

// No SDK call deletes the current session's reports, or any report without starting the SDK.
// The paths are from its FileStore.java and FIRCLSFileManager.m.
const REPORT_DIRECTORY =
  Platform.OS === 'android'
    ? `${DocumentDirectoryPath}/.crashlytics.v3`
    : `${CachesDirectoryPath}/com.crashlytics.data`;

// A build without a Firebase configuration file does not link the library.
const IS_SDK_LINKED =
  TurboModuleRegistry.get('NativeRNFBTurboCrashlytics') !== null;

async function startSdk(): Promise<CrashSdk> {
  // With the patch in patches/, the first use of this library starts Firebase.
  const library = await import('@react-native-firebase/crashlytics');
  const crashlytics = library.getCrashlytics();
  // This only lets the calls below through. The SDK's automatic upload stays off.
  await library.setCrashlyticsCollectionEnabled(crashlytics, true);
  return {
    recordError: error => library.recordError(crashlytics, error, error.name),
    sendUnsentReports: () => library.sendUnsentReports(crashlytics),
    deleteUnsentReports: () => library.deleteUnsentReports(crashlytics),
  };
}

export const crashReporter: CrashReporter = IS_SDK_LINKED
  ? createCrashReporter({
      fileSystem,
      network,
      startSdk,
      deleteReportFiles: () => deleteIfExists(REPORT_DIRECTORY),
    })
  : { setEnabled: async () => {}, record: () => {} };
