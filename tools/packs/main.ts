import { mkdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { BundledContent } from '../../src/device/bundledContent';
import { buildCards } from './buildCards';
import { buildPacks } from './buildPacks';
import { buildWordList } from './buildWordList';
import { checkContent } from './checkContent';
import { readContent, type PackSource } from './readContent';

const USAGE = 'Usage: npm run packs -- [content-directory] [output-directory]';
const APP_CONTENT_DIRECTORY = 'content';
const DEFAULT_OUTPUT_DIRECTORY = 'dist/packs';

/** Deletes nothing: a phone may still be downloading an older pack file. */
function writeFiles(directory: string, files: Record<string, string>): void {
  mkdirSync(directory, { recursive: true });
  for (const [name, text] of Object.entries(files)) {
    writeFileSync(join(directory, name), text);
  }
}

/** The app's packs that `sources` does not replace. On a phone they share one id namespace. */
function readRemainingAppPacks(sources: PackSource[]): PackSource[] {
  return readContent(APP_CONTENT_DIRECTORY).filter(
    appPack => !sources.some(({ id }) => id === appPack.id),
  );
}

function buildContent(
  contentDirectory = APP_CONTENT_DIRECTORY,
  outputDirectory = DEFAULT_OUTPUT_DIRECTORY,
): void {
  const isAppContent =
    resolve(contentDirectory) === resolve(APP_CONTENT_DIRECTORY);
  const sources = readContent(contentDirectory);
  const guideFiles = sources.flatMap(source => source.guideFiles);
  const appPacks = isAppContent ? [] : readRemainingAppPacks(sources);
  const errors = checkContent([
    ...appPacks.flatMap(source => source.guideFiles),
    ...guideFiles,
  ]);
  if (errors.length > 0) {
    throw new Error(errors.map(error => error.message).join('\n'));
  }

  const { catalogJson, packFiles } = buildPacks(sources);
  if (isAppContent) {
    const bundledContent: BundledContent = {
      catalogJson,
      packFiles,
      cards: buildCards(guideFiles),
      englishWords: buildWordList(),
    };
    writeFiles('dist', {
      'bundledContent.json': JSON.stringify(bundledContent),
    });
  }
  writeFiles(outputDirectory, { ...packFiles, 'catalog.json': catalogJson });
  console.error(
    `Wrote ${sources.length} pack(s) with ${guideFiles.length} guide(s) to ${outputDirectory}`,
  );
}

try {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { help: { type: 'boolean', short: 'h' } },
  });
  if (positionals.length > 2) {
    throw new Error(USAGE);
  }
  if (values.help) {
    console.log(USAGE);
  } else {
    buildContent(positionals[0], positionals[1]);
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
