import bank from './bank/index.js';
import billing from './billing/index.js';
import charges from './charges/index.js';
import checks from './checks/index.js';
import contractors from './contractors/index.js';
import { defineAuditEntries } from './core/audit.js';
import { counters } from './core/sequences.js';
import { indexTriggers } from './core/triggers.js';
import { media } from './core/media.js';
import ledger from './ledger/index.js';
import documents from './documents/index.js';
import meters from './meters/index.js';
import logbook from './logbook/index.js';
import inbox from './inbox/index.js';
import mail from './mail/index.js';
import notices from './notices/index.js';
import orders from './orders/index.js';
import patrol from './patrol/index.js';
import payments from './payments/index.js';
import projects from './projects/index.js';
import reminders from './reminders/index.js';
import restores from './restores/index.js';
import shifts from './shifts/index.js';
import units from './units/index.js';

/**
 * A module lists any of:
 * - `entities` (core/entity.js) and `commands` (core/command.js);
 * - `triggers`: `{ entity, *run(context, record, previous) }`, run inside each
 *   write that changes a record of `entity`, also through another trigger. With
 *   `*runBatch(context, changes)` it runs once for all of them, of any entity if
 *   `entity` is omitted;
 * - `jobs`: `{ name, watches, *run(context) }`, idempotent work that the server
 *   runs for each project: each minute, and before a read once a record of an
 *   entity in `watches` has changed. One that returns `{ hasMore: true }` runs
 *   again in a new transaction. With `followsCalendar`, only a new local date or
 *   hour gives it other work, so it runs each quarter hour and when the project changes;
 * - `auditActions`: its actions by topic. Those under `other` have no filter;
 * - `reminderKinds`.
 */
const modules = [
  { entities: [counters, media] },
  projects,
  reminders,
  orders,
  shifts,
  patrol,
  logbook,
  checks,
  contractors,
  documents,
  units,
  billing,
  charges,
  meters,
  payments,
  restores,
  bank,
  ledger,
  inbox,
  notices,
  mail,
  { auditActions: { files: ['recordsImported', 'recordsExported'] } },
];

const collectDefinitions = key =>
  modules.flatMap(definition => definition[key] ?? []);
const indexByName = items =>
  Object.fromEntries(items.map(item => [item.name, item]));

const actionsByTopic = {};
for (const [topic, actions] of collectDefinitions('auditActions').flatMap(
  Object.entries,
)) {
  (actionsByTopic[topic] ??= []).push(...actions);
}

export const auditActions = Object.values(actionsByTopic).flat();
export const auditTopics = Object.fromEntries(
  Object.entries(actionsByTopic).filter(([topic]) => topic !== 'other'),
);
export const reminderKinds = collectDefinitions('reminderKinds');
export const entities = indexByName([
  defineAuditEntries(auditTopics),
  ...collectDefinitions('entities'),
]);
export const commands = indexByName(collectDefinitions('commands'));
export const triggers = indexTriggers(collectDefinitions('triggers'));
export const jobs = collectDefinitions('jobs');
