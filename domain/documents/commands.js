import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { DomainError } from '../core/errors.js';
import {
  defineDateField,
  defineIdField,
  defineObjectField,
  definePhotoKeysField,
  defineTextField,
} from '../core/fields.js';

const detailsSchema = defineObjectField({
  title: defineTextField(120).required(),
  deviceId: defineIdField(),
  contractorId: defineIdField(),
  expiresOn: defineDateField(),
});

function assertIsCurrent({ id, status }) {
  if (status !== 'current') {
    throw new DomainError(
      'document_closed',
      `document ${id} has status ${status}`,
    );
  }
}

function* checkReferences({ records, payload: { deviceId, contractorId } }) {
  if (deviceId) {
    yield* records.getReferenced('devices', deviceId, 'deviceId');
  }
  if (contractorId) {
    yield* records.getReferenced('contractors', contractorId, 'contractorId');
  }
}

/** The images among `fileKeys`. The app has no media records, so it takes them from the payload. */
function* findPhotoKeys({ records, payload, receivedAt }, fileKeys) {
  if (!receivedAt) {
    return payload.photoKeys ?? [];
  }
  const pdfs = yield* records.find('media', {
    filter: { id: { in: fileKeys }, isPdf: true },
  });
  return fileKeys.filter(key => !pdfs.some(({ id }) => id === key));
}

/** Marks the document `renewsId` as renewed, and returns the fields that its successor inherits. */
function* endRenewedDocument({ records, at }, renewsId) {
  const renewed = yield* records.getReferenced(
    'documents',
    renewsId,
    'renewsId',
  );
  assertIsCurrent(renewed);
  records.revise('documents', renewed, { status: 'renewed', endedAt: at });
  const { seriesId, deviceId, contractorId } = renewed;
  return { seriesId, deviceId, contractorId };
}

export const createDocument = defineCommand({
  name: 'createDocument',
  path: '/documents',
  entity: 'documents',
  roles: ['manager'],
  schema: detailsSchema.shape({
    fileKeys: definePhotoKeysField()
      .min(1, () => ({ code: 'file_required' }))
      .required(),
    photoKeys: definePhotoKeysField(),
    renewsId: defineIdField(),
  }),
  *run(context) {
    const { records, payload, recordId, actor } = context;
    const { renewsId, ...details } = payload;
    yield* checkReferences(context);
    const fileKeys = [
      ...new Set([...payload.fileKeys, ...(payload.photoKeys ?? [])]),
    ];
    addAuditEntry(context, renewsId ? 'documentRenewed' : 'documentAdded', {
      title: payload.title,
    });
    return records.insert('documents', {
      seriesId: recordId,
      deviceId: null,
      contractorId: null,
      expiresOn: null,
      ...(renewsId && (yield* endRenewedDocument(context, renewsId))),
      ...details,
      id: recordId,
      fileKeys,
      photoKeys: yield* findPhotoKeys(context, fileKeys),
      status: 'current',
      creatorId: actor.id,
      remindedStage: null,
      endedAt: null,
    });
  },
});

/** Corrects the details. Other files make another document. */
export const editDocument = defineCommand({
  name: 'editDocument',
  method: 'patch',
  path: '/documents/:id',
  entity: 'documents',
  roles: ['manager'],
  schema: detailsSchema.partial(),
  *run(context) {
    const { records, target, payload } = context;
    assertIsCurrent(target);
    yield* checkReferences(context);
    const edited = records.revise('documents', target, payload);
    if (edited.expiresOn === target.expiresOn) {
      return edited;
    }
    addAuditEntry(context, 'documentExpiryChanged', { title: edited.title });
    return records.update('documents', edited, { remindedStage: null });
  },
});

export const withdrawDocument = defineCommand({
  name: 'withdrawDocument',
  path: '/documents/:id/withdraw',
  entity: 'documents',
  roles: ['manager'],
  checksVersion: () => true,
  isSatisfied: (_payload, { status }) => status !== 'current',
  *run(context) {
    const { records, target, at } = context;
    assertIsCurrent(target);
    addAuditEntry(context, 'documentWithdrawn', { title: target.title });
    return records.revise('documents', target, {
      status: 'withdrawn',
      endedAt: at,
    });
  },
});
