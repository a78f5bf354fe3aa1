import { presentRecord } from '@estatecrew/domain/core/entity.js';
import { encodeJson } from './encodedJson.js';

// A record is usually read whole or with one set of fields redacted.
const MAX_VIEW_COUNT = 2;

function hasSameFields(first, second) {
  const fields = Object.keys(first);
  return (
    fields.length === Object.keys(second).length &&
    fields.every(field => field in second && first[field] === second[field])
  );
}

/** Redacts `record` for `member`, and encodes the result unless `views` holds an equal one. */
export function encodeView({ record, views = [] }, entity, member) {
  const fields = presentRecord(entity, record, member);
  let view = views.find(
    known => known.fields === fields || hasSameFields(known.fields, fields),
  );
  if (!view) {
    view = { fields, json: encodeJson(fields) };
    views[Math.min(views.length, MAX_VIEW_COUNT - 1)] = view;
  }
  return view.json;
}
