import { expect } from '@playwright/test';
import type { Scenario } from './types';

// Near the only sample resource with several phone numbers.
const EASTSIDE_POSITION = { lat: 39.289, lon: -76.559 };
const DOWNLOAD_TIMEOUT_MS = 60_000;

export const mapScenario: Scenario = {
  RegionPicker: async phone => {
    await phone.setState({ position: EASTSIDE_POSITION });
    await phone.completeFirstRun();
    await phone.openTab('Map');
    await phone.tapButton('Offline regions');
    await phone.tapButton('Choose an area');
    await phone.tapButton('Zoom in');
  },
  'OfflineRegions: saved': async phone => {
    await phone.tapButton(/^Download: /);
    await phone
      .getText('Ready', { exact: true })
      .waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
  },
  DeleteRegionButton: phone => phone.tapButton(/^Delete: /),
  'Map: pins': async phone => {
    await phone.tapButton('Cancel');
    await phone.goBack();
    await phone.tapButton('Zoom out');
    await phone
      .getButton(/places\. Zoom in$/)
      .first()
      .waitFor();
  },
  'Map: list': phone => phone.tapButton('Show as a list'),
  ResourceSheet: async phone => {
    await phone.fillField('Search places', 'eastside');
    await phone.tapButton(/^Eastside Medical Center/);
    const closeButton = phone.getButton('Close');
    await expect(closeButton).toBeInViewport();
    await (await closeButton.elementHandle()).waitForElementState('stable');
  },
  ResourceActions: phone =>
    phone.getButton('Call: Eastside').dispatchEvent('click'),
  'Home: nearest resources': async phone => {
    await phone.tapButton('Cancel');
    await phone.openTab('Home');
  },
  'Alerts: active': async phone => {
    await phone.page.getByLabel('Severe alert issued').check();
    await phone.openTab('Alerts');
    await phone.getButton(/^Severe, /).waitFor();
  },
  AlertDetail: phone => phone.tapButton(/^Severe, /),
  'Alerts: unconfirmed area': async phone => {
    await phone.goBack();
    await phone.page.getByLabel('City').selectOption('Vienna, Austria');
    await phone.restartApp();
    await phone.openTab('Alerts');
    await phone.getButton('Choose your areas').waitFor();
  },
  AlertAreas: phone => phone.tapButton('Choose your areas'),
  RegionOverride: async phone => {
    await phone.goBack();
    await phone.tapButton('Region, Automatic');
    await phone.fillField('Search countries', 'united');
  },
};
