import { EMPTY_PROFILE, findContactNumbers } from '../../src/models/profile';
import { startTestApp } from '../support/startTestApp';

const PROFILE = { ...EMPTY_PROFILE, bloodType: 'B+', allergies: 'Penicillin' };

const getProfile = app => app.core.profile.store.getState();

async function startAppWithProfile() {
  const app = await startTestApp();
  await app.core.profile.saveProfile(PROFILE);
  return app;
}

test('a saved profile survives a restart', async () => {
  const app = await startAppWithProfile();

  expect(getProfile(await app.restartApp())).toEqual(PROFILE);
});

test('a wipe removes the profile', async () => {
  const app = await startAppWithProfile();
  await app.application.wipeAllData();

  expect(getProfile(app)).toEqual(EMPTY_PROFILE);
});

test('spacing, line ends and decomposed accents are normalized', async () => {
  const app = await startTestApp();
  await app.core.profile.saveProfile({
    ...PROFILE,
    allergies: ' pe\u0301nicilline \r\n\r\n tree\t nuts\n',
  });

  expect(getProfile(app).allergies).toBe('pénicilline\ntree nuts');
});

test('text over the limit is refused and changes nothing', async () => {
  const app = await startAppWithProfile();

  await expect(
    app.core.profile.saveProfile({ ...PROFILE, allergies: 'a'.repeat(501) }),
  ).rejects.toThrow('500');
  expect(getProfile(app)).toEqual(PROFILE);
});

test.each([
  ['Maria (sister) 410 555 0100', ['4105550100']],
  ['Dad: (410) 555-0100\nMum +44 7700 900123', ['4105550100', '+447700900123']],
  ['Neighbour in flat 12', []],
])('the contact %j has the numbers %j', (contactText, expectedNumbers) => {
  const numbers = findContactNumbers({ ...EMPTY_PROFILE, contactText });

  expect(numbers.map(({ dialString }) => dialString)).toEqual(expectedNumbers);
});
