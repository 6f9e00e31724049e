import { z } from 'zod';
import { SEVERITIES, type Severity } from '../../../models/alert';
import type { ParseContext } from './alertBatch';
import { parseTime } from './parseTime';

const COLOR_SEVERITIES = new Map<string, Severity>([
  ['red', 'extreme'],
  ['orange', 'severe'],
  ['yellow', 'moderate'],
  ['green', 'minor'],
]);

/** The lifetime of a message without an end time, from the later of its issue and onset times. */
export const DEFAULT_LIFETIME_MS = 72 * 3_600_000;

/** Missing text becomes an empty string. */
export const textSchema = z
  .string()
  .nullish()
  .transform(text => (text ?? '').replace(/\r\n?|<br\s*\/?>/gi, '\n').trim());

export const identifierSchema = z.string().trim().min(1);

/** ISO 8601 or RFC 822, to epoch milliseconds. A missing or invalid time becomes null. */
export const optionalTimeSchema = textSchema.transform(parseTime);

export const timeSchema = optionalTimeSchema.pipe(z.number());

/** An enumerated value, in lowercase. */
export const keywordSchema = textSchema.transform(text => text.toLowerCase());

/** A missing list becomes an empty one. */
export function defineListSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z
    .array(itemSchema)
    .nullish()
    .transform(items => items ?? []);
}

export function parseSeverity(keyword: string): Severity {
  return SEVERITIES.find(severity => severity === keyword) ?? 'unknown';
}

export function parseColorSeverity(color: string): Severity | undefined {
  return COLOR_SEVERITIES.get(color.trim().toLowerCase());
}

/** Extracts the identifiers from CAP's space-separated `sender,identifier,sent` triples. */
export function parseReferences(references: string): string[] {
  return references.split(/\s+/).flatMap(triple => triple.split(',')[1] || []);
}

/** Returns `link` if it is an HTTP or HTTPS URL, and otherwise the provider's site. */
export function resolveSourceUrl(
  link: string,
  { provider }: ParseContext,
): string {
  return /^https?:\/\/[^\s/]\S*$/i.test(link)
    ? link
    : `https://${provider.host}/`;
}

export function getPrimaryLanguage(languageTag: string): string {
  return languageTag.toLowerCase().replace(/[-_].*/, '');
}

/** Prefers the user's languages in order, then English, then the first available language. */
export function selectLanguage(
  availableLanguages: string[],
  { languageTags }: ParseContext,
): string | undefined {
  return (
    [...languageTags.map(getPrimaryLanguage), 'en'].find(language =>
      availableLanguages.includes(language),
    ) ?? availableLanguages[0]
  );
}
