import { ShortNumberInfo } from 'google-libphonenumber';
import {
  EMERGENCY_NUMBERS,
  getEmergencyNumber,
} from '../../src/models/emergencyNumber';

test('libphonenumber confirms every number as an emergency number of its country', () => {
  const unconfirmedEntries = [...EMERGENCY_NUMBERS].filter(
    ([countryCode, number]) =>
      !ShortNumberInfo.getInstance().isEmergencyNumber(number, countryCode),
  );

  expect(unconfirmedEntries).toEqual([]);
});

test.each([null, 'AQ'])('falls back to 112 for country %s', countryCode => {
  expect(getEmergencyNumber(countryCode)).toEqual({
    number: '112',
    countryCode: null,
  });
});
