import billing from './billing/index.js';
import checks from './checks/index.js';
import { auditEntries } from './core/audit.js';
import { counters } from './core/sequences.js';
import { media } from './core/media.js';
import orders from './orders/index.js';
import patrol from './patrol/index.js';
import payments from './payments/index.js';
import projects from './projects/index.js';
import reminders from './reminders/index.js';
import units from './units/index.js';

/**
 * A module lists any of:
 * - `entities` (core/entity.js) and `commands` (core/command.js);
 * - `triggers`: `{ entity, *run(context, record, previous) }`, run inside each
 *   write that changes a record of another module's `entity`;
 * - `jobs`: `{ name, watches, *run(context) }`, idempotent work that the server
 *   runs for each project: each minute, and before a read once a record of an
 *   entity in `watches` has changed.
 */
const modules = [
  { entities: [auditEntries, counters, media] },
  projects,
  reminders,
  orders,
  patrol,
  checks,
  units,
  billing,
  payments,
];

const collectDefinitions = key =>
  modules.flatMap(definition => definition[key] ?? []);
const indexByName = items =>
  Object.fromEntries(items.map(item => [item.name, item]));

export const entities = indexByName(collectDefinitions('entities'));
export const commands = indexByName(collectDefinitions('commands'));
export const triggers = collectDefinitions('triggers');
export const jobs = collectDefinitions('jobs');
