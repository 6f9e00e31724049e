import { pick } from 'es-toolkit';
import { getIncoming, getOutgoing } from '../support/meshWorld';
import { getRegion, listResources } from './support';

const SOS_FIELDS = [
  'id',
  'senderId',
  'type',
  'note',
  'lat',
  'lon',
  'sentAt',
  'status',
];

/** What the services show of each kind of stored data. */
export async function readUserData(app) {
  const { services } = app;
  const getState = serviceName => services[serviceName].store.getState();
  await services.alerts.ensureStarted();
  return {
    settings: getState('settings'),
    profile: getState('profile'),
    tourniquet: getState('tourniquet'),
    stick: pick(getState('stick').stick, ['id', 'name', 'key', 'pairedAt']),
    packs: getState('packs').installedPacks,
    guide: await services.packs.getGuide('bowline'),
    chat: getState('assistant').messages,
    downloads: [...getState('downloads').downloads.values()],
    region: {
      ...getRegion(app),
      hasEveryTile: await services.tiles.verifyRegion(getRegion(app)),
    },
    resources: listResources(app),
    alerts: services.alerts.repository.store.getState().alerts,
    alertArea: services.alerts.areas.store.getState().area,
    outgoingSos: pick(getOutgoing(app), [...SOS_FIELDS, 'peerCount']),
    incomingSos: getIncoming(app).map(sos => pick(sos, SOS_FIELDS)),
  };
}
