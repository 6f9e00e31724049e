import { spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const PATCH_PACKAGE_PATH = resolve('node_modules/patch-package/index.js');
const TARGET_PATH_PATTERN = /(?<=^--- a\/)node_modules\/.+$/gm;
const PACKAGE_PATH_PATTERN = /^(node_modules\/(?:@[^/]+\/)?[^/]+)\/.+$/;

function listPatchTargets(projectRoot: string): string[] {
  const patchDirectory = join(projectRoot, 'patches');
  return readdirSync(patchDirectory).flatMap(
    name =>
      readFileSync(join(patchDirectory, name), 'utf8').match(
        TARGET_PATH_PATTERN,
      ) ?? [],
  );
}

function applyPatches(projectRoot: string): void {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [PATCH_PACKAGE_PATH, '--error-on-fail', '--error-on-warn'],
    { cwd: projectRoot, encoding: 'utf8' },
  );
  if (status !== 0) {
    throw new Error(`patch-package failed:\n${stdout}${stderr}`);
  }
}

/**
 * Runs patch-package on a temporary copy and returns the files that it changed there.
 * Throws when a patch does not apply or was made for another version of its package.
 */
export function findUnpatchedFiles(projectRoot: string): string[] {
  const targetPaths = listPatchTargets(projectRoot);
  const manifestPaths = targetPaths.map(path =>
    path.replace(PACKAGE_PATH_PATTERN, '$1/package.json'),
  );
  const copyRoot = mkdtempSync(join(tmpdir(), 'holdfast-patches-'));
  try {
    ['package.json', 'patches', ...manifestPaths, ...targetPaths].forEach(
      path =>
        cpSync(join(projectRoot, path), join(copyRoot, path), {
          recursive: true,
        }),
    );
    applyPatches(copyRoot);
    return targetPaths.filter(
      path =>
        readFileSync(join(projectRoot, path), 'utf8') !==
        readFileSync(join(copyRoot, path), 'utf8'),
    );
  } finally {
    rmSync(copyRoot, { recursive: true });
  }
}
