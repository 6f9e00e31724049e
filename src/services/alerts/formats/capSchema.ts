import { z } from 'zod';
import {
  defineListSchema,
  identifierSchema,
  keywordSchema,
  optionalTimeSchema,
  textSchema,
  timeSchema,
} from './fields';

// A JSON encoding of CAP can give a single shape as a string or as a list.
const shapeListSchema = z
  .union([
    z.string().transform(text => [text.trim()]),
    defineListSchema(textSchema),
  ])
  .transform(shapes => shapes.filter(Boolean));

const areaSchema = z.object({
  areaDesc: textSchema,
  polygon: shapeListSchema,
  circle: shapeListSchema,
});

const infoSchema = z.object({
  language: textSchema,
  category: defineListSchema(keywordSchema),
  event: textSchema,
  responseType: defineListSchema(keywordSchema),
  severity: keywordSchema,
  effective: optionalTimeSchema,
  onset: optionalTimeSchema,
  expires: optionalTimeSchema,
  senderName: textSchema,
  headline: textSchema,
  description: textSchema,
  instruction: textSchema,
  web: textSchema,
  parameter: defineListSchema(
    z.object({ valueName: keywordSchema, value: keywordSchema }),
  ),
  area: defineListSchema(areaSchema),
});

/** A CAP 1.1 or 1.2 message, with each repeatable element as a list. */
export const capMessageSchema = z.object({
  identifier: identifierSchema,
  sent: timeSchema,
  status: identifierSchema.toLowerCase(),
  msgType: identifierSchema.toLowerCase(),
  scope: identifierSchema.toLowerCase(),
  references: textSchema,
  info: defineListSchema(infoSchema),
});

export type CapArea = z.infer<typeof areaSchema>;
export type CapInfo = z.infer<typeof infoSchema>;
export type CapMessage = z.infer<typeof capMessageSchema>;
