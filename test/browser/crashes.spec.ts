import { test as base, expect } from './support/fixtures';
import { injectCrashReporter } from './support/injectCrashReporter';
import { holdSos } from './support/sosActions';

// These tests log errors on purpose.
const test = base.extend({
  consoleErrors: ({ page: _page }, provide) => provide([]),
});

async function setAnalytics(phone, isOn) {
  await phone.openTab('Settings');
  await phone.screen
    .getByRole('switch', { name: 'Analytics' })
    .setChecked(isOn);
}

async function triggerTestCrash(page) {
  const pageError = page.waitForEvent('pageerror');
  await page.getByRole('button', { name: 'Test crash' }).click();
  await pageError;
}

async function crashHome(phone) {
  await phone.openTab('Home');
  await expect(phone.getText('Nearest help')).toBeVisible();
  await phone.page.getByLabel('Crash the Home screen').check();
  await expect(phone.getText('This screen stopped working')).toBeVisible();
}

test('acceptance 11: with analytics off, the stand-in receives no crash', async ({
  page,
  phone,
}) => {
  const crashReporter = await injectCrashReporter(phone);
  await phone.completeFirstRun();
  await setAnalytics(phone, true);
  await setAnalytics(phone, false);
  await triggerTestCrash(page);
  await crashHome(phone);
  // Calls arrive in order, so any report would precede this one.
  await setAnalytics(phone, true);
  await expect
    .poll(() => crashReporter.enabledValues.slice(-3))
    .toEqual([true, false, true]);

  expect(crashReporter.reports).toEqual([]);
});

test('acceptance 11, opposite: with analytics on, the stand-in receives each crash', async ({
  page,
  phone,
}) => {
  const crashReporter = await injectCrashReporter(phone);
  await phone.completeFirstRun();
  await setAnalytics(phone, true);
  await triggerTestCrash(page);
  await crashHome(phone);

  const expectedReport = {
    name: 'RangeError',
    message: 'Message removed',
    stack: expect.stringMatching(/^RangeError: Message removed\n {4}at /),
  };
  await expect
    .poll(() => crashReporter.reports)
    .toEqual([expectedReport, expectedReport]);
});

test('a crashed Home still offers the call, the cards and SOS', async ({
  phone,
}) => {
  await phone.completeFirstRun();
  await crashHome(phone);

  await phone.tapButton('Call 911');
  expect(await phone.getActivity('Dialled')).toEqual(['tel:911']);
  await phone.tapButton('CPR, Adult');
  await expect(phone.getText(/^Step 1 of/)).toBeVisible();
  await phone.goBack();
  await holdSos(phone);
  await expect(phone.getText('Nobody has received it yet.')).toBeVisible();
});

test('Try again restores a crashed screen once the fault is gone', async ({
  page,
  phone,
}) => {
  await phone.completeFirstRun();
  await crashHome(phone);
  await page.getByLabel('Crash the Home screen').uncheck();
  await phone.tapButton('Try again');

  await expect(phone.getButton('Ask what to do')).toBeVisible();
});
