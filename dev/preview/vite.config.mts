import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

// The navigation libraries ship browser variants of some of their files.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  define: { global: 'globalThis', __DEV__: String(mode === 'development') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: { chunkSizeWarningLimit: Infinity },
}));
