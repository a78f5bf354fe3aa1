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

export async function uploadImage(
  { services, access, body, file, idempotencyKey },
  response,
) {
  const key =
    parseInput(uploadSchema, body).id ??
    deriveId(access.user.id, idempotencyKey ?? randomUUID());
  await services.media.storeImage(access.member, key, file.buffer);
  response.status(201).json({ key });
}

export async function sendImage({ services, access, params, query }, response) {
  const size = parseInput(sizeSchema, query).size ?? 'full';
  const image = await services.media.readImage(access.member, params.id, size);
  response.type('jpeg').send(image);
}
