import { expect, test } from './support/fixtures';
import { holdSos } from './support/sosActions';

test('the call button dials the emergency number of the located country', async ({
  page,
  phone,
}) => {
  await page.getByLabel('City').selectOption('Wellington, New Zealand');
  await phone.completeFirstRun();
  await phone.tapButton('Call 111: Emergency number · New Zealand');

  expect(await phone.getActivity('Dialled')).toEqual(['tel:111']);
});

test('airplane mode shows the offline badge', async ({ page, phone }) => {
  await phone.completeFirstRun();
  await page.getByLabel('Airplane mode').check();

  await expect(phone.getText('Offline', { exact: true }).first()).toBeVisible();
});

test('a refused permission offers the system settings', async ({ phone }) => {
  await phone.setState({
    permissions: {
      location: 'blocked',
      bluetooth: 'blocked',
      notifications: 'blocked',
      microphone: 'blocked',
    },
  });
  await phone.completeFirstRun();
  await phone.tapButton('Turn on in Settings: Location');

  await expect
    .poll(() => phone.getActivity('Opened'))
    .toEqual(['System settings']);
});

test('a locked keystore opens Home with a retry that restores the data', async ({
  phone,
}) => {
  await phone.completeFirstRun();
  await phone.installPack('First aid');
  await phone.setState({ isKeystoreLocked: true });
  await phone.restartApp();
  await expect(phone.getText('Your saved data did not open')).toBeVisible();
  await expect(phone.getButton('Call 911')).toBeVisible();

  await phone.setState({ isKeystoreLocked: false });
  await phone.tapButton('Try again');
  await phone.openTab('Guides');

  await expect(phone.getButton('First aid, Installed')).toBeVisible();
});

test('the first row of cards fits above the tab bar of a 390 by 844 phone', async ({
  page,
  phone,
}) => {
  // A phone has insets of 47 and 34, and its header is 44 high where the browser's is 64.
  await page.setViewportSize({ width: 390, height: 844 - 47 - 34 + (64 - 44) });
  await phone.completeFirstRun();
  await expect(phone.getButton('CPR, Adult')).toBeInViewport({ ratio: 1 });
});

test('an active SOS replaces the hold button with its status', async ({
  phone,
}) => {
  await phone.completeFirstRun();
  await holdSos(phone);
  await phone.goBack();
  await expect(phone.getButton('View or cancel your SOS')).toBeVisible();
  await expect(phone.getButton(/^Send SOS$/)).toBeHidden();
});

test('a tap on the text of a switch row toggles the switch', async ({
  phone,
}) => {
  await phone.completeFirstRun();
  await phone.getText('Low battery mode').click();
  await expect(
    phone.screen.getByRole('switch', { name: 'Low battery mode' }),
  ).toBeChecked();
});
