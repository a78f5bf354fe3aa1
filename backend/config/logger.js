import pino from 'pino';

// Lines beyond this are dropped while the reader of standard output is stalled.
const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;
// Lines are written in blocks, since each write wakes a thread of Node's pool.
const MIN_WRITE_BYTES = 8 * 1024;
const FLUSH_INTERVAL_MS = 100;

// Driver and SMTP errors quote values in their message and properties, so only the frames are kept.
const serializeError = ({ name, code, constraint, message, stack, cause }) => ({
  name,
  code,
  constraint,
  frames: stack?.replace(message, '').match(/(?<=^\s+at ).*/gm),
  cause: cause && serializeError(cause),
});

/** Writes JSON lines to standard output without blocking. Requests are logged at `info`. */
export const createLogger = (level = 'warn') =>
  pino(
    { level, serializers: { err: serializeError } },
    pino.destination({
      sync: false,
      minLength: MIN_WRITE_BYTES,
      maxLength: MAX_BUFFERED_BYTES,
      periodicFlush: FLUSH_INTERVAL_MS,
    }),
  );
