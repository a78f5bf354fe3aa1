import { randomUUID } from 'node:crypto';
import {
  defineEnumField,
  defineIdField,
  defineObjectField,
  parseInput,
} from '@estatecrew/domain/core/fields.js';
import { deriveId } from '@estatecrew/domain/core/ids.js';

export const uploadSchema = defineObjectField({ id: defineIdField() });
export const sizeSchema = defineObjectField({
  size: defineEnumField(['full', 'thumbnail']),
});

export async function uploadMedia(
  { services, access, body, file, idempotencyKey },
  response,
) {
  const key =
    parseInput(uploadSchema, body).id ??
    deriveId(access.user.id, idempotencyKey ?? randomUUID());
  await services.media.storeUpload(access.member, key, file.buffer);
  response.status(201).json({ key });
}

export async function sendMedia({ services, access, params, query }, response) {
  const size = parseInput(sizeSchema, query).size ?? 'full';
  const { bytes, isPdf } = await services.media.readMedia(
    access.member,
    params.id,
    size,
  );
  // A PDF can hold scripts, so no browser may display it in this origin.
  (isPdf ? response.attachment('document.pdf') : response.type('jpeg')).send(
    bytes,
  );
}
