// What each route takes and answers. The routes of a command or an entity need no entry here.
import {
  addManagedMember,
  editManagedMember,
} from '@estatecrew/domain/accounts/managedMembers.js';
import { profileSchema } from '@estatecrew/domain/accounts/profile.js';
import { FEE_ROLES, FINANCE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { previewSchema } from '@estatecrew/domain/charges/runs.js';
import {
  defineEnumField,
  defineIdField,
  defineInstantField,
  defineIntegerField,
  defineObjectField,
  defineStringField,
} from '@estatecrew/domain/core/fields.js';
import { ENTRY_KINDS } from '@estatecrew/domain/ledger/entries.js';
import { statementSchema } from '@estatecrew/domain/ledger/statement.js';
import { entitySheets } from '@estatecrew/domain/spreadsheets/registry.js';
import {
  inviteSchema,
  projectSchema,
  updateProject,
} from '@estatecrew/domain/projects/settings.js';
import { commands, entities } from '@estatecrew/domain/registry.js';
import { REPORTS } from '@estatecrew/domain/reports/catalog.js';
import { periodSchema } from '@estatecrew/domain/reports/periods.js';
import { PORTFOLIO_FIGURES } from '@estatecrew/domain/reports/portfolio.js';
import { dutySchema } from '@estatecrew/domain/shifts/duty.js';
import {
  sendSchema,
  verifySchema,
} from '../../backend/controllers/accountController.js';
import {
  sizeSchema,
  uploadSchema,
} from '../../backend/controllers/mediaController.js';
import {
  createSelectionSchema,
  summarySchema,
} from '../../backend/controllers/reportController.js';
import { fileSchema } from '../../backend/controllers/spreadsheetController.js';
import { importSchema } from '../../backend/services/spreadsheets/importOptions.js';
import { rotateInviteCode } from '../../backend/services/projects/invites.js';
import {
  BOOLEAN,
  describeArray,
  describeObject,
  INSTANT,
  INTEGER,
  mapValues,
  OBJECT,
  STRING,
  UUID,
} from './jsonSchema.js';

export const referToSchema = name => ({ $ref: `#/components/schemas/${name}` });

const describeData = data => describeObject({ data });
const describePage = item =>
  describeObject({
    data: describeArray(item),
    nextCursor: { type: ['string', 'null'] },
  });

const MANAGER = ['manager'];
const SPREADSHEET_TYPES = [
  'text/csv',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];
const pageSchema = defineObjectField({
  cursor: defineStringField(),
  limit: defineIntegerField(1, 200),
});

// The figures and dimensions of every report.
const selectionSchema = Object.keys(REPORTS)
  .map(createSelectionSchema)
  .reduce((merged, { fields }) =>
    merged.shape(
      mapValues(fields, (field, name) => merged.fields[name].concat(field)),
    ),
  );

export const PATH_SCHEMA = defineObjectField({
  id: defineIdField(),
  report: defineEnumField(Object.keys(REPORTS)),
});

// Only a preview has the fields after `totalCents`.
const BILLING_RESULT = describeObject({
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

// The `data` of the commands that answer with something other than a whole record.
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

function describeCommand(command) {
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

const describeReads = ({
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

const describeImports = ({ name, path }) =>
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

const describeExport = ({ name, path, listSchema }) => ({
  route: `GET /exports${path}`,
  name: `export${capitalizeText(name)}`,
  roles: entitySheets[name].roles,
  query: listSchema.concat(fileSchema),
  fileTypes: SPREADSHEET_TYPES,
});

const syncedNames = Object.keys(entities).filter(
  name => entities[name].isSynced,
);

const PUBLIC_OPERATIONS = [
  {
    route: 'GET /health',
    name: 'getHealth',
    response: describeObject({
      data: describeObject({ status: STRING }),
      serverTime: INSTANT,
    }),
  },
  {
    route: 'POST /auth/code',
    name: 'sendPasscode',
    body: sendSchema,
    response: describeData(
      describeObject({ delivery: { enum: ['mail', 'manager', 'console'] } }),
    ),
  },
  {
    route: 'POST /auth/verify',
    name: 'verifyPasscode',
    body: verifySchema,
    response: describeObject({
      accessToken: STRING,
      user: referToSchema('users'),
    }),
  },
];

const ACCOUNT_OPERATIONS = [
  {
    route: 'GET /auth/device-key',
    name: 'listDeviceKeys',
    response: describePage(STRING),
  },
  {
    route: 'POST /auth/sign-out',
    name: 'signOut',
    response: describeData(OBJECT),
  },
  {
    route: 'GET /me',
    name: 'getProfile',
    response: describeData(referToSchema('users')),
  },
  {
    route: 'PATCH /me',
    name: 'updateProfile',
    body: profileSchema,
    response: describeData(referToSchema('users')),
  },
  {
    route: 'DELETE /me',
    name: 'deleteAccount',
    response: describeData(OBJECT),
  },
  {
    route: 'GET /projects',
    name: 'listProjects',
    response: describePage(referToSchema('projects')),
  },
  {
    route: 'GET /portfolio',
    name: 'listPortfolio',
    query: periodSchema,
    response: describeObject({
      ...describePage(
        describeObject({
          projectId: UUID,
          name: STRING,
          currency: STRING,
          unitCount: INTEGER,
          ...mapValues(PORTFOLIO_FIGURES, ({ format }) =>
            ['count', 'money'].includes(format)
              ? INTEGER
              : { type: ['number', 'null'] },
          ),
          per100Units: OBJECT,
        }),
      ).properties,
      generatedAt: INSTANT,
    }),
  },
  {
    route: 'POST /projects',
    name: 'createProject',
    body: projectSchema.shape({ id: defineIdField() }),
    response: describeData(referToSchema('projects')),
  },
  {
    route: 'POST /projects/join',
    name: 'joinProject',
    body: inviteSchema,
    response: describeData(referToSchema('members')),
  },
];

const PROJECT_OPERATIONS = [
  {
    route: 'GET /sync',
    name: 'syncRecords',
    query: pageSchema
      .pick(['cursor'])
      .shape({ encoding: defineEnumField(['columns']) }),
    response: describeObject({
      changes: describeObject(
        Object.fromEntries(
          syncedNames.map(name => [name, describeArray(referToSchema(name))]),
        ),
      ),
      columns: describeObject({
        uuids: STRING,
        literals: describeArray(describeArray({})),
        tokens: describeArray(describeArray(INTEGER)),
      }),
      removedIds: { ...OBJECT, additionalProperties: describeArray(UUID) },
      cursor: STRING,
      hasMore: BOOLEAN,
      resetRequired: BOOLEAN,
      hasLostCommits: BOOLEAN,
      serverTime: INSTANT,
    }),
  },
  {
    route: 'POST /members/:id/passcode',
    name: 'issuePasscode',
    roles: MANAGER,
    response: describeData(
      describeObject({ code: STRING, expiresAt: INSTANT }),
    ),
  },
  {
    route: 'POST /media',
    name: 'uploadImage',
    form: uploadSchema,
    response: describeObject({ key: UUID }),
  },
  {
    route: 'GET /media/:id',
    name: 'getImage',
    query: sizeSchema,
    fileTypes: ['image/jpeg', 'application/pdf'],
  },
  {
    route: 'GET /residents/:id/statement',
    name: 'getStatement',
    roles: FEE_ROLES,
    query: statementSchema,
    response: describeData(
      describeObject({
        openingCents: INTEGER,
        lines: describeArray(
          describeObject({
            date: STRING,
            kind: { enum: ENTRY_KINDS },
            amountCents: INTEGER,
            balanceCents: INTEGER,
          }),
        ),
        closingCents: INTEGER,
      }),
    ),
  },
  {
    route: 'GET /billing-preview',
    name: 'previewBilling',
    roles: FINANCE_ROLES,
    query: previewSchema,
    response: describeData(BILLING_RESULT),
  },
  {
    route: 'GET /mailings/:id/printout',
    name: 'getMailingPrintout',
    roles: FEE_ROLES,
    query: pageSchema.pick(['cursor']),
    response: describeObject({
      data: {
        ...describeObject({ title: STRING, html: STRING }),
        type: ['object', 'null'],
      },
      nextCursor: { type: ['string', 'null'] },
    }),
  },
  {
    route: 'GET /duty',
    name: 'listMembersOnDuty',
    query: dutySchema,
    response: describePage(describeObject({ memberId: UUID, shiftId: UUID })),
  },
  {
    route: 'GET /reports/:report',
    name: 'getReport',
    roles: FINANCE_ROLES,
    query: periodSchema.concat(summarySchema),
    response: describeData(OBJECT),
  },
  {
    route: 'GET /reports/:report/records',
    name: 'listReportRecords',
    roles: FINANCE_ROLES,
    query: periodSchema.concat(selectionSchema).concat(pageSchema),
    response: describePage(OBJECT),
  },
  {
    route: 'GET /reports/:report/export',
    name: 'exportReportRecords',
    roles: FINANCE_ROLES,
    query: periodSchema.concat(selectionSchema).concat(fileSchema),
    fileTypes: SPREADSHEET_TYPES,
  },
  ...[
    ...Object.values(commands),
    addManagedMember,
    editManagedMember,
    updateProject,
    rotateInviteCode,
  ].map(describeCommand),
  ...Object.values(entities)
    .filter(({ path }) => path)
    .flatMap(describeReads),
  ...Object.values(entitySheets).flatMap(
    ({ entity, importer, exportColumns }) => [
      ...(importer ? describeImports(entities[entity]) : []),
      ...(exportColumns ? [describeExport(entities[entity])] : []),
    ],
  ),
];

/**
 * `query`, `body` and `form` are yup schemas; `response` and `rejectionResponse` are JSON Schemas.
 * `scope` says what a caller needs: nothing, an account, or a membership of the project.
 */
export const OPERATIONS = Object.entries({
  public: PUBLIC_OPERATIONS,
  account: ACCOUNT_OPERATIONS,
  project: PROJECT_OPERATIONS,
}).flatMap(([scope, operations]) =>
  operations.map(operation => ({ ...operation, scope })),
);
