import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod';
import { buildConfigSchema } from '../../src/models/buildConfig';

const CONFIG_PATH = 'holdfast.config.yaml';

const configText = existsSync(CONFIG_PATH)
  ? readFileSync(CONFIG_PATH, 'utf8')
  : '';
const result = buildConfigSchema.safeParse(parse(configText) ?? {});
if (!result.success) {
  console.error(`${CONFIG_PATH} is invalid:\n${z.prettifyError(result.error)}`);
  process.exit(1);
}
mkdirSync('dist', { recursive: true });
writeFileSync('dist/config.json', JSON.stringify(result.data));
