import { toMatchKey } from './rules.js';

const LABEL_PREFIX = 'estatecrew:device:';

/** The text of a device's QR label. It holds the id, so the label outlives a change of code. */
export const getLabelText = device => `${LABEL_PREFIX}${device.id}`;

/** The filter that finds the device of a scanned label or a typed code. */
export const buildLabelFilter = text =>
  text.startsWith(LABEL_PREFIX)
    ? { id: text.slice(LABEL_PREFIX.length) }
    : { codeKey: toMatchKey(text) };
