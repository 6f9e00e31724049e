import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { buildFirmware } from './buildFirmware';

const OUTPUT_PATH = 'dist/stick/holdfast.js';

async function writeFirmware(): Promise<void> {
  const source = await buildFirmware();
  await mkdir(dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, source);
  console.log(`Wrote ${OUTPUT_PATH} (${source.length} bytes)`);
}

writeFirmware();
