import { expect, test } from './support/fixtures';

test.beforeEach(({ phone }) => phone.completeFirstRun());

async function readProgress(phone) {
  return Number(
    await phone.screen
      .getByRole('progressbar', { name: 'First aid' })
      .getAttribute('aria-valuenow'),
  );
}

async function startSlowDownload(phone) {
  await phone.openTab('Guides');
  await phone.setState({ networkSpeed: 'slow' });
  await phone.tapButton('Download: First aid');
}

async function openCprGuide(phone) {
  await phone.installPack('First aid');
  await phone.tapButton('First aid, Installed');
  await phone.tapButton('CPR for an adult');
}

test('acceptance 3: a download interrupted at 40% resumes with a ranged request', async ({
  page,
  phone,
}) => {
  await startSlowDownload(phone);
  await expect
    .poll(() => readProgress(phone), { intervals: [50], timeout: 30_000 })
    .toBeGreaterThanOrEqual(40);
  await page.getByLabel('Airplane mode').check();
  await expect(phone.getButton('First aid, Waiting for signal')).toBeVisible();
  const interruptedPercent = await readProgress(phone);

  await phone.setState({ networkSpeed: 'fast' });
  const responsePromise = page.waitForResponse(/first-aid-.*\.json/);
  await page.getByLabel('Airplane mode').uncheck();

  await expect(phone.getButton('First aid, Installed')).toBeVisible();
  const [start, , total] = (await responsePromise)
    .headers()
    ['content-range'].match(/\d+/g)
    .map(Number);
  expect(Math.floor((start / total) * 100)).toBe(interruptedPercent);
});

test('a paused download stays paused after a restart until it is resumed', async ({
  phone,
}) => {
  await startSlowDownload(phone);
  await phone.tapButton('Pause: First aid');
  await expect(phone.getButton('First aid, Paused')).toBeVisible();
  await phone.setState({ networkSpeed: 'fast' });
  await phone.openTab('Home');

  await phone.restartApp();
  await phone.openTab('Guides');
  await phone.tapButton('Resume: First aid');

  await expect(phone.getButton('First aid, Installed')).toBeVisible();
});

test('a source link opens in the browser when online', async ({ phone }) => {
  await openCprGuide(phone);
  await phone.tapButton('cpr.heart.org');

  expect(await phone.getActivity('Opened')).toEqual([
    expect.stringContaining('https://cpr.heart.org/'),
  ]);
});

test('a source link is copied when offline', async ({ phone }) => {
  await phone.setState({ isAirplaneMode: true });
  await openCprGuide(phone);
  await phone.tapButton('cpr.heart.org');

  await expect(phone.getText('the link was copied')).toBeVisible();
  expect(await phone.getActivity('Copied')).toEqual([
    expect.stringContaining('https://cpr.heart.org/'),
  ]);
});

test('a deleted pack becomes available again', async ({ phone }) => {
  await phone.installPack('First aid');
  await phone.tapButton('First aid, Installed');
  await phone.tapButton('Delete pack');
  await phone.tapButton(/^Delete$/);

  await expect(phone.getButton('First aid, Available')).toBeVisible();
});

test('the library warns below 500 MB of free space', async ({ phone }) => {
  await phone.setState({ freeBytes: 499e6 });
  await phone.openTab('Guides');

  await expect(phone.getText('less than 500 MB free')).toBeVisible();
});
