import { CHECK_WORK } from './checks.js';
import { EQUIPMENT_WORK } from './equipment.js';
import { FEE_WORK } from './fees.js';
import { INBOX_WORK } from './inbox.js';
import { METER_WORK } from './meters.js';
import { LOGBOOK_WORK } from './logbook.js';
import { MONTH_END_WORK } from './monthEnd.js';
import { ORDER_WORK } from './orders.js';
import { PATROL_WORK } from './patrol.js';
import { RESTORE_WORK } from './restores.js';
import { SET_UP_WORK } from './setUp.js';
import { SHIFT_WORK } from './shifts.js';

/**
 * What users do, by name. `weights` says how often each role does it, with `any` for
 * all. `plan(context)` returns nothing, or the requests of `workspace.dispatchAll`. A
 * request's `findEffects(database, localId)` lists its traces on the server by a value that
 * is unique to it, each with whichever of `actorId`, `at` and `photoKeys` it records.
 * With `needsServer` the request is not queued, but sent through `workspace.runOnServer`.
 */
export const WORK = {
  ...ORDER_WORK,
  ...PATROL_WORK,
  ...SHIFT_WORK,
  ...LOGBOOK_WORK,
  ...CHECK_WORK,
  ...EQUIPMENT_WORK,
  ...FEE_WORK,
  ...INBOX_WORK,
  ...METER_WORK,
  ...RESTORE_WORK,
};

/** As WORK, for what managers and finance staff do less often. Each of their turns adds one. */
export const OFFICE_WORK = { ...SET_UP_WORK, ...MONTH_END_WORK };
