import {
  combineBatches,
  type AlertBatch,
  type ParseContext,
} from './alertBatch';
import { readIndexEntry, type IndexEntry } from './capIndex';
import { convertCapMessage } from './capMessage';
import { capMessageSchema, type CapMessage } from './capSchema';
import { DEFAULT_LIFETIME_MS } from './fields';
import {
  findChildren,
  findElements,
  getText,
  readFields,
  readXmlItems,
  type XmlElement,
} from './xml';

interface CapDocument {
  /** The messages that the document itself contains. */
  batch: AlertBatch;
  /** The messages that it only links to. */
  entries: IndexEntry[];
}

function readTexts(parent: XmlElement, localName: string): string[] {
  return findChildren(parent, localName).map(getText);
}

function readMessage(alert: XmlElement): CapMessage {
  return capMessageSchema.parse({
    ...readFields(alert),
    info: findChildren(alert, 'info').map(info => ({
      ...readFields(info),
      category: readTexts(info, 'category'),
      responseType: readTexts(info, 'responseType'),
      parameter: findChildren(info, 'parameter').map(readFields),
      area: findChildren(info, 'area').map(area => ({
        ...readFields(area),
        polygon: readTexts(area, 'polygon'),
        circle: readTexts(area, 'circle'),
      })),
    })),
  });
}

/** An incident is in force while its feed lists it, however long ago it was sent. */
function convertIncident(
  message: CapMessage,
  context: ParseContext,
): AlertBatch {
  const batch = convertCapMessage(message, context);
  return {
    ...batch,
    alerts: batch.alerts.map(alert => ({
      ...alert,
      expires: Math.max(alert.onset, context.now) + DEFAULT_LIFETIME_MS,
      hasEndTime: false,
    })),
  };
}

export function parseCapElement(
  alert: XmlElement,
  context: ParseContext,
  shouldIgnoreExpires = false,
): AlertBatch {
  const message = readMessage(alert);
  return shouldIgnoreExpires
    ? convertIncident(message, context)
    : convertCapMessage(message, context);
}

/** Reads a CAP message, an envelope of messages, or an RSS or Atom index. */
export async function parseCapDocument(
  body: Uint8Array,
  context: ParseContext,
  shouldIgnoreExpires = false,
): Promise<CapDocument> {
  const { items, isComplete } = await readXmlItems(body, context, element => {
    const alerts = findElements(element, 'alert');
    return {
      batches: alerts.map(alert =>
        parseCapElement(alert, context, shouldIgnoreExpires),
      ),
      entries: alerts.length === 0 ? [readIndexEntry(element)] : [],
    };
  });
  return {
    batch: {
      ...combineBatches(items.flatMap(item => item.batches)),
      isComplete,
    },
    entries: items.flatMap(item => item.entries),
  };
}
