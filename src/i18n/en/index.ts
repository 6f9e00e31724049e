import { about } from './about';
import { alerts } from './alerts';
import { announcements } from './announcements';
import { assistant } from './assistant';
import { cards } from './cards';
import { common } from './common';
import { downloads } from './downloads';
import { guides } from './guides';
import { guideSearch } from './guideSearch';
import { home } from './home';
import { languageModels } from './languageModels';
import { map } from './map';
import { onboarding } from './onboarding';
import { permissions } from './permissions';
import { profile } from './profile';
import { readAloud } from './readAloud';
import { readiness } from './readiness';
import { recovery } from './recovery';
import { regions } from './regions';
import { resources } from './resources';
import { settings } from './settings';
import { sos } from './sos';
import { stick } from './stick';
import { storage } from './storage';
import { storageUse } from './storageUse';
import { wipe } from './wipe';

export const english = {
  about,
  alerts,
  announcements,
  assistant,
  cards,
  common,
  downloads,
  guides,
  guideSearch,
  home,
  languageModels,
  map,
  onboarding,
  permissions,
  profile,
  readAloud,
  readiness,
  recovery,
  regions,
  resources,
  settings,
  sos,
  stick,
  storage,
  storageUse,
  wipe,
};
