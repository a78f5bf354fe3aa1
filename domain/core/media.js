import { defineEntity } from './entity.js';

export const PHOTO_LONG_SIDE_PX = 1600;

/** An uploaded image. `attachments` lists the `{ entity, id }` of the records that show it. */
export const media = defineEntity({
  name: 'media',
  isSynced: false,
  getAudience: ({ uploaderId }) => [uploaderId],
  getClosedAt: ({ attachments, updatedAt }) =>
    attachments.length > 0 ? null : updatedAt,
});
