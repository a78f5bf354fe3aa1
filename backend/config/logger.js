import pino from 'pino';

// Lines beyond this are dropped while the reader of standard output is stalled.
const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;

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
    pino.destination({ sync: false, maxLength: MAX_BUFFERED_BYTES }),
  );
