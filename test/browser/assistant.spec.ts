import { expect, test } from './support/fixtures';

test.beforeEach(({ phone }) => phone.completeFirstRun());

test('acceptance 1: an empty library prompts for a knowledge pack', async ({
  phone,
}) => {
  await phone.askQuestion('how to do CPR');

  await expect(phone.getText('Install a knowledge pack first')).toBeVisible();
  await expect(phone.getButton('Call 911')).toBeVisible();
  await phone.tapButton('Go to Guides');
  await expect(phone.getButton('First aid, Available')).toBeVisible();
});

test('acceptance 2: an offline answer cites a section that opens on tap', async ({
  page,
  phone,
}) => {
  await phone.installPack('First aid');
  await page.getByLabel('Airplane mode').check();

  await phone.askQuestion("my dad collapsed and isn't breathing");
  await expect(
    phone.getText('Call emergency services if you can.'),
  ).toBeVisible();
  await expect(phone.getText(/100\W+120 times a minute/)).toBeVisible();
  await phone.tapButton('Source: CPR for an adult, Give CPR now');

  await expect(
    phone.screen.getByRole('heading', { name: 'Give CPR now' }),
  ).toBeInViewport();
});

test('a citation of a late section scrolls to it', async ({ phone }) => {
  await phone.installPack('First aid');
  await phone.askQuestion('how long do I keep doing CPR, when can I stop');
  await phone.tapButton('Source: CPR for an adult, If help cannot come');

  await expect(
    phone.screen.getByRole('heading', { name: 'If help cannot come' }),
  ).toBeInViewport();
});

test('an unrelated question is refused and offers the emergency call', async ({
  phone,
}) => {
  await phone.installPack('First aid');
  await phone.askQuestion('recommend a jazz album');

  await expect(
    phone.getText('No guidance found in installed packs'),
  ).toBeVisible();
  await expect(phone.getButton('Call 911')).toBeVisible();
});

test('the chat survives a restart', async ({ phone }) => {
  await phone.askQuestion('how to do CPR');
  await expect(phone.getText('Install a knowledge pack first')).toBeVisible();
  await phone.installPack('First aid');

  await phone.restartApp();
  await phone.openTab('Assistant');

  await expect(phone.getText('how to do CPR')).toBeVisible();
});
