import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';

const BINARY_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_PATH = `node_modules/hermes-engine-cli/${BINARY_DIRECTORY}/hermes`;
const OUTPUT_DIRECTORY = '.cache/hermes';

function compileEntry(entryPath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    inject: ['tools/hermes/polyfills.ts'],
    write: false,
    format: 'iife',
    globalName: 'entry',
    target: 'es2019',
    conditions: ['react-native'],
  });
  const result = transformSync(outputFiles[0]?.text ?? '', {
    filename: 'bundle.js',
    babelrc: false,
    configFile: false,
    compact: true,
    presets: [
      [
        'module:@react-native/babel-preset',
        { enableBabelRuntime: false, unstable_transformProfile: 'default' },
      ],
    ],
  });
  return result?.code ?? '';
}

/**
 * Calls the default export of `entryPath` with `input` in a bare Hermes VM.
 * Both `input` and the awaited result must be JSON-serializable.
 */
export function runInHermes<Result>(
  entryPath: string,
  input: unknown = null,
): Result {
  const scriptPath = `${OUTPUT_DIRECTORY}/${basename(entryPath, '.ts')}.js`;
  const invocation = `Promise.resolve(JSON.parse(${JSON.stringify(JSON.stringify(input))}))
    .then(entry.default)
    .then(value => ({ value }), error => ({ error: String(error.stack || error) }))
    .then(outcome => print(JSON.stringify(outcome)));`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(scriptPath, `${compileEntry(entryPath)}\n${invocation}`);
  const output = execFileSync(
    HERMES_PATH,
    ['-O', '-w', '-Xmicrotask-queue', scriptPath],
    {
      encoding: 'utf8',
    },
  );
  const lines = output.trimEnd().split('\n');
  const { value, error } = JSON.parse(lines.pop() ?? '');
  lines.forEach(line => console.log(line));
  if (error) {
    throw new Error(`${entryPath} failed in Hermes: ${error}`);
  }
  return value;
}
