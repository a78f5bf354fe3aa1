import { canRead } from '@estatecrew/domain/core/entity.js';
import { createFieldError } from '@estatecrew/domain/core/errors.js';
import { entities } from '@estatecrew/domain/registry.js';
import { findRecords, getRecord } from '../sync/reads.js';

export async function canReadMedia(models, member, media) {
  if (media.uploaderId === member.id) {
    return !media.erasedAt;
  }
  for (const { entity, id } of media.attachments) {
    const record = await getRecord(models, member.projectId, entity, id);
    if (record && canRead(entities[entity], record, member)) {
      return true;
    }
  }
  return false;
}

function listAttachmentEdits({ entity, record, previous }) {
  const { getMediaKeys } = entities[entity];
  const keyLists = [
    getMediaKeys(record),
    previous ? getMediaKeys(previous) : [],
  ];
  if (keyLists.every(keys => keys.length === 0)) {
    return [];
  }
  const [currentKeys, previousKeys] = keyLists.map(keys => new Set(keys));
  return [...new Set([...currentKeys, ...previousKeys])]
    .filter(key => key && currentKeys.has(key) !== previousKeys.has(key))
    .map(key => ({
      key,
      entity,
      id: record.id,
      isAdded: currentKeys.has(key),
    }));
}

/** Returns the changes to media that follow from `changes`. A member attaches only what they may read. */
export async function attachMedia(models, actor, changes) {
  const edits = changes.flatMap(listAttachmentEdits);
  if (edits.length === 0) {
    return [];
  }
  const stored = await findRecords(models, actor.projectId, 'media', {
    filter: { id: { in: edits.map(({ key }) => key) } },
  });
  const mediaChanges = new Map(
    stored.map(previous => [
      previous.id,
      { entity: 'media', previous, record: { ...previous } },
    ]),
  );
  for (const { key, entity, id, isAdded } of edits) {
    const change = mediaChanges.get(key);
    if (
      !change ||
      (isAdded &&
        actor.id &&
        !(await canReadMedia(models, actor, change.previous)))
    ) {
      throw createFieldError(
        'media_not_found',
        'photoKeys',
        `media ${key} is not in this project`,
      );
    }
    const { record } = change;
    if (record.isPdf && !entities[entity].acceptsPdf) {
      throw createFieldError(
        'pdf_not_allowed',
        'photoKeys',
        `media ${key} is a PDF, not an image`,
      );
    }
    const others = record.attachments.filter(
      item => item.entity !== entity || item.id !== id,
    );
    record.attachments = isAdded ? [...others, { entity, id }] : others;
    record.updatedAt = changes[0].record.updatedAt;
    record.closedAt = entities.media.getClosedAt(record);
    record.erasedAt = entities[entity].erasesRemovedMedia
      ? record.closedAt
      : null;
  }
  return [...mediaChanges.values()];
}
