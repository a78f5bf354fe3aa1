import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import react from '@vitejs/plugin-react';
import moment from 'moment-timezone/moment-timezone-utils.js';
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

// The library's clock changes reach from 1835 to 2499. Outside these years, the nearest offset applies.
const TIME_ZONE_YEARS = [2000, 2100];

const trimTimeZones = {
  name: 'trim-time-zones',
  enforce: 'pre',
  load: {
    filter: { id: /moment-timezone[\\/]data[\\/]packed[\\/]latest\.json$/ },
    async handler(id) {
      const { pack, unpack, filterYears } = moment.tz;
      const data = JSON.parse(await readFile(id));
      const zones = data.zones.map(zone =>
        pack(filterYears(unpack(zone), ...TIME_ZONE_YEARS)),
      );
      return JSON.stringify({ ...data, zones });
    },
  },
};

// Brotli's highest quality takes seconds, so the server cannot apply it to a response.
const precompressEntry = {
  name: 'precompress-entry',
  apply: (_config, { mode }) => mode === 'production',
  async writeBundle({ dir }, bundle) {
    const { fileName } = Object.values(bundle).find(({ isEntry }) => isEntry);
    const file = path.join(dir, fileName);
    await writeFile(
      `${file}.br`,
      await promisify(brotliCompress)(await readFile(file)),
    );
  },
};

// Every request costs the page time, so screens share chunks, listed in the order in which
// they load. A chunk also takes those of its dependencies that no earlier one has.
const chunkGroups = [
  { name: 'start', tags: ['$initial'] },
  { name: 'home', test: /(ActiveRun|NextRun)Card/ },
  // The areas' effects are requested together, once the first screen is drawn.
  {
    name: 'effects',
    test: /SheetHost|OrderNumberBanner|PatrolTracking|NotificationEffect|VisitorPhotoCleanup|SearchDialog/,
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
    globIgnores: ['**/*.br'],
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
  plugins: [
    jsxInJavaScript,
    react(),
    trimTimeZones,
    precompressEntry,
    VitePWA(serviceWorkerOptions),
  ],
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
