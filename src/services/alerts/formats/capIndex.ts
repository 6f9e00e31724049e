import { groupBy } from 'es-toolkit/array';
import { SEVERITIES } from '../../../models/alert';
import { parseItems, type AlertBatch, type ParseContext } from './alertBatch';
import { convertCapMessage } from './capMessage';
import { capMessageSchema } from './capSchema';
import { optionalTimeSchema } from './fields';
import { findChildren, readFields, type XmlElement } from './xml';

/** An RSS item or Atom entry that links to a CAP message. */
export interface IndexEntry {
  link: string;
  updatedAt: number | null;
  /** The text of each child element, by local name. */
  fields: Record<string, string | undefined>;
}

export function readIndexEntry(element: XmlElement): IndexEntry {
  const fields = readFields(element);
  const links = [
    ...findChildren(element, 'link'),
    ...findChildren(element, 'enclosure'),
  ].map(link => link.attributes);
  const capLink = links.find(link =>
    /cap|common-alerting/i.test(link.type ?? ''),
  );
  return {
    link: capLink?.href ?? capLink?.url ?? fields.link ?? links[0]?.href ?? '',
    updatedAt: optionalTimeSchema.parse(
      fields.updated ?? fields.pubDate ?? fields.published,
    ),
    fields,
  };
}

/** `entries` summarize one message: MeteoAlarm has an entry for each of its geocodes and polygons. */
function parseSummary(
  entries: IndexEntry[],
  context: ParseContext,
): AlertBatch {
  const [{ fields, link }] = entries as [IndexEntry];
  // Other namespaces, such as GDACS's, also have an element named "severity".
  if (
    !SEVERITIES.some(severity => severity === fields.severity?.toLowerCase())
  ) {
    throw new Error('Index entry has no valid cap:severity');
  }
  const entriesByArea = groupBy(entries, entry => entry.fields.areaDesc ?? '');
  const awarenessColor =
    /^(\w+) .* issued for /.exec(fields.title ?? '')?.[1] ?? '';
  const message = capMessageSchema.parse({
    identifier: fields.identifier ?? fields.guid ?? fields.id,
    sent: fields.sent ?? fields.updated ?? fields.pubDate,
    status: fields.status ?? 'Actual',
    scope: fields.scope ?? 'Public',
    msgType: fields.msgType ?? fields.message_type ?? 'Alert',
    info: [
      {
        event: fields.event,
        severity: fields.severity,
        effective: fields.effective,
        onset: fields.onset,
        expires: fields.expires,
        headline:
          Object.keys(entriesByArea).length === 1 ? fields.title : fields.event,
        description: fields.description ?? fields.summary,
        web: link,
        parameter: [
          { valueName: 'awareness_level', value: `; ${awarenessColor}` },
        ],
        area: Object.entries(entriesByArea).map(([areaDesc, areaEntries]) => ({
          areaDesc,
          polygon: areaEntries.map(entry => entry.fields.polygon),
        })),
      },
    ],
  });
  return convertCapMessage(message, context);
}

/** Builds alerts from the CAP fields that some indexes repeat, for messages that are unavailable. */
export function parseIndexSummaries(
  entries: IndexEntry[],
  context: ParseContext,
): Promise<AlertBatch> {
  const entriesByMessage = groupBy(
    entries,
    entry => entry.fields.identifier ?? entry.link,
  );
  return parseItems(Object.values(entriesByMessage), context, parseSummary);
}
