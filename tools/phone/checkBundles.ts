import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const OUTPUT_DIRECTORY = 'dist/bundles';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

function findDevelopmentModules(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const paths = sources.map(source => relative('.', source));
  if (!paths.includes('App.tsx')) {
    throw new Error(
      `${sourceMapPath} does not list App.tsx, so its paths cannot be checked`,
    );
  }
  return paths.filter(path => /^(dev|test|tools)\//.test(path));
}

function checkBundle(platform: string): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bundleArguments = [
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ];
  execFileSync('npx', ['react-native', 'bundle', ...bundleArguments]);
  const developmentModules = findDevelopmentModules(`${bundlePath}.map`);
  if (developmentModules.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentModules.join(', ')}`,
    );
  }
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${statSync(`${bundlePath}.hbc`).size} bytes of Hermes bytecode, no development code`,
  );
}

export function checkBundles(): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  ['android', 'ios'].forEach(checkBundle);
}
