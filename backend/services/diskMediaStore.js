import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

export function createDiskMediaStore(mediaDirectory) {
  const getPath = name => path.join(mediaDirectory, name);
  return {
    /** Replaces the file atomically, and resolves once its bytes are on disk. */
    async writeFile(name, bytes) {
      const temporaryPath = `${getPath(name)}.${randomUUID()}.tmp`;
      await fs.mkdir(path.dirname(temporaryPath), { recursive: true });
      try {
        await fs.writeFile(temporaryPath, bytes, { flush: true });
        await fs.rename(temporaryPath, getPath(name));
      } finally {
        await fs.rm(temporaryPath, { force: true });
      }
    },
    readFile: name => fs.readFile(getPath(name)),
    deleteFile: name => fs.rm(getPath(name), { force: true }),
  };
}
