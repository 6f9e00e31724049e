import { createViteOptions } from './createViteOptions';

async function startDevServer(): Promise<void> {
  const { createServer } = await import('vite');
  const server = await createServer(createViteOptions());
  await server.listen(process.env.PORT ? Number(process.env.PORT) : undefined);
  server.printUrls();
}

startDevServer();
