import { readFileSync, statSync } from 'node:fs';
import type { Resource } from '../../src/models/resource';
import type { IncrementalTask } from '../../src/services/resources/incrementalTask';
import {
  MAX_RESPONSE_BYTES,
  parseOverpassResponse,
} from '../../src/services/resources/parseOverpassResponse';

export function runToCompletion<Result>(task: IncrementalTask<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Returns what the app would store from a saved Overpass response. Throws for a failed one. */
export function readOverpassFile(path: string): Resource[] {
  const { size, mtime } = statSync(path);
  if (size > MAX_RESPONSE_BYTES) {
    throw new Error(
      `Overpass response has ${size} bytes; the limit is ${MAX_RESPONSE_BYTES}`,
    );
  }
  return runToCompletion(
    parseOverpassResponse(readFileSync(path, 'utf8'), {
      regionId: 'file',
      updatedAt: mtime.getTime(),
    }),
  );
}
