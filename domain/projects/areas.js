import { defineCommand } from '../core/command.js';
import { createFieldError } from '../core/errors.js';
import {
  defineBooleanField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';

export const MAX_AREA_NAME_LENGTH = 60;

const nameField = defineTextField(MAX_AREA_NAME_LENGTH);

export const insertArea = ({ records }, id, name) =>
  records.insert('areas', { id, name, archivedAt: null });

function* assertNameIsFree({ records }, { id, name }) {
  const others = yield* records.find('areas', {
    filter: { archivedAt: null, id: { ne: id } },
  });
  if (others.some(area => area.name.toLowerCase() === name.toLowerCase())) {
    throw createFieldError(
      'area_name_in_use',
      'name',
      'name belongs to another area',
    );
  }
}

export const createArea = defineCommand({
  name: 'createArea',
  path: '/areas',
  entity: 'areas',
  roles: [],
  schema: defineObjectField({ name: nameField.required() }),
  *run(context) {
    const area = { id: context.recordId, name: context.payload.name };
    yield* assertNameIsFree(context, area);
    return insertArea(context, area.id, area.name);
  },
});

/** An archived area is excluded from pickers, and records keep their `areaId`. */
export const updateArea = defineCommand({
  name: 'updateArea',
  method: 'patch',
  path: '/areas/:id',
  entity: 'areas',
  roles: [],
  schema: defineObjectField({
    name: nameField.nonNullable(),
    isArchived: defineBooleanField(),
  }),
  *run(context) {
    const { records, target, payload, at } = context;
    const { name = target.name, isArchived = Boolean(target.archivedAt) } =
      payload;
    if (!isArchived) {
      yield* assertNameIsFree(context, { id: target.id, name });
    }
    return records.revise('areas', target, {
      name,
      archivedAt: isArchived ? (target.archivedAt ?? at) : null,
    });
  },
});
