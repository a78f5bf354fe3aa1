// Encoded JSON is a string with one character for each UTF-8 byte. Such strings are
// joined and sent by copying, where text would be encoded again for each reply.

export const encodeJson = value =>
  Buffer.from(JSON.stringify(value)).toString('latin1');

export const decodeJson = json => JSON.parse(Buffer.from(json, 'latin1'));

/** Encodes the object `fields`, which is not empty, with the encoded `json` under `key`. */
export const encodeObject = (key, json, fields) =>
  `{"${key}":${json},${encodeJson(fields).slice(1)}`;

export function sendEncodedJson(response, json) {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', json.length);
  response.end(json, 'latin1');
}
