const fs = require('node:fs');
const path = require('node:path');
const babelTransformer = require('babel-jest').createTransformer();

// Babel's output does not depend on the Jest project, whose settings `configString` holds.
const getCacheKey = (source, filePath, options) =>
  babelTransformer.getCacheKey(source, filePath, {
    ...options,
    configString: '',
  });

/** babel-jest with a cache that both platforms share. Jest's own cache is per project. */
module.exports = {
  canInstrument: true,
  getCacheKey,
  process(source, filePath, options) {
    const directory = path.join(options.config.cacheDirectory, 'babel');
    const key = getCacheKey(source, filePath, options);
    const cachePath = path.join(directory, key);
    if (fs.existsSync(cachePath)) {
      return JSON.parse(fs.readFileSync(cachePath, 'utf8'));
    }
    const result = babelTransformer.process(source, filePath, options);
    const temporaryPath = `${cachePath}.${process.pid}`;
    fs.mkdirSync(directory, { recursive: true });
    fs.writeFileSync(temporaryPath, JSON.stringify(result));
    fs.renameSync(temporaryPath, cachePath);
    return result;
  },
};
