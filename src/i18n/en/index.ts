import { assistant } from './assistant';
import { common } from './common';
import { downloads } from './downloads';
import { guides } from './guides';
import { home } from './home';
import { onboarding } from './onboarding';
import { permissions } from './permissions';
import { settings } from './settings';
import { storage } from './storage';

export const english = {
  assistant,
  common,
  downloads,
  guides,
  home,
  onboarding,
  permissions,
  settings,
  storage,
};
