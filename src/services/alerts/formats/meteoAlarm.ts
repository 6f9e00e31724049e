import { z } from 'zod';
import { parseItems, type AlertBatch, type ParseContext } from './alertBatch';
import { convertCapMessage } from './capMessage';
import { capMessageSchema } from './capSchema';
import { decodeJson } from './decodeBody';

const feedSchema = z.object({ warnings: z.array(z.unknown()) });
const warningSchema = z.object({ alert: capMessageSchema });

export async function parseMeteoAlarmFeed(
  body: Uint8Array,
  context: ParseContext,
): Promise<AlertBatch> {
  const { warnings } = await decodeJson(body, feedSchema, context);
  return parseItems(warnings, context, warning =>
    convertCapMessage(warningSchema.parse(warning).alert, context),
  );
}
