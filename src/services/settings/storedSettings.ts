import { settingsSchema, type Settings } from '../../models/settings';
import type { Storage } from '../../storage/openStorage';
import { readDocument, writeDocument } from '../../storage/queries/documents';

const DOCUMENT_KEY = 'settings';
/** `analytics` is stored as this file, because deleting a file succeeds on a full disk. */
const CONSENT_PATH = 'analytics-consent';
const CONSENT_CONTENT = Uint8Array.of(1);

const documentSchema = settingsSchema.omit({ analytics: true });

export async function readSettings({
  database,
  plaintextFiles,
}: Storage): Promise<Partial<Settings>> {
  const [document, consentSize] = await Promise.all([
    readDocument(database.orm, DOCUMENT_KEY, documentSchema),
    plaintextFiles.getFileSize(CONSENT_PATH),
  ]);
  return { ...document, analytics: consentSize === CONSENT_CONTENT.length };
}

/** Saves the parts of `settings` that `changes` affects. */
export async function writeSettings(
  { database, plaintextFiles }: Storage,
  { analytics, ...document }: Settings,
  changes: Partial<Settings>,
): Promise<void> {
  if ('analytics' in changes) {
    await (analytics
      ? plaintextFiles.writeFile(CONSENT_PATH, CONSENT_CONTENT)
      : plaintextFiles.deletePath(CONSENT_PATH));
  }
  if (Object.keys(changes).some(name => name in document)) {
    await writeDocument(database.orm, DOCUMENT_KEY, document);
  }
}
