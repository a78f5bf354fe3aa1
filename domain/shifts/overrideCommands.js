import { addAuditEntry } from '../core/audit.js';
import { createFieldError } from '../core/errors.js';
import {
  defineArrayField,
  defineBooleanField,
  defineDateField,
  defineIdField,
  defineObjectField,
} from '../core/fields.js';
import { getDayStart } from '../core/time.js';
import { getActiveMember } from '../projects/members.js';
import { addReminders } from '../reminders/reminders.js';
import { listOverrides } from './calendar.js';
import { defineDutyCommand } from './command.js';
import { listCoverableDuties } from './cover.js';
import { loadShiftCalendar } from './duty.js';
import { getCurrentShift } from './rotaCommands.js';

export const MAX_MOVED_TASK_COUNT = 500;

const defineMovedIdsField = () =>
  defineArrayField(defineIdField().required(), MAX_MOVED_TASK_COUNT);

function remindOfOverride(context, { id, memberId }, kind) {
  addReminders(context, [memberId], {
    kind,
    entity: 'rotaOverrides',
    recordId: id,
    text: null,
  });
}

function insertOverride(context, fields) {
  remindOfOverride(
    context,
    fields,
    fields.absenceId ? 'shift-cover' : 'rota-change',
  );
  return context.records.insert('rotaOverrides', {
    shiftId: null,
    isAdditional: false,
    isSick: false,
    absenceId: null,
    coveredMemberIds: [],
    movedTaskIds: [],
    removedAt: null,
    ...fields,
  });
}

/** Removes `override` and its covers, whose members are reminded. */
function* removeOverride(context, override) {
  const { records, at } = context;
  const covers = yield* records.find('rotaOverrides', {
    filter: { date: override.date, absenceId: override.id, removedAt: null },
  });
  covers.forEach(cover => remindOfOverride(context, cover, 'shift-reassign'));
  [override, ...covers].forEach(removed =>
    records.revise('rotaOverrides', removed, { removedAt: at }),
  );
}

/** Restores the covers that an undone absence took from its member, for colleagues who are still absent. */
function* restoreCovers({ records }, { memberId, date, createdAt }) {
  const covers = yield* records.find('rotaOverrides', {
    filter: { date, memberId, absenceId: { ne: null }, removedAt: createdAt },
  });
  for (const cover of covers) {
    const absence = yield* records.get('rotaOverrides', cover.absenceId);
    if (absence && !absence.removedAt) {
      records.revise('rotaOverrides', cover, { removedAt: null });
    }
  }
}

function* assertConsistent(context) {
  const { memberId, shiftId, isAdditional, coverMemberId } = context.payload;
  if (isAdditional && !shiftId) {
    throw createFieldError(
      'required',
      'shiftId',
      'shiftId is required when isAdditional is true',
    );
  }
  if (coverMemberId) {
    yield* getActiveMember(context, coverMemberId, 'coverMemberId');
    if (shiftId || coverMemberId === memberId) {
      throw createFieldError(
        'invalid',
        'coverMemberId',
        'coverMemberId needs a null shiftId, and must differ from memberId',
      );
    }
  }
}

/**
 * Replaces a member's shift on `date`, or with `isAdditional` adds one. A null `shiftId` is an
 * absence, whose shifts go to `coverMemberId`. `movedTaskIds` records the checks that the
 * app reassigned with them, so that undoing the absence can return them. `movedRunIds` are
 * runs that the rota no longer decides, which the cover holds while the absence lasts.
 */
export const createRotaOverride = defineDutyCommand({
  name: 'createRotaOverride',
  path: '/rota-overrides',
  entity: 'rotaOverrides',
  roles: ['manager'],
  schema: defineObjectField({
    memberId: defineIdField().required(),
    date: defineDateField().required(),
    shiftId: defineIdField(),
    isAdditional: defineBooleanField(),
    isSick: defineBooleanField(),
    coverMemberId: defineIdField(),
    movedTaskIds: defineMovedIdsField(),
    movedRunIds: defineMovedIdsField(),
  }),
  *run(context) {
    const { project, recordId, createId } = context;
    const {
      coverMemberId,
      movedTaskIds = [],
      movedRunIds = [],
      ...fields
    } = context.payload;
    const { memberId, date, shiftId, isAdditional, isSick } = fields;
    const { name } = yield* getActiveMember(context, memberId, 'memberId');
    const shift =
      shiftId && (yield* getCurrentShift(context, shiftId, 'shiftId'));
    yield* assertConsistent(context);
    const calendar = yield* loadShiftCalendar(
      context,
      getDayStart(date, project.timeZone),
    );
    const isSuperseded = other =>
      !shift || (!isAdditional && !other.isAdditional);
    for (const other of listOverrides(calendar, memberId, date)) {
      if (isSuperseded(other)) {
        yield* removeOverride(context, other);
      }
    }
    const override = insertOverride(context, {
      ...fields,
      id: recordId,
      isSick: Boolean(isSick && !shift),
    });
    const coveredDuties = coverMemberId
      ? listCoverableDuties(calendar, memberId, date)
      : [];
    for (const duty of coveredDuties) {
      insertOverride(context, {
        id: createId(),
        memberId: coverMemberId,
        date,
        shiftId: duty.shiftId,
        isAdditional: true,
        absenceId: recordId,
        coveredMemberIds: [memberId, ...duty.coveredMemberIds],
        movedTaskIds,
        movedRunIds,
      });
    }
    addAuditEntry(context, shift ? 'rotaShiftGiven' : 'rotaAbsenceMarked', {
      memberId,
      name,
      date,
      ...(shift && { shiftName: shift.name }),
    });
    return override;
  },
});

/** Undoes an override. The cover of an absence is removed with it. */
export const removeRotaOverride = defineDutyCommand({
  name: 'removeRotaOverride',
  path: '/rota-overrides/:id/remove',
  entity: 'rotaOverrides',
  roles: ['manager'],
  // An override that a colleague has already removed has no readers.
  checksVisibility: false,
  *run(context) {
    const { records, target } = context;
    if (!target.removedAt) {
      const { memberId, date } = target;
      const { name } = yield* records.get('members', memberId);
      addAuditEntry(context, 'rotaOverrideRemoved', { memberId, name, date });
      remindOfOverride(context, target, 'shift-reassign');
      yield* removeOverride(context, target);
      if (!target.shiftId) {
        yield* restoreCovers(context, target);
      }
    }
    return target;
  },
});
