import { existsSync, mkdtempSync } from 'node:fs';
import {
  copyFile,
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const SANDBOX_DIRECTORY = mkdtempSync(
  path.join(tmpdir(), 'estatecrew-app-'),
);

/** The native half of react-native-fs, on a temporary directory. */
export const ReactNativeFs = {
  getConstants: () => ({
    DocumentDirectoryPath: `${SANDBOX_DIRECTORY}/documents`,
    CachesDirectoryPath: `${SANDBOX_DIRECTORY}/caches`,
  }),
  exists: async filePath => existsSync(filePath),
  mkdir: jest.fn(directory => mkdir(directory, { recursive: true })),
  moveFile: jest.fn((from, to) => rename(from, to)),
  copyFile: (from, to) => copyFile(from, to),
  unlink: filePath => rm(filePath, { recursive: true }),
  readDir: async directory =>
    (await readdir(directory)).map(name => ({ name })),
  readFile: filePath => readFile(filePath, 'base64'),
  downloadFile: jest.fn(async ({ jobId, fromUrl, toFile, headers }) => {
    const response = await fetch(fromUrl, { headers });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) {
      await writeFile(toFile, bytes);
    }
    return { jobId, statusCode: response.status };
  }),
};
