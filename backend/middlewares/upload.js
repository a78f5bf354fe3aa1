import { DomainError } from '@estatecrew/domain/core/errors.js';
import multer from 'multer';

/** Reads the multipart field `file`, of at most `maxBytes`, into `request.file.buffer`. */
export function receiveFile(maxBytes) {
  const parseMultipart = multer({
    limits: { fileSize: maxBytes, files: 1, fields: 20, fieldSize: 64 * 1024 },
  }).single('file');
  return (request, response, next) =>
    parseMultipart(request, response, error => {
      if (error?.code === 'LIMIT_FILE_SIZE') {
        next(new DomainError('too_large', `file exceeds ${maxBytes} bytes`));
      } else if (error || !request.file) {
        next(
          new DomainError(
            'malformed_request',
            `multipart field file: ${error?.message ?? 'required'}`,
          ),
        );
      } else {
        next();
      }
    });
}
