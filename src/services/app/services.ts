import type { Storage } from '../../storage/openStorage';
import { AlertService } from '../alerts/AlertService';
import { AssistantService } from '../assistant/AssistantService';
import { DownloadService } from '../downloads/DownloadService';
import { LanguageModelService } from '../languageModels/LanguageModelService';
import { RegionService } from '../maps/RegionService';
import { TileService } from '../maps/TileService';
import { PackService } from '../packs/PackService';
import { ReadinessService } from '../readiness/ReadinessService';
import { ResourceService } from '../resources/ResourceService';
import { RetrievalService } from '../retrieval/RetrievalService';
import { StickPairingService } from '../stick/StickPairingService';
import { VoiceService } from '../voice/VoiceService';
import type { CoreServices } from './coreServices';

/** Stage two: every service, available once storage is open. */
export interface Services extends CoreServices {
  storage: Storage;
  downloads: DownloadService;
  packs: PackService;
  languageModels: LanguageModelService;
  retrieval: RetrievalService;
  assistant: AssistantService;
  voice: VoiceService;
  regions: RegionService;
  tiles: TileService;
  resources: ResourceService;
  alerts: AlertService;
  readiness: ReadinessService;
  stickPairing: StickPairingService;
}

/** The constructor argument of a service: the named subset of the others. */
export type Dependencies<Name extends keyof Services> = Pick<Services, Name>;

/** Returns at once; each service loads its stored state in the background. */
export function createServices(core: CoreServices, storage: Storage): Services {
  const base = { ...core, storage };
  const downloads = new DownloadService(base);
  const packs = new PackService({ ...base, downloads });
  const languageModels = new LanguageModelService({ ...base, downloads });
  const retrieval = new RetrievalService({ ...base, packs, languageModels });
  const assistant = new AssistantService({
    ...base,
    retrieval,
    languageModels,
  });
  const voice = new VoiceService(base);
  const regions = new RegionService(base);
  const tiles = new TileService({ ...base, regions });
  const resources = new ResourceService({ ...base, regions });
  const alerts = new AlertService({ ...base, regions });
  const readiness = new ReadinessService({
    ...base,
    packs,
    languageModels,
    regions,
    resources,
  });
  return {
    ...base,
    downloads,
    packs,
    languageModels,
    retrieval,
    assistant,
    voice,
    regions,
    tiles,
    resources,
    alerts,
    readiness,
    stickPairing: new StickPairingService(base),
  };
}
