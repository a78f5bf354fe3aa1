import { redactRecord } from '@estatecrew/domain/core/entity.js';
import { encodeJson } from './encodedJson.js';

// A record is usually read whole or with one set of fields redacted.
const MAX_VIEW_COUNT = 2;

function hasSameValues(first, second) {
  return (
    first.length === second.length &&
    first.every((value, index) => value === second[index])
  );
}

// Comparing these lists is several times faster than looking up each field by name.
const hasSameFields = (first, second) =>
  hasSameValues(Object.values(first), Object.values(second)) &&
  hasSameValues(Object.keys(first), Object.keys(second));

/** Redacts `record` for `member`, and encodes the result unless `views` holds an equal one. */
export function encodeView({ record, views = [] }, entity, member) {
  const fields = redactRecord(entity, record, member);
  let view = views.find(
    known => known.fields === fields || hasSameFields(known.fields, fields),
  );
  if (!view) {
    view = { fields, json: encodeJson(fields) };
    views[Math.min(views.length, MAX_VIEW_COUNT - 1)] = view;
  }
  return view.json;
}

/** Redacts a record in encoded JSON. Its texts stay encoded, since a redaction compares only ids and states. */
export function redactEncodedJson(json, entity, member) {
  if (entity.canReadAllFields(member)) {
    return json;
  }
  const record = JSON.parse(json);
  const fields = redactRecord(entity, record, member);
  return fields === record ? json : JSON.stringify(fields);
}
