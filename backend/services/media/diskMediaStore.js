import fs from 'node:fs/promises';
import path from 'node:path';
import { DomainError } from '@estatecrew/domain/core/errors.js';

function throwUnavailable(cause) {
  throw new DomainError(
    'media_unavailable',
    `the media directory failed a ${cause.syscall} call (${cause.code})`,
    { cause },
  );
}

export function createDiskMediaStore(mediaDirectory) {
  const getPath = name => path.join(mediaDirectory, name);
  return {
    /** Resolves once `bytes` are on disk. After a failure, the caller deletes the partial file. */
    writeFile: (name, bytes) =>
      fs
        .mkdir(path.dirname(getPath(name)), { recursive: true })
        .then(() => fs.writeFile(getPath(name), bytes, { flush: true }))
        .catch(throwUnavailable),
    readFile: name => fs.readFile(getPath(name)).catch(throwUnavailable),
    /** Lists the entries of the directory `name`, or none if it is no directory. */
    listNames: name =>
      fs
        .readdir(getPath(name))
        .catch(error =>
          ['ENOENT', 'ENOTDIR'].includes(error.code)
            ? []
            : throwUnavailable(error),
        ),
    getModifiedAt: name =>
      fs
        .stat(getPath(name))
        .then(({ mtime }) => mtime.toISOString(), throwUnavailable),
    deleteFile: name =>
      fs.rm(getPath(name), { force: true }).catch(throwUnavailable),
  };
}
