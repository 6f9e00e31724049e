import { build } from 'esbuild';
import { checkDialect } from './checkDialect';

/** Returns the firmware as one script. Rejects if it is outside Espruino's dialect. */
export async function buildFirmware(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: ['stick/main.ts'],
    bundle: true,
    write: false,
    target: 'es2015',
    // The `iife` format would replace Espruino's own `require` with a shim that needs Proxy.
    format: 'cjs',
    banner: { js: '(function () {' },
    footer: { js: '})();' },
    external: ['Storage', 'crypto'],
  });
  const source = outputFiles[0]!.text;
  checkDialect(source);
  return source;
}
