import { spawnSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { parseCatalog } from '../../src/services/packs/catalog';
import { buildPacks } from '../../tools/packs/buildPacks';
import { readContent } from '../../tools/packs/readContent';
import { addCleanup } from '../support/cleanups';
import { SAMPLE_GUIDE } from '../support/samplePacks';

const MANIFEST =
  'title: Knots\ntopic: knots\nauthority: Knot Society\nversion: 1.0.0\ndescription: Knots.\n';

function createContentDirectory(files = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'holdfast-content-'));
  addCleanup(() => rmSync(directory, { recursive: true }));
  const allFiles = {
    'knots/pack.yaml': MANIFEST,
    'knots/bowline.md': SAMPLE_GUIDE,
    ...files,
  };
  for (const [name, text] of Object.entries(allFiles)) {
    mkdirSync(dirname(join(directory, name)), { recursive: true });
    writeFileSync(join(directory, name), text);
  }
  return directory;
}

const buildFiles = files =>
  buildPacks(readContent(createContentDirectory(files)));

function runCommand(...parameters) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'tools/packs/main.ts', ...parameters],
    { encoding: 'utf8' },
  );
}

test('CRLF and a byte-order mark give identical output', () => {
  const convertToWindowsText = text => `\ufeff${text.replaceAll('\n', '\r\n')}`;

  expect(
    buildFiles({
      'knots/pack.yaml': convertToWindowsText(MANIFEST),
      'knots/bowline.md': convertToWindowsText(SAMPLE_GUIDE),
    }),
  ).toEqual(buildFiles({}));
});

test('first aid is first in the catalog', () => {
  const { catalogJson } = buildFiles({
    'medical/pack.yaml': MANIFEST.replace('topic: knots', 'topic: first-aid'),
    'medical/sling.md': SAMPLE_GUIDE,
  });

  expect(parseCatalog(catalogJson).map(pack => pack.id)).toEqual([
    'medical',
    'knots',
  ]);
});

test('guides sort life-threatening first, then by title', () => {
  const { catalogJson } = buildFiles({
    'knots/hitch.md': SAMPLE_GUIDE.replace('Tying a knot', 'A hitch'),
    'knots/rescue.md': SAMPLE_GUIDE.replace(
      'Tying a knot',
      'Water rescue\nlifeThreatening: true',
    ),
  });

  expect(parseCatalog(catalogJson)[0].guides.map(guide => guide.id)).toEqual([
    'rescue',
    'hitch',
    'bowline',
  ]);
});

test('the command builds an external pack without deleting existing output', () => {
  const directory = createContentDirectory({
    'knots/bowline.md': `${SAMPLE_GUIDE}\nSee [CPR](guide:cpr-adult).`,
  });

  expect(runCommand(directory, directory).status).toBe(0);
  expect(readdirSync(directory)).toEqual([
    'catalog.json',
    'knots',
    expect.stringMatching(/^knots-1\.0\.0-\w{8}\.json$/),
  ]);
});

test('the command fails with the file and line of an error', () => {
  const directory = createContentDirectory({
    'knots/bowline.md': `${SAMPLE_GUIDE}\nSee [this](guide:reef).`,
  });

  expect(runCommand(directory, directory)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('bowline.md:14: broken link'),
  });
});
