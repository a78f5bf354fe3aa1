import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig, transformWithOxc } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

// Libraries ship their browser variants under the first two extensions.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' };
const resolvePath = relativePath =>
  path.join(import.meta.dirname, relativePath);

const jsxInJavaScript = {
  name: 'jsx-in-javascript',
  enforce: 'pre',
  transform: (code, id) =>
    id.endsWith('.js') && !id.includes('/node_modules/')
      ? transformWithOxc(code, id, { lang: 'jsx' })
      : null,
};

// Every request costs the page time, so screens share chunks, listed in the order in which
// they load. A chunk also takes those of its dependencies that no earlier one has.
const chunkGroups = [
  { name: 'start', tags: ['$initial'] },
  // Home requests its cards and the areas' effects at once.
  {
    name: 'home',
    test: /(ActiveRun|Supervision|NotificationOffer)Card|OrderSheetHost|PatrolTracking|NotificationEffect/,
  },
  { name: 'orders', test: /screens[\\/](Home|Orders|Supervision)/ },
  { name: 'patrol', test: /screens[\\/]Patrol/ },
  { name: 'checks', test: /screens[\\/](Devices|Checks)/ },
  { name: 'fees', test: /screens[\\/](Units|Bills|Collection|Payments)/ },
  { name: 'screens', test: /src[\\/]screens[\\/]/ },
];

// The worker precaches the build and nothing else. web/serviceWorker.js registers and updates it.
const serviceWorkerOptions = {
  injectRegister: false,
  manifest: false,
  workbox: {
    globPatterns: ['**/*'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
  },
};

export default defineConfig(({ mode }) => ({
  root: resolvePath('web'),
  base: '/app/',
  publicDir: resolvePath('web/public'),
  cacheDir: resolvePath('node_modules/.vite'),
  plugins: [jsxInJavaScript, react(), VitePWA(serviceWorkerOptions)],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    outDir: resolvePath('build/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: {
      moduleTypes,
      output: { codeSplitting: { groups: chunkGroups } },
    },
  },
}));
