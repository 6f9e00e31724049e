import type { InlineConfig, PreviewServer, ViteDevServer } from 'vite';
import { createLocalServices } from './createLocalServices';

export function createViteOptions(
  services = createLocalServices(),
): InlineConfig {
  const mountServices = (server: ViteDevServer | PreviewServer) => {
    server.middlewares.use('/services', services);
  };
  return {
    configFile: 'dev/vite.config.mts',
    plugins: [
      {
        name: 'local-services',
        configureServer: mountServices,
        configurePreviewServer: mountServices,
      },
    ],
  };
}
