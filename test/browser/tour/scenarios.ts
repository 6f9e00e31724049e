import { guideScenario } from './guideScenario';
import { mapScenario } from './mapScenario';
import { offlineScenario } from './offlineScenario';
import { sosScenario } from './sosScenario';
import { stickScenario } from './stickScenario';

export const SCENARIOS = {
  'never online, with every permission refused': offlineScenario,
  'guides, the assistant and settings': guideScenario,
  'maps and alerts': mapScenario,
  'an SOS sent and received': sosScenario,
  'the medical profile and the stick': stickScenario,
};
