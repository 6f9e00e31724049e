import { expect } from '@playwright/test';

/** Downloads a small region around the phone and ends on the Map tab. */
export async function downloadRegion(phone) {
  await phone.openTab('Map');
  await phone.tapButton('Offline regions');
  await phone.tapButton('Choose an area');
  await phone.tapButton('Zoom in');
  await phone.screen.getByRole('textbox', { name: 'Name' }).fill('Home');
  await phone.tapButton(/^Download: About/);
  await expect(phone.getText('Ready', { exact: true })).toBeVisible({
    timeout: 30_000,
  });
  await phone.goBack();
}
