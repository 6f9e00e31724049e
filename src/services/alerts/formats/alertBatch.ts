import type { Alert } from '../../../models/alert';

/** The content of one or more provider replies. */
export interface AlertBatch {
  alerts: Alert[];
  canceledMessageIds: string[];
  /** Names of areas that the reply mentions without a warning. */
  clearAreaNames: string[];
  /** False when any part was unreadable, in which case an absent alert may still be in force. */
  isComplete: boolean;
}

export interface ParseContext {
  provider: { code: string; host: string };
  now: number;
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  /** Parsers await it between items, so that they never block the JS thread for long. */
  yieldIfDue(): Promise<void>;
}

export function createBatch(fields: Partial<AlertBatch> = {}): AlertBatch {
  return {
    alerts: [],
    canceledMessageIds: [],
    clearAreaNames: [],
    isComplete: true,
    ...fields,
  };
}

export function combineBatches(batches: AlertBatch[]): AlertBatch {
  return {
    alerts: batches.flatMap(batch => batch.alerts),
    canceledMessageIds: batches.flatMap(batch => batch.canceledMessageIds),
    clearAreaNames: batches.flatMap(batch => batch.clearAreaNames),
    isComplete: batches.every(batch => batch.isComplete),
  };
}

/** An item for which `parseItem` throws is skipped, and the batch is marked incomplete. */
export async function parseItems<Item>(
  items: Item[],
  context: ParseContext,
  parseItem: (item: Item, context: ParseContext) => AlertBatch,
): Promise<AlertBatch> {
  const batches: AlertBatch[] = [];
  for (const item of items) {
    await context.yieldIfDue();
    try {
      batches.push(parseItem(item, context));
    } catch {
      batches.push(createBatch({ isComplete: false }));
    }
  }
  return combineBatches(batches);
}
