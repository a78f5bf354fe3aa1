import pino from 'pino';

// Driver and SMTP errors quote values in their message and properties, so only the frames are kept.
const serializeError = ({ name, code, stack }) => ({
  name,
  code,
  frames: stack?.split('\n').filter(line => /^\s+at /.test(line)),
});

export const createLogger = () =>
  pino({ serializers: { err: serializeError } });
