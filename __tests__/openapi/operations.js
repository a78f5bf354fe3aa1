// Each route's request and response. The routes of a command or an entity need no entry here.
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
  defineObjectField,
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
import { rotateInviteCode } from '../../backend/services/projects/invites.js';
import {
  BILLING_RESULT,
  describeCommand,
  describeData,
  describeExport,
  describeImports,
  describePage,
  describeReads,
  pageSchema,
  referToSchema,
  SPREADSHEET_TYPES,
} from './declaredOperations.js';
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

const MANAGER = ['manager'];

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
      publicUrl: STRING,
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
