import { MESH_PROFILE } from '../src/services/mesh/wire/protocol';
import { STICK_PROFILE } from '../src/services/stick/wire/protocol';
import { updateAdvertising } from './advertising';
import { watchButton } from './button';
import { trackConnection } from './connection';
import { hostServices } from './gatt';
import { handleMeshPacket, scheduleExpiry, stopOffering } from './meshService';
import { handleOwnerPacket } from './ownerService';
import { drawScreen, startScreen } from './screen';
import { addChangeListener, expireSos, loadState, notifyChange } from './state';

loadState();
startScreen();
watchButton();
trackConnection();
hostServices([
  { profile: STICK_PROFILE, requiresBond: true, onPacket: handleOwnerPacket },
  { profile: MESH_PROFILE, requiresBond: false, onPacket: handleMeshPacket },
]);
NRF.on('disconnect', stopOffering);
addChangeListener(drawScreen);
addChangeListener(scheduleExpiry);
addChangeListener(updateAdvertising);
notifyChange();
expireSos();
