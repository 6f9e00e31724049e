import { expect, type FrameLocator, type Page } from '@playwright/test';

/** Operates one workbench phone through its screens. */
export class PhoneDriver {
  readonly screen: FrameLocator;

  constructor(
    readonly page: Page,
    readonly id: string,
  ) {
    this.screen = page.frameLocator(`iframe[name="${id}"]`);
  }

  /** Screens lower in the stack stay mounted, so hidden text is excluded. */
  getText(text, options?) {
    return this.screen
      .getByText(text, options)
      .filter({ visible: true })
      .and(this.screen.locator(':not([aria-hidden="true"] *)'));
  }

  getButton(name) {
    return this.screen.getByRole('button', { name });
  }

  tapButton(name) {
    return this.getButton(name).click();
  }

  fillField(name, text) {
    return this.screen.getByRole('textbox', { name }).fill(text);
  }

  openTab(name) {
    return this.screen.getByRole('tab', { name }).click();
  }

  goBack() {
    return this.screen
      .getByLabel(/back$/i)
      .filter({ visible: true })
      .last()
      .click();
  }

  setState(changes) {
    return this.page.evaluate(
      ([id, state]) => window.workbench.getPhone(id).setState(state),
      [this.id, changes],
    );
  }

  getState() {
    return this.page.evaluate(
      id => window.workbench.getPhone(id).getState(),
      this.id,
    );
  }

  async getActivity(kind) {
    const { activity } = await this.getState();
    return activity
      .filter(entry => entry.kind === kind)
      .map(entry => entry.detail);
  }

  restartApp() {
    return this.page.evaluate(id => window.workbench.restartApp(id), this.id);
  }

  async completeFirstRun({ shouldAllow = true } = {}) {
    await this.tapButton('Get started');
    for (const name of ['location', 'Bluetooth', 'notifications']) {
      await expect(this.getButton(`Allow ${name}`)).toBeVisible();
      await this.tapButton(shouldAllow ? `Allow ${name}` : 'Not now');
    }
    await this.tapButton('Finish');
    await expect(this.screen.getByRole('tab', { name: 'Home' })).toBeVisible();
  }

  async installPack(title) {
    await this.openTab('Guides');
    await this.tapButton(new RegExp(`^(Download|Install): ${title}`));
    await expect(this.getButton(`${title}, Installed`)).toBeVisible();
  }

  async askQuestion(question) {
    await this.openTab('Assistant');
    await this.fillField('Your question', question);
    await this.tapButton(/^Send$/);
  }
}
