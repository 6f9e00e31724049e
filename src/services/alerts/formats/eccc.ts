import { upperFirst } from 'es-toolkit/string';
import { z } from 'zod';
import { t } from '../../../i18n';
import {
  createBatch,
  parseItems,
  type AlertBatch,
  type ParseContext,
} from './alertBatch';
import { decodeJson } from './decodeBody';
import {
  DEFAULT_LIFETIME_MS,
  identifierSchema,
  keywordSchema,
  optionalTimeSchema,
  parseColorSeverity,
  selectLanguage,
  textSchema,
  timeSchema,
} from './fields';
import { findGuideId } from './findGuideId';
import { featureCollectionSchema, polygonsSchema } from './geoJson';

const featureSchema = z.object({
  geometry: polygonsSchema,
  properties: z.object({
    alert_code: identifierSchema,
    feature_id: identifierSchema,
    alert_type: keywordSchema,
    status_en: keywordSchema,
    risk_colour_en: keywordSchema,
    alert_name_en: textSchema,
    alert_name_fr: textSchema,
    alert_text_en: textSchema,
    alert_text_fr: textSchema,
    feature_name_en: textSchema,
    feature_name_fr: textSchema,
    publication_datetime: timeSchema,
    validity_datetime: optionalTimeSchema,
    event_end_datetime: optionalTimeSchema,
    expiration_datetime: optionalTimeSchema,
  }),
});

interface EcccPage {
  batch: AlertBatch;
  featureCount: number;
  /** The number of features on all pages. */
  matchedCount: number;
  nextLink: string | undefined;
}

function parseFeature(feature: unknown, context: ParseContext): AlertBatch {
  const { geometry, properties: row } = featureSchema.parse(feature);
  // Unlike the feature's own id, this pair survives a reissue.
  const id = `${row.alert_code}-${row.feature_id}`;
  const isFrench = selectLanguage(['en', 'fr'], context) === 'fr';
  const getLocalizedText = (
    field: 'alert_name' | 'alert_text' | 'feature_name',
  ) =>
    (isFrench && row[`${field}_fr`]) ||
    row[`${field}_en`] ||
    row[`${field}_fr`];
  const areaDesc = getLocalizedText('feature_name');
  if (row.status_en === 'ended') {
    // Omitting the row ends the alert. A cancellation of `id` would also end a newer warning for the zone.
    return createBatch({ clearAreaNames: [areaDesc] });
  }
  const headline =
    upperFirst(getLocalizedText('alert_name')) || t('alerts.missingHeadline');
  const onset = row.validity_datetime ?? row.publication_datetime;
  return createBatch({
    alerts: [
      {
        id,
        provider: context.provider.code,
        headline,
        description: getLocalizedText('alert_text'),
        instruction: null,
        severity:
          parseColorSeverity(row.risk_colour_en) ??
          (row.alert_type === 'statement' ? 'minor' : 'unknown'),
        areaDesc,
        onset,
        expires:
          row.event_end_datetime ??
          row.expiration_datetime ??
          onset + DEFAULT_LIFETIME_MS,
        sourceUrl: isFrench ? 'https://meteo.gc.ca/' : 'https://weather.gc.ca/',
        fetchedAt: context.now,
        hasEndTime: row.event_end_datetime !== null,
        title: headline,
        senderName: null,
        sentAt: row.publication_datetime,
        guideId: findGuideId(row.alert_name_en),
        areas: [{ name: areaDesc, polygons: geometry }],
        messageId: id,
        replacedMessageIds: [],
        hazardType: row.alert_code,
        hazardKeys: [id],
      },
    ],
  });
}

export async function parseEcccPage(
  body: Uint8Array,
  context: ParseContext,
): Promise<EcccPage> {
  const { features, numberMatched, links } = await decodeJson(
    body,
    featureCollectionSchema,
    context,
  );
  return {
    batch: await parseItems(features, context, parseFeature),
    featureCount: features.length,
    matchedCount: numberMatched ?? features.length,
    nextLink: links.find(link => link.rel === 'next')?.href,
  };
}
