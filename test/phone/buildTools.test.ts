import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { computeBuildNumber } from '../../tools/phone/computeBuildNumber';
import { findUnpatchedFiles } from '../../tools/phone/findUnpatchedFiles';
import { addCleanup } from '../support/cleanups';

const TARGET_PATH = 'node_modules/@scope/library/source.txt';
const ORIGINAL_SOURCE = 'first\nlast\n';
const PATCH = `diff --git a/${TARGET_PATH} b/${TARGET_PATH}
--- a/${TARGET_PATH}
+++ b/${TARGET_PATH}
@@ -1,2 +1,3 @@
 first
+added
 last
`;

function createProject({ source = ORIGINAL_SOURCE, version = '1.0.0' } = {}) {
  const projectRoot = mkdtempSync(join(tmpdir(), 'holdfast-test-'));
  addCleanup(() => rmSync(projectRoot, { recursive: true }));
  Object.entries({
    'package.json': '{}',
    'patches/@scope+library+1.0.0.patch': PATCH,
    'node_modules/@scope/library/package.json': JSON.stringify({ version }),
    [TARGET_PATH]: source,
  }).forEach(([path, content]) => {
    mkdirSync(dirname(join(projectRoot, path)), { recursive: true });
    writeFileSync(join(projectRoot, path), content);
  });
  return projectRoot;
}

describe('findUnpatchedFiles', () => {
  test('lists an unpatched file', () => {
    expect(findUnpatchedFiles(createProject())).toEqual([TARGET_PATH]);
  });

  test('does not list a patched file', () => {
    const projectRoot = createProject({ source: 'first\nadded\nlast\n' });
    expect(findUnpatchedFiles(projectRoot)).toEqual([]);
  });

  test('does not change node_modules', () => {
    const projectRoot = createProject();
    findUnpatchedFiles(projectRoot);
    expect(readFileSync(join(projectRoot, TARGET_PATH), 'utf8')).toBe(
      ORIGINAL_SOURCE,
    );
  });

  test('throws when a patch does not apply', () => {
    const projectRoot = createProject({ source: 'rewritten\n' });
    expect(() => findUnpatchedFiles(projectRoot)).toThrow('Failed to apply');
  });

  test('throws when the package has another version', () => {
    const projectRoot = createProject({ version: '2.0.0' });
    expect(() => findUnpatchedFiles(projectRoot)).toThrow('version mismatch');
  });
});

describe('computeBuildNumber', () => {
  test('gives each part three digits', () => {
    expect(computeBuildNumber('1.20.3')).toBe(1_020_003);
  });

  test.each(['1.0', '1.0.1000', '1.0.0-beta.1'])('rejects %s', version => {
    expect(() => computeBuildNumber(version)).toThrow('three integers');
  });
});
