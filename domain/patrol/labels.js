import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const LABEL_PREFIX = 'estatecrew:checkpoint:';

export const hashLabelToken = token => bytesToHex(sha256(utf8ToBytes(token)));

export const getLabelText = token => LABEL_PREFIX + token;

/** The token in a scanned `text`, or null if that is not a checkpoint label. */
export const parseLabelText = text =>
  text.startsWith(LABEL_PREFIX) ? text.slice(LABEL_PREFIX.length) : null;

export const removeLabelTokens = checkpoints =>
  checkpoints.map(({ qrToken, ...checkpoint }) => checkpoint);
