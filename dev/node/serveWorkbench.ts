import { createViteOptions } from '../server/createViteOptions';

/** Makes a production build of the workbench and serves it on a free loopback port. */
export async function serveWorkbench() {
  const { build, preview } = await import('vite');
  const options = { ...createViteOptions(), logLevel: 'error' as const };
  await build(options);
  const server = await preview({ ...options, preview: { port: 0 } });
  return {
    url: server.resolvedUrls?.local[0] ?? '',
    close: () => server.close(),
  };
}
