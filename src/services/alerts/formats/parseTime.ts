import { parseISO } from 'date-fns/parseISO';

const MONTH_NAMES = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(
  ' ',
);
const ZONE_OFFSETS: Record<string, string> = {
  Z: 'Z',
  UT: 'Z',
  UTC: 'Z',
  GMT: 'Z',
  EDT: '-04',
  EST: '-05',
  CDT: '-05',
  CST: '-06',
  MDT: '-06',
  MST: '-07',
  PDT: '-07',
  PST: '-08',
};
// The one format that every engine's Date.parse must accept.
const ECMASCRIPT_PATTERN =
  /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?(Z|[+-]\d\d:\d\d)$/;
// parseISO alone reads "20" as a century and a malformed offset as UTC.
const ISO_8601_PATTERN =
  /^\d{4}-\d\d-\d\d([T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d(:?\d\d)?)?)?$/;
const RFC_822_PATTERN =
  /^(?:[A-Z]+,? ?)?(\d\d?) ([A-Z]{3})[A-Z]* (\d\d|\d{4}) (\d\d?)(:\d\d(?::\d\d)?) ?(?:(?:GMT|UTC)?([+-][\d:]+)|([A-Z]+))?$/;

/** Returns `text` unchanged unless it is an RFC 822 time. */
function convertToIso8601(text: string): string {
  const [
    ,
    day,
    monthName = '',
    year = '',
    hour = '',
    minutesAndSeconds,
    offset,
    zoneName = '',
  ] = RFC_822_PATTERN.exec(text) ?? [];
  if (!day) {
    return text;
  }
  const month = String(MONTH_NAMES.indexOf(monthName) + 1);
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const zone = offset ?? ZONE_OFFSETS[zoneName] ?? zoneName;
  return `${date}T${hour.padStart(2, '0')}${minutesAndSeconds}${zone}`;
}

/**
 * Converts ISO 8601 or RFC 822 to epoch milliseconds, or to null if invalid. A time without
 * a zone is local. Date.parse alone is not enough: Hermes accepts fewer forms than V8.
 */
export function parseTime(text: string): number | null {
  if (ECMASCRIPT_PATTERN.test(text)) {
    return Date.parse(text) || null;
  }
  const isoText = convertToIso8601(text.toUpperCase().replace(/\s+/g, ' '));
  return ISO_8601_PATTERN.test(isoText)
    ? parseISO(isoText).getTime() || null
    : null;
}
