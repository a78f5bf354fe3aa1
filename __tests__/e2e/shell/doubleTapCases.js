import { ADMINISTRATION_CASES } from './doubleTaps/administration.js';
import { CHECK_CASES } from './doubleTaps/checks.js';
import { FEE_CASES } from './doubleTaps/fees.js';
import { LOGBOOK_CASES } from './doubleTaps/logbook.js';
import { ORDER_CASES } from './doubleTaps/orders.js';
import { PATROL_CASES } from './doubleTaps/patrol.js';
import { SHIFT_CASES } from './doubleTaps/shifts.js';

/**
 * By title: `runCase(community, openApp)`. `openApp(client, path, contextOptions)` resolves to
 * `{ page, doubleTap }`. A case calls `doubleTap(locator, actionName, requestCount = 1)` on each
 * control that changes a record. `actionName` is a literal: the registered command, or the kind of
 * the order event, that the control sends.
 */
export const DOUBLE_TAP_CASES = {
  ...ORDER_CASES,
  ...PATROL_CASES,
  ...SHIFT_CASES,
  ...LOGBOOK_CASES,
  ...CHECK_CASES,
  ...FEE_CASES,
  ...ADMINISTRATION_CASES,
};
