// Derives the operations of commands, entities, imports and exports from their declarations.
import {
  defineEnumField,
  defineIdField,
  defineInstantField,
  defineIntegerField,
  defineObjectField,
  defineStringField,
} from '@estatecrew/domain/core/fields.js';
import { defineSortSchema } from '@estatecrew/domain/lists/sorts.js';
import { entitySheets } from '@estatecrew/domain/spreadsheets/registry.js';
import { fileSchema } from '../../backend/controllers/spreadsheetController.js';
import { importSchema } from '../../backend/services/spreadsheets/importOptions.js';
import {
  describeArray,
  describeObject,
  INTEGER,
  OBJECT,
  STRING,
  UUID,
} from './jsonSchema.js';

export const referToSchema = name => ({ $ref: `#/components/schemas/${name}` });

export const describeData = data => describeObject({ data });

export const describePage = item =>
  describeObject({
    data: describeArray(item),
    nextCursor: { type: ['string', 'null'] },
  });

export const SPREADSHEET_TYPES = [
  'text/csv',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export const pageSchema = defineObjectField({
  cursor: defineStringField(),
  limit: defineIntegerField(1, 200),
});

// Only a preview has the fields after `totalCents`.
export const BILLING_RESULT = describeObject({
  id: { ...UUID, type: ['string', 'null'] },
  period: STRING,
  createdCount: INTEGER,
  totalCents: INTEGER,
  billedCents: INTEGER,
  previousCents: INTEGER,
  charges: describeArray(OBJECT),
  lateFees: OBJECT,
  skipped: describeArray(
    describeObject({
      chargeId: UUID,
      cause: STRING,
      unitIds: describeArray(UUID),
    }),
  ),
});

// The `data` of the commands that respond with something other than a whole record.
const COMMAND_RESULTS = {
  updateMember: referToSchema('members'),
  addManagedMember: referToSchema('members'),
  editManagedMember: referToSchema('members'),
  reportReceipts: describeObject({ ids: describeArray(UUID) }),
  acceptRecoveredReceipts: describeObject({ decidedCount: INTEGER }),
  dismissRecoveredReceipts: describeObject({ decidedCount: INTEGER }),
  shareTrackingLink: describeObject({ token: STRING }),
  markRemindersRead: describeObject({ readCount: INTEGER }),
  addTrackPoints: describeObject({ storedCount: INTEGER }),
  assignCollector: describeObject({ billCount: INTEGER }),
  runBilling: BILLING_RESULT,
  generateBills: describeObject({
    billCount: INTEGER,
    totalCents: INTEGER,
    alreadyBilledCount: INTEGER,
    missingAreaCount: INTEGER,
  }),
};

const capitalizeText = text => text[0].toUpperCase() + text.slice(1);

export function describeCommand(command) {
  const {
    name,
    method,
    path,
    schema,
    roles,
    hasTarget,
    resultEntity,
    rejection,
  } = command;
  const kinds = schema.fields.kind?.describe().oneOf ?? [undefined];
  const versionChecks = kinds.map(kind => command.checksVersion({ kind }));
  const version = defineIntegerField(0, 2 ** 31 - 1);
  return {
    route: `${method.toUpperCase()} ${path}`,
    name,
    roles,
    body: schema.shape({
      ...(!hasTarget && resultEntity && { id: defineIdField() }),
      ...(versionChecks.includes(true) && {
        version: versionChecks.includes(false) ? version : version.required(),
      }),
      occurredAt: defineInstantField(),
    }),
    response: describeData(
      resultEntity
        ? referToSchema(resultEntity)
        : (COMMAND_RESULTS[name] ?? OBJECT),
    ),
    rejectionResponse:
      rejection &&
      describeData(
        rejection.resultEntity
          ? referToSchema(rejection.resultEntity)
          : COMMAND_RESULTS[name],
      ),
  };
}

export const describeReads = ({
  name,
  path,
  readRoles: roles,
  listSchema,
  largeFields,
}) => [
  {
    route: `GET ${path}`,
    name: `list${capitalizeText(name)}`,
    roles,
    query: listSchema
      .concat(pageSchema)
      .concat(defineSortSchema(name))
      .shape(
        largeFields.length > 0 ? { include: defineEnumField(largeFields) } : {},
      ),
    response: describePage(referToSchema(name)),
  },
  {
    route: `GET ${path}/:id`,
    name: `get${capitalizeText(name)}ById`,
    roles,
    response: describeData(referToSchema(name)),
  },
];

export const describeImports = ({ name, path }) =>
  [
    {
      route: `POST /imports${path}`,
      name: `import${capitalizeText(name)}`,
      form: importSchema,
      response: describeData(referToSchema('importResult')),
    },
    {
      route: `POST /imports${path}/preview`,
      name: `preview${capitalizeText(name)}Import`,
      form: importSchema,
      response: describeData(OBJECT),
    },
    {
      route: `GET /imports${path}/template`,
      name: `get${capitalizeText(name)}ImportTemplate`,
      query: fileSchema,
      fileTypes: SPREADSHEET_TYPES,
    },
  ].map(operation => ({ ...operation, roles: entitySheets[name].roles }));

export const describeExport = ({ name, path, listSchema }) => ({
  route: `GET /exports${path}`,
  name: `export${capitalizeText(name)}`,
  roles: entitySheets[name].roles,
  query: listSchema.concat(fileSchema),
  fileTypes: SPREADSHEET_TYPES,
});
