import { expect } from '@playwright/test';

export async function advanceToLastStep(phone) {
  await expect(phone.getButton('Next step')).toBeVisible();
  while (await phone.getButton('Next step').isVisible()) {
    await phone.tapButton('Next step');
  }
}
