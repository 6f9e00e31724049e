import iconFontUrl from '@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf?url';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import bundledContentJson from '../../dist/bundledContent.json?raw';
import { TileMapView } from '../../src/components/map/tileView/TileMapView';
import type { CrashReporter } from '../../src/device/crashReporter';
import { Application } from '../../src/services/app/Application';
import { createStandInDevice } from '../standIns/createStandInDevice';
import { browserDiagnostics } from './browserDiagnostics';
import { connectToRadioMedium, connectToWorkbench } from './connectToWorkbench';
import { createBrowserDisk } from './createBrowserDisk';
import { createWasmModelRuntime } from './createWasmModelRuntime';
import { enableTestCrashes } from './enableTestCrashes';

declare global {
  interface Window {
    /** Browser tests set it before this module runs. */
    crashReporter?: CrashReporter;
  }
}

const phoneId = window.name;
const phone = connectToWorkbench(phoneId);
const disk = createBrowserDisk(phoneId);
const modelsResponse = await fetch(
  '/services/models.holdfast.test/config.json',
);
const application = new Application(
  createStandInDevice({
    phone,
    crashReporter: window.crashReporter,
    diagnostics: browserDiagnostics,
    radioMedium: connectToRadioMedium(),
    disk,
    models: await modelsResponse.json(),
    modelRuntime: createWasmModelRuntime(disk),
    MapView: TileMapView,
    servicesUrl: `${location.origin}/services`,
    bundledContent: JSON.parse(bundledContentJson),
  }),
);
application.openStorage();
enableTestCrashes(phone, application);

document.fonts.add(
  new FontFace('MaterialIcons-Regular', `url(${iconFontUrl})`),
);
createRoot(document.getElementById('root')!).render(
  <App application={application} />,
);
