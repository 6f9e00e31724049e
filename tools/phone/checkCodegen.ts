import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

const CODEGEN_PATH = resolve(
  'node_modules/react-native/scripts/generate-codegen-artifacts.js',
);
const IMPLEMENTATIONS = [
  {
    platform: 'android',
    // Unlike the Gradle task, this script ignores codegenConfig.android.javaPackageName.
    specPath:
      'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativeBlePeripheralSpec.java',
    specPattern: /(?<=public abstract void )\w+/g,
    sourcePath:
      'android/app/src/main/java/app/holdfast/bleperipheral/BlePeripheralModule.kt',
    sourcePattern: /(?<=override fun )\w+/g,
  },
  {
    platform: 'ios',
    specPath: 'build/generated/ios/ReactCodegen/HoldfastSpecs/HoldfastSpecs.h',
    specPattern: /- \(void\)(?!emitOn|setEventEmitterCallback)[^;]+/g,
    sourcePath: 'ios/Holdfast/RCTBlePeripheral.mm',
    sourcePattern: /- \(void\)[^{]+(?= \{)/g,
  },
];

function listMethods(path: string, pattern: RegExp): string[] {
  const methods = readFileSync(path, 'utf8')
    .replace(/\s+/g, ' ')
    .match(pattern);
  if (!methods) {
    throw new Error(`${path} has no method that matches ${pattern}`);
  }
  return methods;
}

/** Runs codegen for the app and its libraries, and compares our module with the generated spec. */
export function checkCodegen(projectRoot: string): void {
  for (const {
    platform,
    specPath,
    specPattern,
    sourcePath,
    sourcePattern,
  } of IMPLEMENTATIONS) {
    execFileSync(
      process.execPath,
      [
        CODEGEN_PATH,
        `--path=${projectRoot}`,
        `--outputPath=${projectRoot}`,
        // Otherwise React Native's own artifacts are written to node_modules.
        '--forceOutputPath',
        `--targetPlatform=${platform}`,
      ],
      { cwd: projectRoot },
    );
    const implementedMethods = listMethods(sourcePath, sourcePattern);
    const missingMethods = listMethods(
      join(projectRoot, specPath),
      specPattern,
    ).filter(method => !implementedMethods.includes(method));
    if (missingMethods.length > 0) {
      throw new Error(
        `${sourcePath} does not implement: ${missingMethods.join(', ')}`,
      );
    }
    console.log(`codegen: ${platform} implements every generated method`);
  }
}
