import { configureModel } from './support/configureModel';
import { expect, test } from './support/fixtures';

test.beforeEach(({ phone }) => phone.completeFirstRun());

test('at 320 by 640 a new answer shows its question and first step', async ({
  page,
  phone,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await phone.installPack('First aid');
  await phone.askQuestion('how to do CPR');
  await phone.askQuestion('my baby is choking');

  await expect(phone.getText('my baby is choking')).toBeInViewport({
    ratio: 1,
  });
  await expect(phone.getText(/^1$/).last()).toBeInViewport({ ratio: 1 });
});

test('an example question is answered and can be read aloud', async ({
  phone,
}) => {
  await phone.installPack('First aid');
  await phone.openTab('Assistant');
  await phone.tapButton('My baby is choking');
  await phone.tapButton('Read aloud: Choking in a baby');

  await expect
    .poll(() => phone.getActivity('Spoke'))
    .toContain('Choking in a baby');
});

test('a spoken question is asked after a pause', async ({ phone }) => {
  await phone.installPack('First aid');
  await phone.setState({ spokenText: 'my baby is choking' });
  await phone.openTab('Assistant');
  await phone.tapButton('Ask by voice');

  await expect(phone.getButton(/^Source: Choking in a baby/)).toBeVisible();
});

test('without on-device recognition the chat offers typing', async ({
  phone,
}) => {
  await phone.setState({ hasOfflineRecognition: false });
  await phone.openTab('Assistant');
  await phone.tapButton('Ask by voice');

  await expect(phone.getText(/cannot recognise speech offline/)).toBeVisible();
  await expect(phone.screen.getByLabel('Your question')).toBeEditable();
});

test('the voiceQuestion destination listens until the user leaves', async ({
  phone,
}) => {
  const isMicrophoneOpen = async () =>
    (await phone.getState()).isMicrophoneOpen;
  await phone.setState({
    spokenText: '',
    pressedNotification: { destination: { kind: 'voiceQuestion' } },
  });
  await expect(phone.getButton('Cancel listening')).toBeVisible();
  expect(await isMicrophoneOpen()).toBe(true);

  await phone.openTab('Home');

  await expect.poll(isMicrophoneOpen, { timeout: 5000 }).toBe(false);
});

test('clearing the chat brings back the example questions', async ({
  phone,
}) => {
  await phone.askQuestion('how to do CPR');
  await phone.tapButton('Clear chat');
  await phone.tapButton('Delete all messages');

  await expect(phone.getButton('My baby is choking')).toBeVisible();
});

test('a build without models says so and offers no download', async ({
  phone,
}) => {
  await phone.openTab('Assistant');
  await expect(phone.getButton('My baby is choking')).toBeVisible();
  await expect(phone.getButton(/model/)).toHaveCount(0);

  await phone.openTab('Settings');
  await expect(phone.getText(/has no model to download/)).toBeVisible();
});

test('the chat offers a configured model, which downloads and deletes', async ({
  phone,
}) => {
  await phone.installPack('First aid');
  await configureModel(phone);
  await phone.openTab('Assistant');

  await phone.tapButton(/^Get the offline model, Optional, 2 kB/);
  await phone.tapButton('Download: Short answers');
  await phone.tapButton('Delete: Short answers');
  await phone.tapButton('Delete model');

  await expect(phone.getText('Not downloaded')).toBeVisible();
});
