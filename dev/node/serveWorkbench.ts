import type { Express } from 'express';
import { createViteOptions } from '../server/createViteOptions';

export async function buildWorkbench(): Promise<void> {
  const { build } = await import('vite');
  await build({ ...createViteOptions(), logLevel: 'error' });
}

/** Serves the last build on a free loopback port. */
export async function serveBuild(services?: Express) {
  const { preview } = await import('vite');
  const server = await preview({
    ...createViteOptions(services),
    logLevel: 'error',
    preview: { port: 0 },
  });
  return {
    url: server.resolvedUrls?.local[0] ?? '',
    close: () => server.close(),
  };
}

/** Makes a production build of the workbench and serves it. */
export async function serveWorkbench() {
  await buildWorkbench();
  return serveBuild();
}
