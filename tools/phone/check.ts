import {
  cpSync,
  mkdtempSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { checkServices } from '../hermes/checkServices';
import { checkAutolinking } from './checkAutolinking';
import { checkBundles } from './checkBundles';
import { checkCodegen } from './checkCodegen';
import { checkProjectFiles } from './checkProjectFiles';
import { findUnpatchedFiles } from './findUnpatchedFiles';

const LINKING_INPUT_PATHS = [
  'package.json',
  'react-native.config.js',
  'android/build.gradle',
  'android/app/build.gradle',
  'android/app/src',
  'ios/Podfile',
  'ios/Holdfast.xcodeproj',
  'src/native/specs',
];

/** Uses a copy of the project, so that it can try both with and without Firebase's files. */
function checkLinking(): void {
  const copyRoot = mkdtempSync(join(tmpdir(), 'holdfast-linking-'));
  try {
    LINKING_INPUT_PATHS.forEach(path =>
      cpSync(path, join(copyRoot, path), { recursive: true }),
    );
    symlinkSync(resolve('node_modules'), join(copyRoot, 'node_modules'));
    checkAutolinking(copyRoot, false);
    writeFileSync(join(copyRoot, 'android/app/google-services.json'), '');
    writeFileSync(join(copyRoot, 'ios/GoogleService-Info.plist'), '');
    checkAutolinking(copyRoot, true);
    checkCodegen(copyRoot);
  } finally {
    rmSync(copyRoot, { recursive: true });
  }
}

console.log(
  `patches: all apply; ${findUnpatchedFiles('.').length} files are not patched yet`,
);
checkProjectFiles();
checkLinking();
checkBundles();
checkServices();
