import escapeHtml from 'escape-html';
import type { SampleWarning } from './sampleWarnings';

const XML_DECLARATION = '<?xml version="1.0" encoding="utf-8"?>\n';
const GDACS_LEVELS = {
  green: 'Green',
  yellow: 'Green',
  orange: 'Orange',
  red: 'Red',
};

/** Serializes each property as an element, and each array as repeated elements. */
function formatElements(content: object): string {
  return Object.entries(content)
    .flatMap(([name, values]) =>
      [values ?? []]
        .flat()
        .map(
          value =>
            `<${name}>${typeof value === 'object' ? formatElements(value) : escapeHtml(String(value))}</${name}>`,
        ),
    )
    .join('\n      ');
}

export function formatRssFeed(items: object[]): string {
  return `${XML_DECLARATION}<rss version="2.0" xmlns:gdacs="http://www.gdacs.org" xmlns:georss="http://www.georss.org/georss">${formatElements({ channel: { title: 'Alerts', item: items } })}</rss>`;
}

export function formatCapMessage(message: object): string {
  return `${XML_DECLARATION}<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">${formatElements(message)}</alert>`;
}

export function createMetServiceItem(warning: SampleWarning) {
  return {
    title: warning.event,
    guid: warning.id,
    pubDate: new Date(warning.sentAt).toUTCString(),
    link: `https://alerts.metservice.com/cap/alert?id=${warning.id}`,
  };
}

/** A flood at the center of `warning.area`. */
export function createGdacsItem(
  warning: SampleWarning,
  overrides: object = {},
) {
  const {
    name,
    geocode,
    box: [west, south, east, north],
  } = warning.area;
  const level = GDACS_LEVELS[warning.color];
  const date = new Date(warning.sentAt).toUTCString();
  return {
    title: `${level} flood alert in ${name}`,
    description: `A flood has started in ${name}.`,
    link: `https://www.gdacs.org/report.aspx?eventtype=FL&eventid=${warning.id}`,
    pubDate: date,
    'gdacs:fromdate': date,
    'gdacs:todate': date,
    'gdacs:bbox': [west, east, south, north].join(' '),
    'georss:point': `${(south + north) / 2} ${(west + east) / 2}`,
    'gdacs:eventtype': 'FL',
    'gdacs:alertlevel': level,
    'gdacs:eventid': warning.id,
    'gdacs:episodeid': 1,
    'gdacs:iso3': geocode,
    'gdacs:country': name,
    ...overrides,
  };
}
