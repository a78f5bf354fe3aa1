import auth from '../screens/Auth/index.js';
import bank from '../screens/Bank/index.js';
import bills from '../screens/Bills/index.js';
import charges from '../screens/Charges/index.js';
import checks from '../screens/Checks/index.js';
import collection from '../screens/Collection/index.js';
import contractors from '../screens/Contractors/index.js';
import devices from '../screens/Devices/index.js';
import documents from '../screens/Documents/index.js';
import home from '../screens/Home/index.js';
import imports from '../screens/Imports/index.js';
import inbox from '../screens/Inbox/index.js';
import logbook from '../screens/Logbook/index.js';
import meters from '../screens/Meters/index.js';
import monthEnd from '../screens/MonthEnd/index.js';
import mail from '../screens/Mail/index.js';
import notices from '../screens/Notices/index.js';
import orders from '../screens/Orders/index.js';
import patrol from '../screens/Patrol/index.js';
import payments from '../screens/Payments/index.js';
import permissions from '../screens/Permissions/index.js';
import profile from '../screens/Profile/index.js';
import reminders from '../screens/Reminders/index.js';
import reports from '../screens/Reports/index.js';
import restores from '../screens/Restores/index.js';
import search from '../screens/Search/index.js';
import shifts from '../screens/Shifts/index.js';
import staff from '../screens/Staff/index.js';
import supervision from '../screens/Supervision/index.js';
import sync from '../screens/Sync/index.js';
import units from '../screens/Units/index.js';
import { registerScreens } from '../utils/screenRegistry.js';
import { createLazyComponent } from './createLazyComponent.js';

const addComponent = entry => ({
  ...entry,
  ...(entry.load && { Component: createLazyComponent(entry.load) }),
});

const addComponents = area =>
  Object.fromEntries(
    Object.entries(area).map(([slot, entries]) => [
      slot,
      entries.map(addComponent),
    ]),
  );

/**
 * An area lists what it adds to the app, by slot. Any entry may have `roles`
 * (managers always qualify) and `position`. `load` imports a component, which
 * the entry then has as `Component`; it stays out of the first screen's code.
 *
 * - `screens`: `{ name, path, load }`; its title is `screens.<name>`. Optional:
 *   - `page`: `{ group, position, roles?, labelKey?, isShown?({ projects, records, member }) }` makes it a tab of a sidebar entry.
 *   - `useBadgeCount()`: the count on its tab and its sidebar entry.
 *   - `detailOf`: the entity whose record `id` it shows. `getGroup(record)` names its sidebar entry.
 *   - `pane`: the screen that its ListScreen shows beside the table for the parameter `id`.
 *     With `true`, it is the record screen of the parameter `entity`. `paneParams` make it list a record that is opened from Home.
 * - `stages`: `{ name, load }`, the screens that RootNavigator shows while no project is open.
 * - `tiles`: `{ screen, params?, labelKey, icon, tone, isShown?({ records }) }`, a role's daily work on a phone's Home.
 *   `isShown` must not read a deferred entity, for which all of Home would wait.
 * - `counters`, `homeCards`: `{ name, Component }`, on Home. A card without content renders nothing.
 *   At a desk its `column` is "main" (the default), "plan" or "side", and `leadsColumn` puts it first.
 * - `homeActions`: `{ labelKey, icon, load }`, sheets that Home's header opens at a desk.
 * - `effects`: `{ name, load }`, mounted while a project is open.
 * - `imports`: `{ entity, listScreen, listParams?, icon }`, the tabs of Import.
 * - `monthEndSteps`: `{ name, titleKey, useStatus(params), load }`. The status is `{ isDone, hint, period? }`.
 *   The component fills Month-end, given `status`, `onPeriodChange` and, on a phone, a `header`.
 * - `profileSections`: `{ name, load }`, cards on Profile.
 * - `orderFields`, `orderLinks`: `{ name, load }`, given an order's `form` or the `order`.
 * - `supervisionSections`: `{ name, titleKey, icon, tone, useItems(now), describeItem }`, for the board and Home.
 *   `describeItem(item, { records, project, now })` returns `{ title, hint, memberIds?, since?, entity, recordId }`.
 *   Optional: `openLabelKey` of the button that opens the record, `onOpen(item, workspace)`, a phone's
 *   card as `Component`, and `isInformational`, which keeps the section off Home and out of the badge.
 * - `supervisionActions`: `{ sections, labelKey, isAllowed?(item), requirementKey? }`, with `run(items, workspace)`
 *   or `load`, a sheet given `{ records, onDone?, onClose }`. `scopes` default to "row" and "selection";
 *   on a phone, "section" is beside the heading and "card" below the row.
 * - `searchSources`: `{ entity, icon, tone, listScreen, describeMatch(record, context) }`, the groups of the
 *   search, titled `search.groups.<entity>`. A match is described as `{ title, hint, accessory?, onOpen? }`,
 *   and `context` is `{ search, records, member, project, today }`. `findMatches(context)` replaces
 *   the entity's list query, and `hasHistory` also searches the server. The group comes first if `isIdentifier(search)`.
 * - `queueDescriptions`: `{ entity, describeItem(item, { records, project, userId }), editItem?(item) }`,
 *   which describes a queue item as `{ title?, subtitle, lines }` (`title` defaults to
 *   `commands.<name>`), and opens it for editing (false asks for the general editor).
 *   Its `describeRecord(record, { records, project })` returns texts by label,
 *   which a conflict compares to show what changed.
 * - `deadlines`: `{ listDeadlines({ records, member, project, now }) }`, the local
 *   notifications to schedule, each `{ kind, at, title, body, entity, recordId }`.
 * - `openWork`: `{ labelKey, hintKey?, countOpenWork(records, userId) }`, shown before a removal.
 *   `fetchCount(api, userId)` counts on the server instead, `formatCount(count, project)` formats
 *   an amount, and `isTransferable: false` marks work that no successor takes over.
 */
export const AREAS = [
  home,
  search,
  orders,
  inbox,
  supervision,
  patrol,
  shifts,
  logbook,
  devices,
  checks,
  documents,
  contractors,
  collection,
  units,
  notices,
  mail,
  bills,
  payments,
  restores,
  bank,
  monthEnd,
  charges,
  meters,
  reminders,
  staff,
  imports,
  reports,
  profile,
  auth,
  permissions,
  sync,
].map(addComponents);

registerScreens(AREAS.flatMap(({ screens }) => screens ?? []));
