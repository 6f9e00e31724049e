import fc from 'fast-check';
import { parseTime } from '../../src/services/alerts/formats/parseTime';

test.each([
  '2027-01-08T12:00:00Z',
  '2027-01-08T12:00:00.000000Z',
  '2027-01-08T12:00:00-00:00',
  '2027-01-08 17:30+05:30',
  'Fri, 08 Jan 2027 12:00:00 GMT',
  '8 Jan 2027 12:00 GMT',
  'Fri, 08 Jan 2027 13:00 +0100',
  'Fri, 08 Jan 2027 13:00:00 GMT+0100',
  'friday,  8 january 27 7:00:00 est',
  '08 Jan 2027 05:00 PDT',
  '08 Jan 2027 12:00 UT',
  '08 Jan 2027 12:00:00 Z',
])('reads "%s" as noon UTC', text => {
  expect(parseTime(text)).toBe(Date.UTC(2027, 0, 8, 12));
});

test.each([
  '',
  '20',
  'Warning 1',
  '2027-01-08T12:00:00+5',
  '30 Feb 2027 12:00 GMT',
  '08 Foo 2027 12:00 GMT',
  '08 Jan 2027 12:00 NZDT',
])('reads "%s" as no time', text => {
  expect(parseTime(text)).toBeNull();
});

test('any time survives a round trip through both formats', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1 }), seconds => {
      const date = new Date(seconds * 1000);
      expect(parseTime(date.toUTCString())).toBe(date.getTime());
      expect(parseTime(date.toISOString())).toBe(date.getTime());
    }),
  );
});
