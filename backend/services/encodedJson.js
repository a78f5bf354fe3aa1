// Encoded JSON is a string with one character for each UTF-8 byte. Such strings are
// joined and sent by copying, where text would be encoded again for each response.

export const encodeJson = value =>
  Buffer.from(JSON.stringify(value)).toString('latin1');

export const decodeJson = json => JSON.parse(Buffer.from(json, 'latin1'));

/** Lists the parts of the array of the encoded `items`. */
export function listArrayParts(items) {
  const parts = ['['];
  items.forEach((item, index) => parts.push(index === 0 ? '' : ',', item));
  parts.push(']');
  return parts;
}

/**
 * Encodes the object `fields`, which is not empty, with the encoded `parts` under `key`. It returns
 * a Buffer, since a long string would be copied twice more.
 */
export function encodeObject(key, parts, fields) {
  const allParts = [`{"${key}":`, ...parts, `,${encodeJson(fields).slice(1)}`];
  const bytes = Buffer.allocUnsafe(
    allParts.reduce((sum, part) => sum + part.length, 0),
  );
  allParts.reduce(
    (offset, part) => offset + bytes.write(part, offset, 'latin1'),
    0,
  );
  return bytes;
}

export function sendEncodedJson(response, json) {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', json.length);
  response.end(json, 'latin1');
}
