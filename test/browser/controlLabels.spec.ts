import { expect, test } from './support/fixtures';

const TAB_NAMES = ['Home', 'Assistant', 'Guides', 'Map', 'Alerts', 'Settings'];
const CONTROL_PATTERN =
  /(?<=- '?)(button|checkbox|link|radio|searchbox|switch|tab|textbox)\b( ".+?")?/g;

test('every control on each tab has a label that no other control of its role has', async ({
  phone,
}) => {
  await phone.completeFirstRun();
  for (const tabName of TAB_NAMES) {
    await phone.openTab(tabName);
    const snapshot = await phone.screen.locator('body').ariaSnapshot();
    const controls = snapshot.match(CONTROL_PATTERN);
    const ambiguousControls = controls.filter(
      (control, index) =>
        !control.includes('"') || controls.indexOf(control) !== index,
    );

    expect(controls.length).toBeGreaterThanOrEqual(TAB_NAMES.length);
    expect.soft(ambiguousControls, tabName).toEqual([]);
  }
});
