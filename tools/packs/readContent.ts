import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { z } from 'zod';
import { packManifestSchema } from '../../src/models/pack';
import { ContentError } from './ContentError';
import { parseGuide, type GuideFile } from './parseGuide';
import { parseYaml } from './parseYaml';

export interface PackSource {
  id: string;
  manifest: z.infer<typeof packManifestSchema>;
  guideFiles: GuideFile[];
}

// TextDecoder drops a byte-order mark, which readFileSync's own decoding keeps.
function readText(path: string): string {
  return new TextDecoder().decode(readFileSync(path));
}

function readPack(directory: string, id: string): PackSource {
  const manifestPosition = { path: join(directory, 'pack.yaml'), line: 1 };
  if (!existsSync(manifestPosition.path)) {
    throw new ContentError(manifestPosition, 'file is missing');
  }
  return {
    id,
    manifest: parseYaml(
      readText(manifestPosition.path),
      packManifestSchema.strict(),
      manifestPosition,
    ),
    guideFiles: readdirSync(directory)
      .filter(name => name.endsWith('.md'))
      .sort()
      .map(name => join(directory, name))
      .map(path => parseGuide(path, readText(path), id)),
  };
}

export function readContent(contentDirectory: string): PackSource[] {
  return readdirSync(contentDirectory, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name)
    .sort()
    .map(id => readPack(join(contentDirectory, id), id));
}
