import { expect, test } from './support/fixtures';
import { addPhone } from './support/sosActions';
import {
  getStick,
  pairStick,
  pressStickButton,
  saveProfile,
  setStickDistance,
  tapStick,
} from './support/stickActions';

test.beforeEach(({ phone }) => phone.completeFirstRun());

test('acceptance 10: a press on a paired stick creates an outgoing SOS with a timestamp', async ({
  page,
  phone,
}) => {
  await pairStick(phone);
  await pressStickButton(page);

  await expect(phone.getButton('I’m safe: Cancel SOS')).toBeVisible();
  await expect(phone.getText(/^\d\d:\d\d/).first()).toBeVisible();
  await expect(getStick(page)).toContainText('Phone has it, nobody yet');
});

test('with the owner’s phone closed, the stick shows the profile and passes the SOS on', async ({
  page,
  phone,
}) => {
  const receiver = await addPhone(page, 'B');
  await receiver.setState({ isBluetoothOn: false });
  await saveProfile(phone);
  await pairStick(phone);
  await pressStickButton(page);
  await expect(getStick(page)).toContainText('SENT TO PHONE');
  await page.evaluate(() => window.workbench.setAppRunning('A', false));
  await receiver.setState({ isBluetoothOn: true });

  await expect(receiver.getText('Incoming SOS')).toBeVisible();
  await expect(getStick(page)).toContainText('ALLERGIES: Penicillin');
});

test('Ask on the stick opens the assistant, listening', async ({
  page,
  phone,
}) => {
  await pairStick(phone);
  await tapStick(page, 'Ask');

  await expect(phone.getText('Listening', { exact: true })).toBeVisible();
});

test('a disconnect shows a banner until the stick is back', async ({
  page,
  phone,
}) => {
  await pairStick(phone);
  await phone.goBack();
  await setStickDistance(page, 'Out of range');
  await expect(phone.getButton(/^Stick disconnected/)).toBeVisible();

  await setStickDistance(page, 'With phone A');
  await expect(phone.getButton('Stick, On, Connected')).toBeVisible();
  await expect(phone.getButton(/^Stick disconnected/)).toBeHidden();
});

test('the preview names what the stick cannot draw', async ({ phone }) => {
  await saveProfile(phone, '青霉素');
  await pairStick(phone);

  await expect(
    phone.screen.getByRole('img', { name: /ALLERGIES: \[\?\]/ }),
  ).toBeVisible();
  await expect(
    phone.getText('The stick shows [?] instead of “青霉素”'),
  ).toBeVisible();
});

test('unpairing warns when the stick is out of reach', async ({
  page,
  phone,
}) => {
  await pairStick(phone);
  await setStickDistance(page, 'Out of range');
  await phone.tapButton('Unpair stick');

  await expect(
    phone.getText('It will keep showing your medical profile'),
  ).toBeVisible();
});

test('the medical card is one tap from Home', async ({ phone }) => {
  await saveProfile(phone);
  await phone.openTab('Home');
  await phone.tapButton(/^Medical card/);

  await expect(phone.getText('O negative')).toBeVisible();
  await expect(phone.getText('Penicillin')).toBeVisible();
  await expect(phone.getButton('Call 410 555 0100')).toBeVisible();
});

test('leaving the profile form with unsaved text asks first', async ({
  phone,
}) => {
  await phone.openTab('Settings');
  await phone.tapButton(/^Medical profile/);
  const allergiesField = phone.screen.getByRole('textbox', {
    name: 'Allergies',
  });
  await allergiesField.fill('Latex');
  await phone.goBack();
  await phone.tapButton('Keep editing');

  await expect(allergiesField).toHaveValue('Latex');
});
