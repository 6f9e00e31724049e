import { expect, test } from './support/fixtures';
import { PhoneDriver } from './support/PhoneDriver';
import { addPhone, holdSos } from './support/sosActions';
import { pairStick, setStickDistance } from './support/stickActions';

test.beforeEach(({ phone }) => phone.completeFirstRun());

function pollAnnouncements(phone, pattern) {
  return expect.poll(async () => {
    const announcements = await phone.getActivity('Announced');
    return announcements.filter(announcement => pattern.test(announcement));
  });
}

test('losing the connection is announced on any tab', async ({ phone }) => {
  await phone.openTab('Settings');
  await phone.setState({ isAirplaneMode: true });
  await pollAnnouncements(phone, /^You are/).toEqual([
    expect.stringMatching(/^You are offline/),
  ]);
});

test('a download announces its start and end, but not its progress', async ({
  phone,
}) => {
  await phone.openTab('Guides');
  await phone.setState({ networkSpeed: 'slow' });
  await phone.tapButton('Download: First aid');
  await expect(
    phone.getButton(/^First aid, Downloading [2-9]\d%/),
  ).toBeVisible();
  await phone.openTab('Home');
  await phone.setState({ networkSpeed: 'fast' });
  await pollAnnouncements(phone, /^First aid/).toEqual([
    'First aid is downloading.',
    'First aid is installed.',
  ]);
});

test('an SOS receipt is announced after leaving the status screen', async ({
  page,
  phone,
}) => {
  await holdSos(phone);
  await phone.goBack();
  await page.getByRole('button', { name: 'Add phone' }).click();
  const receiver = new PhoneDriver(page, 'B');
  await receiver.tapButton('Get started');
  await receiver.tapButton('Allow location');
  await receiver.tapButton('Allow Bluetooth');
  await pollAnnouncements(phone, /At least/).toEqual([
    'Sending SOS. At least 1 phone has received it.',
  ]);
});

test('an incoming SOS is announced', async ({ page, phone }) => {
  await holdSos(await addPhone(page, 'B'));
  await pollAnnouncements(phone, /needs help/).toEqual([
    'SOS: someone nearby needs help',
  ]);
});

test('a reply is announced once', async ({ phone }) => {
  await phone.installPack('First aid');
  await phone.askQuestion('my baby is choking');
  await pollAnnouncements(phone, /back blows/).toHaveLength(1);
});

test('a stick disconnect is announced', async ({ page, phone }) => {
  await pairStick(phone);
  await setStickDistance(page, 'Out of range');
  await pollAnnouncements(phone, /^Stick disconnected/).toHaveLength(1);
});
