import { expect, test } from './support/fixtures';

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
