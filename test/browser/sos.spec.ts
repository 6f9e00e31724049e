import { expect, test as base } from './support/fixtures';
import { PhoneDriver } from './support/PhoneDriver';
import { addPhone, cancelSos, holdSos } from './support/sosActions';

/** `receiver` is a second phone 40 m east of `phone`; both have finished first run. */
const test = base.extend({
  async receiver({ page, phone }, provide) {
    await phone.completeFirstRun();
    await provide(await addPhone(page, 'B'));
  },
});

test('acceptance 7: a 1 s press sends nothing', async ({
  page,
  phone,
  receiver,
}) => {
  await expect(phone.getButton('Phones, 1, Nearby')).toBeVisible();
  await phone.getButton('Send SOS').click({ delay: 1000 });
  await page.waitForTimeout(3000);

  await expect(phone.getText('Sending SOS')).toBeHidden();
  await expect(phone.getText('Send an SOS?')).toBeHidden();
  await expect(receiver.getText('Incoming SOS')).toBeHidden();
});

test('acceptance 8: a 3 s hold shows the SOS and its distance on a second phone', async ({
  phone,
  receiver,
}) => {
  await holdSos(phone);

  await expect(receiver.getText('Incoming SOS')).toBeVisible();
  await expect(receiver.getText('131 ft away')).toBeVisible();
  await expect(receiver.getText('To the west, 270°')).toBeVisible();
});

test('an incoming SOS is pinned on the map, and its pin opens it', async ({
  phone,
  receiver,
}) => {
  await holdSos(phone);
  await receiver.tapButton('Show on map');
  await receiver.tapButton('SOS here: Other emergency');

  await expect(receiver.getText('131 ft away')).toBeVisible();
});

test('acceptance 9: a cancel shows the sender as safe', async ({
  phone,
  receiver,
}) => {
  await holdSos(phone);
  await expect(
    phone.getText('At least 1 phone has received it.'),
  ).toBeVisible();
  await cancelSos(phone);

  await expect(receiver.getText('The sender is safe')).toBeVisible();
  await expect(phone.getText('SOS cancelled')).toBeVisible();
});

test('a third phone receives the type and note through a relay', async ({
  page,
  phone,
}) => {
  await phone.completeFirstRun();
  await addPhone(page, 'B');
  const receiver = await addPhone(page, 'C');
  await phone.tapButton('Add a type or note');
  await phone.screen.getByRole('radio', { name: 'Trapped' }).click();
  await phone.screen
    .getByRole('textbox', { name: 'Note' })
    .fill('Basement, two people');
  await phone.tapButton('Save for my SOS');
  await holdSos(phone);

  await expect(receiver.getText('Basement, two people')).toBeVisible();
  await expect(receiver.getText('Through 1 other phone')).toBeVisible();
  await expect(phone.screen.getByLabel('Phones reached: 2')).toBeVisible();
  await expect(phone.screen.getByLabel('Relays: 1')).toBeVisible();
});

test('an SOS waits for Bluetooth and goes out when the prompt is accepted', async ({
  page,
  phone,
}) => {
  await phone.completeFirstRun();
  await page
    .getByRole('checkbox', { name: 'Bluetooth', exact: true })
    .uncheck();
  await holdSos(phone);
  await expect(phone.getText('SOS waiting to send')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Allow' }).click();

  await expect(phone.getText('Sending SOS')).toBeVisible();
});

test('an SOS sent by screen reader stays one tap away on another tab after a restart', async ({
  phone,
}) => {
  await phone.completeFirstRun();
  // Assistive technology activates a control without touching it.
  await phone.getButton('Send SOS').dispatchEvent('click');
  await phone.tapButton('Send SOS now');
  await phone.goBack();
  await phone.openTab('Guides');
  await phone.restartApp();
  await phone.openTab('Settings');
  await phone.tapButton('Sending SOS, Nobody has received it yet.');

  await expect(phone.getButton('I’m safe')).toBeVisible();
});

test('the text message carries the coordinates', async ({ phone }) => {
  await phone.completeFirstRun();
  await holdSos(phone);
  await phone.tapButton('Send a text message');

  const [url] = await phone.getActivity('Opened');
  expect(new URL(url).searchParams.get('body')).toContain(
    '39.28850, -76.57900',
  );
});

test('an incoming SOS opens before first run has finished', async ({
  page,
  phone,
}) => {
  await phone.completeFirstRun();
  await holdSos(phone);
  await page.getByRole('button', { name: 'Add phone' }).click();
  const receiver = new PhoneDriver(page, 'B');
  await receiver.tapButton('Get started');
  await receiver.tapButton('Allow location');
  await receiver.tapButton('Allow Bluetooth');

  await expect(receiver.getText('Someone needs help')).toBeVisible();
});
