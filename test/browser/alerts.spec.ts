import { ALERT_PROVIDERS } from '../../src/services/alerts/sources';
import { expect, test } from './support/fixtures';

test('acceptance 6: in Canada only the Canadian and worldwide providers are active', async ({
  page,
  phone,
}) => {
  await page.getByLabel('City').selectOption('Ottawa, Canada');
  await phone.completeFirstRun();
  await phone.openTab('Alerts');

  await expect(
    phone.screen.getByRole('group', { name: /, Active,/ }),
  ).toHaveText([/^Environment and Climate Change Canada/, /^GDACS/]);
  await expect(phone.getButton(/^Moderate, Wind advisory/)).toBeVisible();
  const alertRequests = (await phone.getActivity('Requested')).filter(request =>
    ALERT_PROVIDERS.some(({ host }) => request.includes(host)),
  );
  expect(new Set(alertRequests)).toEqual(
    new Set([
      'GET https://api.weather.gc.ca/collections/weather-alerts/items?f=json&bbox=-76,45,-75,46',
      'GET https://www.gdacs.org/xml/rss.xml',
    ]),
  );
});

test('a manual refresh uses the current position', async ({ page, phone }) => {
  await phone.completeFirstRun();
  await phone.openTab('Alerts');
  await expect(
    phone.getText('United States, from your location'),
  ).toBeVisible();

  await page.getByLabel('City').selectOption('Ottawa, Canada');
  await phone.tapButton('Check for alerts now');

  await expect(
    phone.screen.getByRole('group', { name: /, Active,/ }),
  ).toHaveText([/^Environment and Climate Change Canada/, /^GDACS/]);
});

test('a notification opens its alert, which leads to the hazard’s guide', async ({
  page,
  phone,
}) => {
  await page.getByLabel('City').selectOption('Wellington, New Zealand');
  await phone.completeFirstRun();
  await page.getByLabel('Severe alert issued').check();
  await page
    .getByRole('button', { name: 'Severe: Flash Flood Warning' })
    .click();
  await expect(phone.getText('Move to higher ground now.')).toBeVisible();
  await phone.tapButton('Open the safety guide');

  await expect(
    phone.screen.getByRole('heading', { name: 'Flood', exact: true }),
  ).toBeVisible();
});

test('Home shows zero only while the data is current', async ({
  page,
  phone,
}) => {
  await phone.setState({ position: { lat: 40, lon: -105 } });
  await phone.completeFirstRun();
  await expect(phone.getButton('Alerts, 0, No alerts')).toBeVisible();

  await page.getByLabel('Failing provider').selectOption('National');
  await expect(phone.getButton('Alerts, ?, Provider failed')).toBeVisible();

  await page.getByLabel('Airplane mode').check();
  await expect(phone.getButton(/^Alerts, \?, Offline since/)).toBeVisible();
});

test('a country without a national provider says so', async ({
  page,
  phone,
}) => {
  await page.getByLabel('City').selectOption('Tokyo, Japan');
  await phone.completeFirstRun();
  await phone.tapButton('Alerts, 1, Worldwide only');

  await expect(phone.getText('No national provider here')).toBeVisible();
});

test('expired alerts have their own filter after an offline restart', async ({
  phone,
}) => {
  await phone.completeFirstRun();
  await expect(phone.getButton('Alerts, 1, Moderate')).toBeVisible();
  await phone.setState({ isAirplaneMode: true });
  await phone.restartApp();
  await phone.openTab('Alerts');
  await phone.screen.getByRole('radio', { name: 'Expired, 1' }).click();

  await expect(
    phone.getButton(/^Moderate, Dense Fog Advisory, .*, Ended/),
  ).toBeVisible();
});

test('choosing an area moves the other areas out of the active list', async ({
  page,
  phone,
}) => {
  await page.getByLabel('City').selectOption('Vienna, Austria');
  await phone.completeFirstRun();
  await phone.openTab('Alerts');
  await expect(phone.getText('Area not confirmed')).toHaveCount(2);
  await phone.tapButton('Choose your areas');
  await phone.screen.getByLabel('Search areas').fill(' KARNTEN');
  await phone.screen.getByRole('checkbox', { name: 'Kärnten' }).click();
  await phone.tapButton('Save 1 area');

  await expect(
    phone.screen.getByRole('radio', { name: 'Other areas, 1' }),
  ).toBeVisible();
  await expect(phone.getText('Area not confirmed')).toHaveCount(0);
});

test('a region override replaces the last country', async ({ phone }) => {
  await phone.completeFirstRun();
  await expect(phone.getButton('Alerts, 1, Moderate')).toBeVisible();
  await phone.setState({ hasGpsSignal: false });
  await phone.restartApp();
  await phone.openTab('Settings');
  await phone.tapButton('Region, Automatic');
  await phone.screen.getByLabel('Search countries').fill('canada');
  await phone.screen.getByRole('radio', { name: 'Canada' }).click();
  await phone.openTab('Alerts');

  await expect(phone.getText('Canada, chosen by you')).toBeVisible();
  await expect(phone.getButton('Choose your areas')).toBeVisible();
});
