import fc from 'fast-check';
import { parsePhoneNumbers } from '../../src/models/phoneNumber';

function getDialStrings(text) {
  return parsePhoneNumbers(text).map(number => number.dialString);
}

test.each([
  ['+1 410-555-0100', ['+14105550100']],
  ['(410) 555.0100', ['4105550100']],
  ['1+ 410-555-0100', ['+14105550100']],
  ['＋１\u00a0410\u2011555\u20130100', ['+14105550100']],
  ['+44 (0)20 7946 0000', ['+442079460000']],
  ['030/23125000', ['03023125000']],
  ['Tel: 410 555 0100 ext. 12', ['4105550100']],
  ['Tel 410 555 0100 Fax 410 555 0199', ['4105550100']],
  ['410 555 0100/01', ['4105550100']],
  ['911', ['911']],
  ['000', ['000']],
  ['13 11 26', ['131126']],
  ['410 555 0100;410 555 0101', ['4105550100', '4105550101']],
  ['410 555 0100 / 410 555 0101', ['4105550100', '4105550101']],
  ['+1 410 555 0100 +1 410 555 0101', ['+14105550100', '+14105550101']],
  ['+1 410 5550100 - 5550101', ['+14105550100', '+14105550101']],
  ['112 or 410 555 0100', ['112', '4105550100']],
  ['410 555 0100; 410-555-0100', ['4105550100']],
  ['410 555 0100, 01, 02', ['4105550100']],
  ['410 555 0100; 911', ['4105550100', '911']],
])('%s dials %j', (text, expectedDialStrings) => {
  expect(getDialStrings(text)).toEqual(expectedDialStrings);
});

test.each([
  '',
  'none',
  'Mo-Fr 09:00-17:00',
  '0900-1700',
  '8.30 - 17.00',
  '24/7',
  '2020-01-15',
  '000-000-0000',
  'info@example.org',
  '*#06#',
  '+57',
])('"%s" is not a number', text => {
  expect(getDialStrings(text)).toEqual([]);
});

test('a dial string holds only digits after an optional plus', () => {
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.constantFrom(...'0123456789 +()-/;#x'),
        size: 'medium',
      }),
      text =>
        getDialStrings(text).every(dialString =>
          /^\+?\d{2,15}$/.test(dialString),
        ),
    ),
  );
});
