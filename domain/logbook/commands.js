import { formatUnitLabel } from '../billing/rules.js';
import { includeFormerRoles } from '../checks/rules.js';
import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineArrayField,
  defineEnumField,
  defineIdField,
  defineInstantField,
  defineObjectField,
  definePhotoKeysField,
  defineTextField,
} from '../core/fields.js';
import { ROLES } from '../core/roles.js';
import { addMilliseconds, HOUR_MS } from '../core/time.js';
import { joinParts } from '../printing/formats.js';
import { findMemberIds } from '../projects/members.js';
import { addReminders } from '../reminders/reminders.js';
import { appendLogEvent, deriveEntryFields, takeLogSerial } from './events.js';
import {
  canWriteEntry,
  DEFAULT_KEY_HOURS,
  isAddressed,
  isNoteOrIncident,
  listClosings,
  LOG_KINDS,
  LOGBOOK_ROLES,
  MAX_TEXT_LENGTH,
} from './rules.js';

const MAX_UNDONE_COUNT = 100;

const contentSchema = defineObjectField({
  text: defineTextField(MAX_TEXT_LENGTH),
  photoKeys: definePhotoKeysField(),
});

/** Entries are evidence, so they are judged by the roles that the actor's cache may still have shown. */
const defineLogCommand = definition =>
  defineCommand({
    entity: 'logEntries',
    roles: LOGBOOK_ROLES,
    acceptsFormerRoles: true,
    acceptsFormerReader: ({ authorId, receivedAt }, { id, formerRoles }) =>
      authorId === id ||
      LOGBOOK_ROLES.some(role => formerRoles[role] >= receivedAt),
    ...definition,
  });

function assertCanWrite({ actor, at }, entry) {
  if (!canWriteEntry(entry, includeFormerRoles(actor, at))) {
    throw new DomainError(
      'forbidden',
      `roles [${actor.roles}] may not write an entry with addressedRoles [${entry.addressedRoles}]`,
    );
  }
}

/** A name identifies a visitor, and a name or a unit identifies a parcel. */
const needsText = ({ kind, personName, unitId }) =>
  !{ visitor: personName, parcel: personName || unitId }[kind];

function* remindOfEntry(context, { id, text, unitLabel }, kind, roles) {
  addReminders(context, yield* findMemberIds(context, roles), {
    kind,
    entity: 'logEntries',
    recordId: id,
    text,
    details: unitLabel ? { title: unitLabel } : {},
  });
}

/** Returns `payload` with the label of the rejected `record` in its text, in place of `unitId`. */
function dropLink(payload, record) {
  const text = joinParts(payload.text, formatUnitLabel(record)) || '?';
  return payload.unitId === record.id
    ? {
        ...payload,
        unitId: null,
        text: [...text].slice(0, MAX_TEXT_LENGTH).join(''),
      }
    : payload;
}

export const createLogEntry = defineLogCommand({
  name: 'createLogEntry',
  path: '/log-entries',
  schema: contentSchema.shape({
    kind: defineEnumField(LOG_KINDS).required(),
    unitId: defineIdField(),
    personName: defineTextField(120),
    dueAt: defineInstantField(),
    addressedRoles: defineArrayField(
      defineEnumField(ROLES).required(),
      ROLES.length,
    ),
  }),
  dropLink,
  overtakesRetries: true,
  *run(context) {
    const { records, recordId, payload, actor, at, receivedAt } = context;
    const { kind, unitId = null, text = null, personName = null } = payload;
    const addressedRoles = ROLES.filter(
      role => kind === 'note' && payload.addressedRoles?.includes(role),
    );
    assertCanWrite(context, { addressedRoles });
    if (!text && needsText(payload)) {
      throw createFieldError(
        'required',
        'text',
        `text is required for kind ${kind}`,
      );
    }
    const unit =
      unitId && (yield* records.getReferenced('units', unitId, 'unitId'));
    const fields = {
      id: recordId,
      serial: yield* takeLogSerial(context),
      kind,
      text,
      personName,
      photoKeys: [...new Set(payload.photoKeys)],
      unitId,
      unitLabel: unit && formatUnitLabel(unit),
      labelWords: unit && unit.labelWords,
      dueAt:
        kind === 'key'
          ? (payload.dueAt ?? addMilliseconds(at, DEFAULT_KEY_HOURS * HOUR_MS))
          : null,
      addressedRoles,
      authorId: actor.id,
      authorName: actor.name,
      receivedAt,
      remindedIds: [],
      events: [],
    };
    const entry = records.insert('logEntries', {
      ...fields,
      ...deriveEntryFields(fields),
    });
    if (kind === 'incident') {
      yield* remindOfEntry(context, entry, 'log-incident', ['manager']);
    }
    if (isAddressed(entry)) {
      addAuditEntry(context, 'logNoteAddressed', { roles: addressedRoles });
      yield* remindOfEntry(context, entry, 'log-note', addressedRoles);
    }
    return entry;
  },
});

/** Every closing is kept, and the earliest ends the entry. */
export const closeLogEntry = defineLogCommand({
  name: 'closeLogEntry',
  path: '/log-entries/:id/close',
  schema: contentSchema,
  *run(context) {
    const { target, payload, actor } = context;
    const { text = null, photoKeys = [] } = payload;
    assertCanWrite(context, target);
    if (isNoteOrIncident(target)) {
      throw new DomainError(
        'entry_not_closable',
        `an entry of kind ${target.kind} needs no closing`,
      );
    }
    const isRepeat =
      photoKeys.length === 0 &&
      listClosings(target).some(
        closing => closing.actorId === actor.id && closing.text === text,
      );
    return isRepeat
      ? target
      : appendLogEvent(context, target, { kind: 'close', text, photoKeys });
  },
});

/** `undoneIds` names the closings that were mistakes. A closing that the actor has not seen still counts. */
export const correctLogEntry = defineLogCommand({
  name: 'correctLogEntry',
  path: '/log-entries/:id/corrections',
  schema: contentSchema.shape({
    text: contentSchema.fields.text.required(),
    undoneIds: defineArrayField(defineIdField().required(), MAX_UNDONE_COUNT),
  }),
  *run(context) {
    const { target, payload } = context;
    const { text, photoKeys = [], undoneIds = [] } = payload;
    assertCanWrite(context, target);
    addAuditEntry(context, 'logEntryCorrected', { name: target.authorName });
    return appendLogEvent(context, target, {
      kind: 'correct',
      serial: yield* takeLogSerial(context),
      text,
      photoKeys,
      undoneIds: listClosings(target)
        .map(({ id }) => id)
        .filter(id => undoneIds.includes(id)),
    });
  },
});
