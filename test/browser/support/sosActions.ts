import { expect } from '@playwright/test';
import { PhoneDriver } from './PhoneDriver';

/** Adds the next phone, 40 m east of the last, and completes its first run. */
export async function addPhone(page, id) {
  await page.getByRole('button', { name: 'Add phone' }).click();
  const phone = new PhoneDriver(page, id);
  await phone.completeFirstRun();
  return phone;
}

export async function holdSos(phone) {
  await phone.getButton(/^Send SOS$/).hover();
  await phone.page.mouse.down();
  await expect(phone.getButton('I’m safe: Cancel SOS')).toBeVisible();
  await phone.page.mouse.up();
}

export async function cancelSos(phone) {
  await phone.tapButton('I’m safe: Cancel SOS');
  await phone.tapButton('Yes, I’m safe');
}
