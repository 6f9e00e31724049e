import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { BundledContent } from '../../src/device/bundledContent';
import { buildCards } from './buildCards';
import { buildPacks } from './buildPacks';
import { ContentError } from './ContentError';
import { readContent } from './readContent';

const OUTPUT_DIRECTORY = 'dist/packs';

function writeOutput(content: BundledContent): void {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, text] of Object.entries({
    ...content.packFiles,
    'catalog.json': content.catalogJson,
  })) {
    writeFileSync(join(OUTPUT_DIRECTORY, name), text);
  }
  writeFileSync('dist/bundledContent.json', JSON.stringify(content));
}

try {
  const sources = readContent('content');
  const guideFiles = sources.flatMap(source => source.guideFiles);
  writeOutput({ ...buildPacks(sources), cards: buildCards(guideFiles) });
  console.error(
    `Wrote ${sources.length} pack(s) with ${guideFiles.length} guide(s) to ${OUTPUT_DIRECTORY}`,
  );
} catch (error) {
  console.error(error instanceof ContentError ? error.message : error);
  process.exitCode = 1;
}
