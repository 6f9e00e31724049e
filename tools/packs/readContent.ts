import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { z } from 'zod';
import { packManifestSchema } from '../../src/models/pack';
import { slugSchema } from '../../src/models/schemas';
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
  if (!slugSchema.safeParse(id).success) {
    throw new ContentError(
      manifestPosition,
      `directory name "${id}" must be up to 64 lowercase letters, digits and hyphens`,
    );
  }
  const guideNames = readdirSync(directory).filter(name =>
    /^[^.].*\.md$/i.test(name),
  );
  if (guideNames.length === 0) {
    throw new ContentError(manifestPosition, 'the pack has no .md guide files');
  }
  return {
    id,
    manifest: parseYaml(
      readText(manifestPosition.path),
      packManifestSchema.strict(),
      manifestPosition,
    ),
    guideFiles: guideNames
      .sort()
      .map(name => join(directory, name))
      .map(path => parseGuide(path, readText(path), id)),
  };
}

export function readContent(contentDirectory: string): PackSource[] {
  const sources = readdirSync(contentDirectory, { withFileTypes: true })
    .filter(entry => entry.isDirectory() && !entry.name.startsWith('.'))
    .map(entry => entry.name)
    .sort()
    .map(id => readPack(join(contentDirectory, id), id));
  if (sources.length === 0) {
    throw new Error(
      `${contentDirectory} has no pack directories; expected <pack-id>/pack.yaml`,
    );
  }
  return sources;
}
