import { expect, test } from './support/fixtures';
import { addPhone, holdSos } from './support/sosActions';
import {
  getStick,
  pairStick,
  saveProfile,
  setStickDistance,
} from './support/stickActions';

test('acceptance 12: a wipe and a restart show first run and empty libraries', async ({
  page,
  phone,
}) => {
  await phone.completeFirstRun();
  await phone.installPack('First aid');
  await phone.askQuestion('how to do CPR on my uncle');

  await phone.openTab('Settings');
  await phone.tapButton('Wipe all data');
  await phone.tapButton('Wipe everything');
  await expect(phone.getButton('Get started')).toBeVisible();
  await page.getByRole('button', { name: 'Restart app' }).click();

  await phone.completeFirstRun();
  await phone.openTab('Guides');
  await expect(phone.getButton('First aid, Available')).toBeVisible();
  await phone.openTab('Assistant');
  await expect(phone.getText('What is happening?')).toBeVisible();
  await expect(phone.getText('how to do CPR on my uncle')).toBeHidden();
});

test('a wipe during an SOS waits until “I’m safe” has been received', async ({
  page,
  phone,
}) => {
  await phone.completeFirstRun();
  const receiver = await addPhone(page, 'B');
  await holdSos(phone);
  await expect(receiver.getText('Incoming SOS')).toBeVisible();
  await receiver.setState({ isBluetoothOn: false });
  await phone.goBack();
  await phone.openTab('Settings');
  await phone.tapButton('Wipe all data');
  await phone.tapButton('Send “I’m safe” first');
  await expect(
    phone.getText('Nobody has received your “I’m safe”'),
  ).toBeVisible();
  await expect(phone.getButton('Wipe everything')).toBeHidden();

  await receiver.setState({ isBluetoothOn: true });
  await phone.tapButton('Wipe everything');

  await expect(phone.getButton('Get started')).toBeVisible();
  await expect(receiver.getText('The sender is safe')).toBeVisible();
});

test.describe('with a paired stick', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.completeFirstRun();
    await saveProfile(phone);
    await pairStick(phone);
    await expect(getStick(page)).toContainText('Penicillin');
    await phone.goBack();
    await phone.openTab('Settings');
  });

  test('a wipe erases the stick', async ({ page, phone }) => {
    await phone.tapButton('Wipe all data');
    await phone.tapButton('Wipe everything');

    await expect(phone.getButton('Get started')).toBeVisible();
    await expect(getStick(page)).not.toContainText('Penicillin');
  });

  test('a wipe warns that a stick out of range keeps the profile', async ({
    page,
    phone,
  }) => {
    await setStickDistance(page, 'Out of range');
    await phone.tapButton('Wipe all data');
    await expect(phone.getText('Your stick is out of reach')).toBeVisible();
    await phone.tapButton('Wipe everything');

    await expect(phone.getText('Your stick was not erased')).toBeVisible();
  });
});
