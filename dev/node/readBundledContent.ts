import { readFileSync } from 'node:fs';
import type { BundledContent } from '../../src/device/bundledContent';

/** Requires a prior `npm run packs`. */
export function readBundledContent(): BundledContent {
  return JSON.parse(readFileSync('dist/bundledContent.json', 'utf8'));
}
