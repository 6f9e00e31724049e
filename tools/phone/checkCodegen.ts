import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

const CODEGEN_PATH = resolve(
  'node_modules/react-native/scripts/generate-codegen-artifacts.js',
);
// Unlike the Gradle task, the script ignores codegenConfig.android.javaPackageName.
const JAVA_SPEC_DIRECTORY =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/holdfast';
const IMPLEMENTATIONS = [
  {
    platform: 'android',
    specPaths: [
      `${JAVA_SPEC_DIRECTORY}/NativeBlePeripheralSpec.java`,
      `${JAVA_SPEC_DIRECTORY}/NativeDeviceClockSpec.java`,
    ],
    specPattern: /(?<=public abstract \w+ )\w+(?=\()/g,
    sourcePaths: [
      `${KOTLIN_DIRECTORY}/bleperipheral/BlePeripheralModule.kt`,
      `${KOTLIN_DIRECTORY}/DeviceClockModule.kt`,
    ],
    sourcePattern: /(?<=override fun )\w+/g,
  },
  {
    platform: 'ios',
    specPaths: [
      'build/generated/ios/ReactCodegen/HoldfastSpecs/HoldfastSpecs.h',
    ],
    specPattern: /- \([\w *]+\)(?!emitOn|setEventEmitterCallback)[^;]+/g,
    sourcePaths: [
      'ios/Holdfast/RCTBlePeripheral.mm',
      'ios/Holdfast/RCTDeviceClock.mm',
    ],
    sourcePattern: /- \([\w *]+\)[^{]+(?= \{)/g,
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

/** Runs codegen for the app and its libraries, and compares our modules with the generated specs. */
export function checkCodegen(projectRoot: string): void {
  for (const {
    platform,
    specPaths,
    specPattern,
    sourcePaths,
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
    const implementedMethods = sourcePaths.flatMap(path =>
      listMethods(path, sourcePattern),
    );
    const missingMethods = specPaths
      .flatMap(path => listMethods(join(projectRoot, path), specPattern))
      .filter(method => !implementedMethods.includes(method));
    if (missingMethods.length > 0) {
      throw new Error(
        `The ${platform} modules do not implement: ${missingMethods.join(', ')}`,
      );
    }
    console.log(`codegen: ${platform} implements every generated method`);
  }
}
