import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { createBabelPlugin } from './plugins/createBabelPlugin.mts';

const DEFAULT_PORT = 5173;
const port = Number(process.env.PORT ?? DEFAULT_PORT);
const serverOptions = { port, strictPort: process.env.PORT !== undefined };

// One directory per port, so that concurrent servers and test runs share no files.
const cacheDirectory = fileURLToPath(
  new URL(`../node_modules/.cache/bide/${port}`, import.meta.url),
);

// Libraries publish their browser implementations as `.web.js`.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: import.meta.dirname,
    cacheDir: `${cacheDirectory}/vite`,
    plugins: [createBabelPlugin(), react()],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [createBabelPlugin()],
        resolve: { extensions },
        transform: { define },
      },
    },
    server: serverOptions,
    preview: serverOptions,
    build: {
      outDir: `${cacheDirectory}/build`,
      emptyOutDir: true,
      // Older targets rewrite light-dark() into CSS that ignores the chosen theme.
      cssTarget: 'chrome123',
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
    },
  };
});
