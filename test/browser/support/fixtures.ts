import { expect, test as base } from '@playwright/test';
import { PhoneDriver } from './PhoneDriver';

/** `phone` is a newly installed app. Any console error fails the test. */
export const test = base.extend<{
  phone: PhoneDriver;
  consoleErrors: string[];
}>({
  async consoleErrors({ page }, provide) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    await provide(errors);
  },
  async phone({ page, consoleErrors }, provide) {
    await page.goto(process.env.WORKBENCH_URL);
    // The workbench fetches the stick's firmware first, which can outlast the load event.
    await page.waitForFunction(() => 'workbench' in window);
    await provide(new PhoneDriver(page, 'A'));
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
