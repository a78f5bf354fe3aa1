import path from 'node:path';

const resolvePath = relativePath =>
  path.join(import.meta.dirname, '../../..', relativePath);

/** The production entry, where the production server reads it, and the dev entry with its panel and simulated sensors. */
export const BUILDS = {
  production: {
    root: resolvePath('web'),
    outputDirectory: resolvePath('build/web'),
  },
  dev: {
    root: resolvePath('dev/web'),
    outputDirectory: resolvePath('build/test-dev'),
  },
};

export default async function buildApp() {
  // Every worker imports this module for BUILDS.
  const { build } = await import('vite');
  for (const { root, outputDirectory } of Object.values(BUILDS)) {
    await build({
      configFile: resolvePath('vite.config.js'),
      root,
      // The same code as in production mode, without the seconds that precompression takes.
      mode: 'test',
      logLevel: 'error',
      build: { outDir: outputDirectory, reportCompressedSize: false },
    });
  }
}
