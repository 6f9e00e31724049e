import { formatSosSummary } from '../../src/i18n/formatSos';

const MINUTE_MS = 60_000;
const SOS = { type: 'fire', isVerified: true, lat: 0, lon: 0.001, locAt: 0 };

const formatSummaryAt = now =>
  formatSosSummary(SOS, { lat: 0, lon: 0 }, 'metric', now);

test('a summary omits the age of a position up to 15 minutes old', () => {
  expect(formatSummaryAt(15 * MINUTE_MS)).toMatch(/east$/);
});

test('a summary gives the age of an older position', () => {
  expect(formatSummaryAt(40 * MINUTE_MS)).toMatch(
    /east · Last known position, 40 minutes ago$/,
  );
});
