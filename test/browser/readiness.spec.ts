import { expect, test } from './support/fixtures';
import { downloadRegion } from './support/mapActions';

const DARK_THEME_TEXT_COLOR = 'rgb(248, 250, 252)';

test('the readiness card goes away once every check is met', async ({
  phone,
}) => {
  await phone.completeFirstRun();
  await expect(phone.getButton(/^Get ready · about \d+ MB/)).toBeVisible();
  await downloadRegion(phone);
  await phone.openTab('Home');
  await phone.tapButton(/^Get ready · about \d+ kB/);
  await phone.tapButton('Set up: Medical profile');
  await phone.screen.getByRole('radio', { name: 'O negative' }).click();
  await phone.tapButton('Save profile');
  await expect(phone.getText('Low battery mode')).toBeVisible();

  await expect(phone.getText('Before you lose signal')).toBeHidden({
    timeout: 60_000,
  });
});

test('low battery mode darkens the app and says what it changed', async ({
  phone,
}) => {
  await phone.completeFirstRun();
  await phone.screen.getByRole('switch', { name: 'Low battery mode' }).check();

  await expect(phone.getText('Low battery mode')).toHaveCSS(
    'color',
    DARK_THEME_TEXT_COLOR,
  );
  await expect(phone.getText('map and model downloads wait')).toBeVisible();
});
