import type { Storage } from '../../storage/openStorage';
import { AssistantService } from '../assistant/AssistantService';
import { DownloadService } from '../downloads/DownloadService';
import { RegionService } from '../maps/RegionService';
import { TileService } from '../maps/TileService';
import { PackService } from '../packs/PackService';
import { ResourceService } from '../resources/ResourceService';
import type { CoreServices } from './coreServices';

/** Stage two: every service, available once storage is open. */
export interface Services extends CoreServices {
  storage: Storage;
  downloads: DownloadService;
  packs: PackService;
  assistant: AssistantService;
  regions: RegionService;
  tiles: TileService;
  resources: ResourceService;
}

/** The constructor argument of a service: the named subset of the others. */
export type Dependencies<Name extends keyof Services> = Pick<Services, Name>;

/** Returns at once; each service loads its stored state in the background. */
export function createServices(core: CoreServices, storage: Storage): Services {
  const base = { ...core, storage };
  const downloads = new DownloadService(base);
  const packs = new PackService({ ...base, downloads });
  const assistant = new AssistantService({ ...base, packs });
  const regions = new RegionService(base);
  const tiles = new TileService({ ...base, regions });
  const resources = new ResourceService({ ...base, regions });
  return { ...base, downloads, packs, assistant, regions, tiles, resources };
}
