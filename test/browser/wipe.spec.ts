import { expect, test } from './support/fixtures';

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
