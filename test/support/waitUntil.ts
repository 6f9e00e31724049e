import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 30_000;

/** Polls in real time and resolves to the first truthy result of `condition`. */
export async function waitUntil(condition) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await condition();
    if (result) {
      return result;
    }
    await setTimeout(5);
  }
  throw new Error(
    `Condition was not met within ${TIMEOUT_MS} ms: ${condition}`,
  );
}
