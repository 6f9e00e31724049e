import iconFontUrl from '@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf?url';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import bundledContentJson from '../../dist/bundledContent.json?raw';
import { TileMapView } from '../../src/components/map/tileView/TileMapView';
import { Application } from '../../src/services/app/Application';
import { createStandInDevice } from '../standIns/createStandInDevice';
import { connectToRadioMedium, connectToWorkbench } from './connectToWorkbench';
import { createBrowserDisk } from './createBrowserDisk';
import { createWasmModelRuntime } from './createWasmModelRuntime';

const phoneId = window.name;
const disk = createBrowserDisk(phoneId);
const modelsResponse = await fetch(
  '/services/models.holdfast.test/config.json',
);
const application = new Application(
  createStandInDevice({
    phone: connectToWorkbench(phoneId),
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

document.fonts.add(
  new FontFace('MaterialIcons-Regular', `url(${iconFontUrl})`),
);
createRoot(document.getElementById('root')!).render(
  <App application={application} />,
);
