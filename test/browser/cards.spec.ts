import { advanceToLastStep } from './support/cardActions';
import { expect, test } from './support/fixtures';

async function openCard(phone, title) {
  await phone.tapButton('Emergency? Get the steps');
  await phone.tapButton(title);
}

test('the first CPR step is two taps from an offline first launch', async ({
  phone,
}) => {
  await phone.setState({ isAirplaneMode: true });
  await openCard(phone, 'Adult CPR');

  await expect(phone.getText(/^Step 1 of/)).toBeVisible();
  await expect(phone.getButton(/^Call 911$/)).toBeInViewport();
  expect((await phone.getState()).isKeepAwake).toBe(true);
});

test('the beat continues across steps and on the defibrillator card', async ({
  phone,
}) => {
  await openCard(phone, 'Adult CPR');
  await phone.tapButton('Start the beat');
  await advanceToLastStep(phone);
  await phone.tapButton('AED, 8 or older');
  const { hapticCount } = await phone.getState();

  await expect(phone.screen.getByRole('timer')).toBeVisible();
  await expect
    .poll(async () => (await phone.getState()).hapticCount)
    .toBeGreaterThan(hapticCount);
});

test('choking leads to CPR and its full guide without storage', async ({
  phone,
}) => {
  await phone.completeFirstRun();
  await phone.setState({ isKeystoreLocked: true, isAirplaneMode: true });
  await phone.restartApp();
  await expect(phone.getText('Your saved data did not open')).toBeVisible();

  await phone.tapButton('Choking, Baby under 1');
  await advanceToLastStep(phone);
  await phone.tapButton('Choking baby CPR');
  await advanceToLastStep(phone);
  await phone.screen.getByRole('link', { name: 'CPR for a baby' }).click();
  await advanceToLastStep(phone);
  await phone.tapButton('Read the full guide');

  await expect(
    phone.screen.getByRole('heading', { name: 'CPR for a baby' }),
  ).toBeVisible();
});

test('the tourniquet time survives leaving the card', async ({ phone }) => {
  await openCard(phone, 'Severe bleeding');
  await phone.tapButton('Tourniquet on: note the time');
  await phone.goBack();
  await phone.tapButton('Severe bleeding');

  await expect(phone.getText(/Tourniquet on at \d\d:\d\d/)).toBeVisible();
});

test('read-aloud speaks each step as it is shown', async ({ phone }) => {
  await openCard(phone, 'Adult CPR');
  await phone.tapButton('Read aloud');
  await phone.tapButton('Next step');

  await expect
    .poll(() => phone.getActivity('Spoke'))
    .toContainEqual(expect.stringContaining('on their back'));
});

test("the assistant's refusal offers the cards", async ({ phone }) => {
  await phone.completeFirstRun();
  await phone.askQuestion('how to do CPR');
  await phone.tapButton('CPR, Adult');

  await expect(
    phone.screen.getByRole('heading', { name: 'Adult CPR' }),
  ).toBeVisible();
});
