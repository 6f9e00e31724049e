import type { InlineConfig, PreviewServer, ViteDevServer } from 'vite';
import { createLocalServices } from './createLocalServices';

function mountLocalServices(server: ViteDevServer | PreviewServer): void {
  server.middlewares.use('/services', createLocalServices());
}

export function createViteOptions(): InlineConfig {
  return {
    configFile: 'dev/vite.config.mts',
    plugins: [
      {
        name: 'local-services',
        configureServer: mountLocalServices,
        configurePreviewServer: mountLocalServices,
      },
    ],
  };
}
