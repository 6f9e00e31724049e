import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import packageJson from '../../package.json';

const CLI_PATH = resolve('node_modules/react-native/cli.js');

interface CliConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

function listNativeDependencies(): string[] {
  return Object.keys(packageJson.dependencies)
    .filter(name => name !== 'react-native')
    .filter(name =>
      readdirSync(`node_modules/${name}`).some(
        entry => entry === 'android' || entry.endsWith('.podspec'),
      ),
    );
}

/** Every native dependency must be linked on both platforms; Firebase only when configured. */
export function checkAutolinking(
  projectRoot: string,
  hasFirebaseConfig: boolean,
): void {
  const { dependencies }: CliConfig = JSON.parse(
    execFileSync(process.execPath, [CLI_PATH, 'config'], {
      cwd: projectRoot,
      encoding: 'utf8',
    }),
  );
  const names = listNativeDependencies();
  const expectedNames = names.filter(
    name => hasFirebaseConfig || !name.startsWith('@react-native-firebase/'),
  );
  for (const platform of ['android', 'ios']) {
    for (const name of names) {
      const isLinked = Boolean(dependencies[name]?.platforms[platform]);
      if (isLinked !== expectedNames.includes(name)) {
        throw new Error(
          `${name} on ${platform}: isLinked is ${isLinked} when hasFirebaseConfig is ${hasFirebaseConfig}`,
        );
      }
    }
  }
  console.log(
    `autolinking: ${expectedNames.length} libraries ${hasFirebaseConfig ? 'with' : 'without'} Firebase`,
  );
}
