import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { resolve } from 'node:path';
import { defineConfig, type Plugin } from 'vite';

// Libraries' own `.web.js` builds resolve; a `.web.tsx` twin in the app cannot.
const extensions = ['.web.js', '.mjs', '.tsx', '.ts', '.js', '.json'];

const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const isAppWorklet =
      !id.includes('node_modules') &&
      /\.tsx?$/.test(id) &&
      /react-native-(reanimated|gesture-handler)|'worklet'/.test(code);
    const isBottomSheet = /@gorhom[\\/]bottom-sheet[\\/].*\.js$/.test(id);
    if (!isAppWorklet && !isBottomSheet) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: {
        plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
      },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
} satisfies Plugin;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../.cache/vite',
  plugins: [react(), workletsPlugin],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    exclude: ['@evolu/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions }, plugins: [workletsPlugin] },
  },
  worker: { format: 'es' },
  build: {
    outDir: '../dist/workbench',
    emptyOutDir: true,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(page =>
        resolve(import.meta.dirname, page),
      ),
    },
  },
  server: { host: '127.0.0.1' },
}));
