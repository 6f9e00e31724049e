import { z } from 'zod';
import {
  createBatch,
  parseItems,
  type AlertBatch,
  type ParseContext,
} from './alertBatch';
import { decodeJson } from './decodeBody';
import {
  DEFAULT_LIFETIME_MS,
  defineListSchema,
  identifierSchema,
  keywordSchema,
  optionalTimeSchema,
  parseReferences,
  parseSeverity,
  resolveSourceUrl,
  textSchema,
  timeSchema,
} from './fields';
import { findGuideId } from './findGuideId';
import { featureCollectionSchema, polygonsSchema } from './geoJson';

// /class.action.office.phenomenon.significance.number.period/
const VTEC_PATTERN = /^\/\w\.(\w{3})\.(\w{4}\.\w{2}\.\w\.\d{4})\./;
const ENDING_VTEC_ACTIONS = ['CAN', 'UPG'];
// The county atlas predates the split of Valdez-Cordova, Alaska, into Chugach and Copper River.
const ATLAS_COUNTY_CODES = new Map([
  ['02063', '02261'],
  ['02066', '02261'],
]);

const featureSchema = z.object({
  geometry: polygonsSchema,
  properties: z.object({
    id: identifierSchema,
    status: identifierSchema.toLowerCase(),
    scope: keywordSchema,
    messageType: keywordSchema,
    response: keywordSchema,
    severity: keywordSchema,
    event: identifierSchema,
    headline: textSchema,
    description: textSchema,
    instruction: textSchema,
    areaDesc: textSchema,
    senderName: textSchema,
    web: textSchema,
    sent: timeSchema,
    effective: optionalTimeSchema,
    onset: optionalTimeSchema,
    expires: optionalTimeSchema,
    ends: optionalTimeSchema,
    references: defineListSchema(z.object({ identifier: textSchema })),
    geocode: z.object({ SAME: defineListSchema(textSchema) }).nullish(),
    parameters: z
      .object({
        VTEC: defineListSchema(textSchema),
        expiredReferences: defineListSchema(textSchema),
      })
      .nullish(),
  }),
});

function convertToCountyCode(sameCode: string): string {
  // The first digit of a SAME code selects a part of the county.
  const countyCode = sameCode.slice(1);
  return ATLAS_COUNTY_CODES.get(countyCode) ?? countyCode;
}

function parseFeature(feature: unknown, context: ParseContext): AlertBatch {
  const { geometry, properties: message } = featureSchema.parse(feature);
  if (message.status !== 'actual' || (message.scope || 'public') !== 'public') {
    return createBatch();
  }
  const replacedMessageIds = [
    ...message.references.map(reference => reference.identifier),
    ...(message.parameters?.expiredReferences.flatMap(parseReferences) ?? []),
  ];
  const [, vtecAction = '', vtecEvent] =
    VTEC_PATTERN.exec(message.parameters?.VTEC.at(-1) ?? '') ?? [];
  if (
    message.messageType === 'cancel' ||
    message.response === 'allclear' ||
    ENDING_VTEC_ACTIONS.includes(vtecAction)
  ) {
    return createBatch({ canceledMessageIds: replacedMessageIds });
  }
  const onset = message.onset ?? message.effective ?? message.sent;
  const countyCodes = message.geocode?.SAME.map(convertToCountyCode);
  return createBatch({
    alerts: [
      {
        id: message.id,
        provider: context.provider.code,
        headline: message.headline || message.event,
        description: message.description,
        instruction: message.instruction || null,
        severity: parseSeverity(message.severity),
        areaDesc: message.areaDesc,
        onset,
        expires:
          message.ends ??
          message.expires ??
          Math.max(onset, message.sent) + DEFAULT_LIFETIME_MS,
        sourceUrl: resolveSourceUrl(
          message.web || 'https://www.weather.gov/',
          context,
        ),
        fetchedAt: context.now,
        hasEndTime: message.ends !== null,
        title: message.event,
        senderName: message.senderName || null,
        sentAt: message.sent,
        guideId: findGuideId(message.event),
        areas: [{ name: message.areaDesc, polygons: geometry, countyCodes }],
        messageId: message.id,
        replacedMessageIds,
        hazardType: message.event,
        hazardKeys: [vtecEvent ?? `${message.event}|${message.areaDesc}`],
      },
    ],
  });
}

export async function parseNwsFeed(
  body: Uint8Array,
  context: ParseContext,
): Promise<AlertBatch> {
  const { features } = await decodeJson(body, featureCollectionSchema, context);
  return parseItems(features, context, parseFeature);
}
