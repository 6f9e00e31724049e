import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod';
import { APP_VERSION } from '../../src/models/appVersion';
import { buildConfigSchema } from '../../src/models/buildConfig';
import { computeBuildNumber } from './computeBuildNumber';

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

const buildNumber = computeBuildNumber(APP_VERSION);
writeFileSync(
  'dist/version.json',
  JSON.stringify({ name: APP_VERSION, buildNumber }),
);
writeFileSync(
  'dist/version.xcconfig',
  `MARKETING_VERSION = ${APP_VERSION}\nCURRENT_PROJECT_VERSION = ${buildNumber}\n`,
);
