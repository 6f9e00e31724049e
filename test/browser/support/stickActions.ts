import { expect } from '@playwright/test';

export const getStick = page => page.getByRole('figure', { name: 'Stick' });

export const pressStickButton = page =>
  page.getByRole('button', { name: 'Stick SOS button' }).click();

export const setStickDistance = (page, option) =>
  page.getByLabel('Stick distance').selectOption(option);

export async function tapStick(page, label) {
  // The first tap, in the middle of the screen, only wakes it.
  await page.locator('.stick-screen').click();
  await getStick(page).getByText(label, { exact: true }).click();
}

/** Starts on a tab and ends on the paired Stick screen. */
export async function pairStick(phone) {
  await phone.page.getByRole('button', { name: 'Add stick' }).click();
  await phone.openTab('Home');
  await phone.tapButton('Stick, Add, Not paired');
  await phone.tapButton(/^Bangle.js 7e2b.*Pair$/);
  await tapStick(phone.page, 'Pair');
  await expect(phone.getText('Connected', { exact: true })).toBeVisible();
}

/** Starts on a tab and ends on the Settings tab. */
export async function saveProfile(phone, allergies = 'Penicillin') {
  await phone.openTab('Settings');
  await phone.tapButton(/^Medical profile/);
  await phone.screen.getByRole('radio', { name: 'O negative' }).click();
  await phone.screen
    .getByRole('textbox', { name: 'Allergies' })
    .fill(allergies);
  await phone.screen
    .getByRole('textbox', { name: 'Emergency contact' })
    .fill('Maria 410 555 0100');
  await phone.tapButton('Save profile');
  await expect(phone.getButton('Save profile')).toBeHidden();
}
