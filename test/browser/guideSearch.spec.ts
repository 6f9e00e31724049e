import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.completeFirstRun();
  await phone.installPack('First aid');
});

function searchGuides(phone, text) {
  return phone.screen
    .getByRole('textbox', { name: 'Search guides' })
    .fill(text);
}

test('a half-typed word opens the matching section', async ({ phone }) => {
  await searchGuides(phone, 'tourni');
  await phone.tapButton('Severe bleeding, How to use a tourniquet');
  await expect(
    phone.screen.getByRole('heading', { name: 'How to use a tourniquet' }),
  ).toBeInViewport();
});

test('a guide that is not installed leads to its pack', async ({ phone }) => {
  await searchGuides(phone, 'tornado');
  await phone.tapButton('Tornado, Disasters');
  await expect(phone.getButton('Download: Disasters')).toBeVisible();
});

test('a search with no results leads back to the packs', async ({ phone }) => {
  await searchGuides(phone, 'zzzz');
  await phone.tapButton('Show all packs');
  await expect(phone.getButton('First aid, Installed')).toBeVisible();
});
