import { defineCommand } from '../core/command.js';
import { createFieldError, DomainError } from '../core/errors.js';
import {
  defineArrayField,
  defineBooleanField,
  defineEnumField,
  defineIdField,
  defineNumberField,
  defineObjectField,
  defineTextField,
} from '../core/fields.js';
import { deriveId } from '../core/ids.js';
import { ANSWER_TYPES, CHECK_KINDS } from './rules.js';

export const MAX_ITEM_COUNT = 100;
const MAX_LIMIT = 1e12;

const itemSchema = defineObjectField({
  id: defineIdField(),
  label: defineTextField(200).required(),
  answer: defineEnumField(ANSWER_TYPES).required(),
  min: defineNumberField(-MAX_LIMIT, MAX_LIMIT).test(
    'range',
    () => ({ code: 'min_above_max' }),
    (min, { parent }) => !((min ?? -Infinity) > (parent.max ?? Infinity)),
  ),
  max: defineNumberField(-MAX_LIMIT, MAX_LIMIT),
  unit: defineTextField(20),
});

const templateSchema = defineObjectField({
  kind: defineEnumField(CHECK_KINDS).required(),
  name: defineTextField(120).required(),
  items: defineArrayField(itemSchema.required(), MAX_ITEM_COUNT)
    .min(1)
    .required(),
});

const buildItems = ({ createId }, items) =>
  items.map(({ id, label, answer, ...measure }, index) => {
    if (id && items.findIndex(item => item.id === id) < index) {
      throw createFieldError(
        'invalid',
        `items[${index}].id`,
        `item id ${id} is repeated`,
      );
    }
    const {
      min = null,
      max = null,
      unit = null,
    } = answer === 'number' ? measure : {};
    return { id: id ?? createId(), label, answer, min, max, unit };
  });

export const insertTemplate = (context, id, { kind, name, items }) =>
  context.records.insert('templates', {
    id,
    kind,
    name,
    items: buildItems(context, items),
    archivedAt: null,
  });

const getRevisionId = (templateId, version) => deriveId(templateId, version);

/** The replaced revision of `template` that has `version` or, without one, that held at the instant `at`. */
function* findRevision({ records }, template, { version, at }) {
  if (version) {
    return version < template.version
      ? yield* records.get(
          'templateRevisions',
          getRevisionId(template.id, version),
        )
      : null;
  }
  const revisions =
    at && at < template.updatedAt
      ? yield* records.find('templateRevisions', {
          filter: { templateId: template.id, createdAt: { gt: at } },
          sort: ['createdAt'],
          limit: 1,
        })
      : [];
  return revisions[0];
}

/**
 * Returns the unarchived template of one of `kinds` that the payload field at `path` refers to,
 * as the actor saw it: at `seen.version`, or else at `seen.at`, or else now.
 */
export function* getUsableTemplate(context, id, path, kinds, seen = {}) {
  const current = yield* context.records.getReferenced('templates', id, path);
  const revision = yield* findRevision(context, current, seen);
  const template = { ...current, ...revision?.content };
  if (template.archivedAt) {
    throw createFieldError(
      'template_archived',
      path,
      `${path} ${id} is archived`,
    );
  }
  if (!kinds.includes(template.kind)) {
    throw createFieldError(
      'template_kind_mismatch',
      path,
      `${path} ${id} has kind ${template.kind}, not one of [${kinds}]`,
    );
  }
  return template;
}

export const createTemplate = defineCommand({
  name: 'createTemplate',
  path: '/templates',
  entity: 'templates',
  roles: ['manager'],
  schema: templateSchema,
  *run(context) {
    return insertTemplate(context, context.recordId, context.payload);
  },
});

function* assertUnscheduled({ records }, templateId) {
  const [schedule] = yield* records.find('checkSchedules', {
    filter: { templateId, closedAt: null, status: 'active' },
  });
  if (schedule) {
    throw new DomainError(
      'template_in_use',
      `template ${templateId} is used by active schedule ${schedule.id}`,
    );
  }
}

export const editTemplate = defineCommand({
  name: 'editTemplate',
  method: 'patch',
  path: '/templates/:id',
  entity: 'templates',
  roles: ['manager'],
  schema: templateSchema.partial().shape({ isArchived: defineBooleanField() }),
  *run(context) {
    const { records, target, payload, at } = context;
    const { id, version, name, items, archivedAt } = target;
    if (payload.kind && payload.kind !== target.kind) {
      throw createFieldError(
        'template_kind_mismatch',
        'kind',
        `kind cannot change from ${target.kind}; create another template`,
      );
    }
    if (payload.isArchived) {
      yield* assertUnscheduled(context, id);
    }
    records.insert('templateRevisions', {
      id: getRevisionId(id, version),
      templateId: id,
      content: { name, items, archivedAt },
    });
    return records.revise('templates', target, {
      name: payload.name ?? name,
      items: payload.items ? buildItems(context, payload.items) : items,
      archivedAt:
        (payload.isArchived ?? archivedAt) ? (archivedAt ?? at) : null,
    });
  },
});
