import '@fontsource/roboto/latin-400.css';
import '@fontsource/roboto/latin-600.css';
import '@fontsource/roboto/latin-700.css';
import iconFontUrl from '@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf?url';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import bundledContentJson from '../../dist/bundledContent.json?raw';
import { TileMapView } from '../../src/components/map/tileView/TileMapView';
import type { CrashReporter } from '../../src/device/crashReporter';
import type { ModelsConfig } from '../../src/models/languageModel';
import { Application } from '../../src/services/app/Application';
import { createStandInDevice } from '../standIns/createStandInDevice';
import type { Disk } from '../standIns/disk';
import { browserDiagnostics } from './browserDiagnostics';
import { connectToRadioMedium, connectToWorkbench } from './connectToWorkbench';
import { createWasmModelRuntime } from './createWasmModelRuntime';
import { enableTestCrashes } from './enableTestCrashes';
import { simulateAccessibility } from './simulateAccessibility';

declare global {
  interface Window {
    /** Browser tests set it before this module runs. */
    crashReporter?: CrashReporter;
    /** The benchmark stores its data through this. */
    application: Application;
  }
}

export function startApp(
  phoneId: string,
  disk: Disk,
  models: ModelsConfig,
): void {
  const phone = connectToWorkbench(phoneId);
  const application = new Application(
    createStandInDevice({
      phone,
      crashReporter: window.crashReporter,
      diagnostics: browserDiagnostics,
      radioMedium: connectToRadioMedium(),
      disk,
      models,
      modelRuntime: createWasmModelRuntime(disk),
      MapView: TileMapView,
      servicesUrl: `${location.origin}/services`,
      bundledContent: JSON.parse(bundledContentJson),
    }),
  );
  application.openStorage();
  window.application = application;
  enableTestCrashes(phone, application);
  simulateAccessibility(phone);

  document.fonts.add(
    new FontFace('MaterialIcons-Regular', `url(${iconFontUrl})`),
  );
  createRoot(document.getElementById('root')!).render(
    <App application={application} />,
  );
}
