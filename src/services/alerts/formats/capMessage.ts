import { partition, uniq } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import { t } from '../../../i18n';
import {
  compareSeverities,
  type Alert,
  type Severity,
} from '../../../models/alert';
import { createBatch, type AlertBatch, type ParseContext } from './alertBatch';
import { parseCapArea } from './capArea';
import type { CapInfo, CapMessage } from './capSchema';
import {
  DEFAULT_LIFETIME_MS,
  getPrimaryLanguage,
  parseColorSeverity,
  parseReferences,
  parseSeverity,
  resolveSourceUrl,
  selectLanguage,
} from './fields';
import { findGuideId } from './findGuideId';

const MAX_TITLE_LENGTH = 80;
const ENDED_LOCATION_STATUSES = ['ended', 'cancelled', 'transitioned_out'];

/** Profiles prefix parameter names with a layer, so the match is on the suffix. */
function getParameter(info: CapInfo, lowercaseName: string): string {
  return (
    info.parameter.find(({ valueName }) => valueName.endsWith(lowercaseName))
      ?.value ?? ''
  );
}

/** MeteoAlarm's level has the form "2; yellow; moderate". */
function getAwarenessColor(info: CapInfo): string {
  return getParameter(info, 'awareness_level').split(';')[1]?.trim() ?? '';
}

function getLanguage(info: CapInfo): string {
  return getPrimaryLanguage(info.language || 'en-US');
}

function getSeverity(info: CapInfo): Severity {
  // MeteoAlarm's and GDACS's colors replace the CAP severity; MetService's can only raise it.
  const severity =
    parseColorSeverity(
      getAwarenessColor(info) || getParameter(info, 'alertlevel'),
    ) ?? parseSeverity(info.severity);
  const colorSeverity =
    parseColorSeverity(getParameter(info, 'colourcode')) ?? 'unknown';
  return compareSeverities(colorSeverity, severity) < 0
    ? colorSeverity
    : severity;
}

function isAllClear(info: CapInfo): boolean {
  return (
    info.responseType.includes('allclear') ||
    getAwarenessColor(info) === 'green' ||
    ENDED_LOCATION_STATUSES.includes(
      getParameter(info, 'alert_location_status'),
    )
  );
}

/** Some senders list a message among its own references. */
function listReplacedIds(message: CapMessage): string[] {
  return parseReferences(message.references).filter(
    id => id !== message.identifier,
  );
}

function createAlert(
  message: CapMessage,
  info: CapInfo,
  infoIndex: number,
  context: ParseContext,
): Alert {
  const headline = info.headline || info.event || t('alerts.missingHeadline');
  const onset = info.onset ?? info.effective ?? message.sent;
  const areas =
    info.area.length > 0
      ? info.area.map(area => parseCapArea(area, info))
      : [{ name: '' }];
  const areaNames = uniq(areas.map(area => area.name));
  const hazardType = getParameter(info, 'awareness_type') || info.event;
  const englishEvent =
    message.info.find(other => getLanguage(other) === 'en')?.event ?? '';
  return {
    id:
      infoIndex === 0
        ? message.identifier
        : `${message.identifier}#${infoIndex}`,
    provider: context.provider.code,
    headline,
    description: info.description,
    instruction: info.instruction || null,
    severity: getSeverity(info),
    areaDesc: areaNames.join('; '),
    onset,
    expires:
      info.expires ?? Math.max(onset, message.sent) + DEFAULT_LIFETIME_MS,
    sourceUrl: resolveSourceUrl(info.web, context),
    fetchedAt: context.now,
    hasEndTime: info.expires !== null,
    title: upperFirst(
      headline.length > MAX_TITLE_LENGTH && info.event ? info.event : headline,
    ),
    senderName: info.senderName || null,
    sentAt: message.sent,
    guideId:
      findGuideId(hazardType) ?? findGuideId(`${englishEvent} ${headline}`),
    areas,
    messageId: message.identifier,
    replacedMessageIds:
      message.msgType === 'update' ? listReplacedIds(message) : [],
    hazardType,
    hazardKeys: areaNames.map(name => `${hazardType}|${name}`),
  };
}

/** Returns one alert for each `info` block in the preferred language that carries a warning. */
export function convertCapMessage(
  message: CapMessage,
  context: ParseContext,
): AlertBatch {
  const { status, scope, msgType } = message;
  if (
    status !== 'actual' ||
    scope !== 'public' ||
    !['alert', 'update', 'cancel'].includes(msgType)
  ) {
    return createBatch();
  }
  const language = selectLanguage(message.info.map(getLanguage), context);
  const [clearInfos, warningInfos] = partition(
    message.info.filter(info => getLanguage(info) === language),
    info => msgType === 'cancel' || isAllClear(info),
  );
  return createBatch({
    alerts: warningInfos.map((info, index) =>
      createAlert(message, info, index, context),
    ),
    canceledMessageIds:
      warningInfos.length === 0
        ? [message.identifier, ...listReplacedIds(message)]
        : [],
    clearAreaNames: clearInfos.flatMap(info =>
      info.area.map(area => area.areaDesc),
    ),
  });
}
