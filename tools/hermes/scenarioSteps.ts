import type { VirtualClock } from '../../dev/node/VirtualClock';
import {
  SAMPLE_AREAS,
  type SampleArea,
} from '../../dev/server/alerts/sampleWarnings';
import {
  DEFAULT_POSITION,
  type SimulatedPhone,
} from '../../dev/standIns/simulatedPhone';
import { formatStickPages } from '../../src/i18n/formatStickPages';
import type { BoundingBox } from '../../src/models/geometry';
import { parseTime } from '../../src/services/alerts/formats/parseTime';
import type { CoreServices } from '../../src/services/app/coreServices';
import type { Services } from '../../src/services/app/services';

const REGION_BBOX: BoundingBox = [-76.584, 39.286, -76.575, 39.292];
const BACKGROUND_WORK_MS = 10_000;

interface StepContext {
  clock: VirtualClock;
  phone: SimulatedPhone;
  services: Services;
  /** A phone that is reachable only through a relay. */
  distantCore: CoreServices;
}

interface ScenarioStep {
  /** Must occur in the JSON of the result, so that two empty results do not pass as equal. */
  expectedText: string;
  runStep(context: StepContext): Promise<unknown>;
}

function createAlertStep(providerCode: string, area: SampleArea): ScenarioStep {
  const [west, south, east, north] = area.box;
  return {
    expectedText: `"provider":"${providerCode}"`,
    async runStep({ clock, phone, services }) {
      phone.setState({
        position: { lat: (south + north) / 2, lon: (west + east) / 2 },
      });
      await services.location.requestFix();
      await clock.advanceTime(BACKGROUND_WORK_MS);
      await services.alerts.refreshAlerts();
      const { repository } = services.alerts;
      return {
        ...repository.store.getState(),
        pollRecord: repository.getPollRecord(providerCode),
      };
    },
  };
}

/** Run in this order on one app. */
export const SCENARIO_STEPS: Record<string, ScenarioStep> = {
  installPack: {
    expectedText: '"id":"first-aid"',
    async runStep({ clock, services: { packs } }) {
      await packs.installPack('first-aid');
      await clock.advanceTime(0);
      return packs.store.getState().installedPacks;
    },
  },
  askQuestion: {
    expectedText: '"guideId":"choking-infant"',
    async runStep({ services: { assistant } }) {
      await assistant.askQuestion('My BABY is chokeing!');
      return assistant.store.getState().messages.at(-1)?.citations;
    },
  },
  searchGuides: {
    expectedText: 'burns',
    async runStep({ services: { retrieval } }) {
      return retrieval.searchGuides('burn');
    },
  },
  saveProfile: {
    expectedText: 'Pénicilline\\nNuts',
    async runStep({ services: { profile } }) {
      await profile.saveProfile({
        ...profile.store.getState(),
        allergies: ' Pe\u0301nicilline\r\n\r\nNuts',
      });
      return profile.store.getState();
    },
  },
  formatStickPages: {
    expectedText: 'Nuts',
    runStep: async ({ services: { profile } }) =>
      formatStickPages(profile.store.getState()),
  },
  downloadRegion: {
    expectedText: '"state":"ready"',
    async runStep({ clock, services: { regions } }) {
      await regions.addRegion('Park', REGION_BBOX);
      await clock.advanceTime(BACKGROUND_WORK_MS);
      return regions.store.getState().regions;
    },
  },
  queryResources: {
    expectedText: 'Farmacia San José',
    async runStep({ clock, services: { resources } }) {
      await clock.advanceTime(BACKGROUND_WORK_MS);
      const { index } = resources.store.getState();
      return {
        matches: index
          ?.findNearest(DEFAULT_POSITION, { limit: 3, query: 'SAN JOSE' })
          .map(({ resource }) => resource),
        pinSizes: index
          ?.findPins(REGION_BBOX, 12)
          .map(pin => pin.resourceCount),
      };
    },
  },
  relaySos: {
    expectedText: '"isVerified":true',
    async runStep({ clock, services: { sos }, distantCore }) {
      sos.setDetails({ type: 'trapped', note: 'Sótano 🆘' });
      sos.sendSos();
      await clock.advanceTime(BACKGROUND_WORK_MS);
      return distantCore.incomingSos.store.getState().messages;
    },
  },
  parseTime: {
    expectedText: String(Date.UTC(2027, 0, 8, 12)),
    runStep: async () => parseTime('8 Jan 2027 13:00 +0100'),
  },
  parseNws: createAlertStep('nws', SAMPLE_AREAS.baltimore),
  parseEccc: createAlertStep('eccc', SAMPLE_AREAS.ottawa),
  parseMeteoAlarm: createAlertStep('meteoalarm', SAMPLE_AREAS.vienna),
  parseCap: createAlertStep('nz-nms', SAMPLE_AREAS.wellington),
  parseGdacs: createAlertStep('gdacs', SAMPLE_AREAS.tokyo),
};
