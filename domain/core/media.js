import { defineEntity } from './entity.js';

export const PHOTO_LONG_SIDE_PX = 1600;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

/** An uploaded image or PDF. `attachments` lists the `{ entity, id }` of the records that show it. */
export const media = defineEntity({
  name: 'media',
  isSynced: false,
  defaults: { isPdf: false, erasedAt: null },
  getAudience: ({ uploaderId }) => [uploaderId],
  getClosedAt: ({ attachments, updatedAt }) =>
    attachments.length > 0 ? null : updatedAt,
});
