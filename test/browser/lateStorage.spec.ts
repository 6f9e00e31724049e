import { expect, test } from './support/fixtures';
import { holdSos } from './support/sosActions';

/** Restarts the app with its database blocked. Resolves to a function that unblocks it. */
async function delayStorage(phone) {
  await expect(phone.getButton('Get started')).toBeVisible();
  // The disk worker waits for this lock before it opens the database.
  const lock = await phone.page.evaluateHandle(id => {
    window.workbench.setAppRunning(id, false);
    return new Promise(resolve =>
      navigator.locks.request(
        `phone-${id}-database`,
        () => new Promise(releaseLock => resolve({ releaseLock })),
      ),
    );
  }, phone.id);
  await phone.restartApp();
  return () => lock.evaluate(({ releaseLock }) => releaseLock());
}

test('a card keeps its way back when first-run storage opens late', async ({
  phone,
}) => {
  const openStorage = await delayStorage(phone);
  await phone.tapButton('CPR, Adult');
  await openStorage();
  await expect(phone.screen.getByText('Get started')).toBeAttached();
  await phone.goBack();

  await expect(phone.getButton('Get started')).toBeVisible();
});

test('first run waits for an SOS that was sent before storage opened', async ({
  phone,
}) => {
  const openStorage = await delayStorage(phone);
  await holdSos(phone);
  await openStorage();
  await expect(phone.screen.getByText('Before you lose signal')).toBeAttached();
  await phone.goBack();

  await expect(phone.getButton(/^Sending SOS/)).toBeVisible();
});
