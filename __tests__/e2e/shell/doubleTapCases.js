import { readdirSync } from 'node:fs';

const modules = await Promise.all(
  readdirSync(new URL('doubleTaps', import.meta.url)).map(
    name => import(`./doubleTaps/${name}`),
  ),
);

/**
 * The `<AREA>_CASES` that the files in doubleTaps/ export.
 *
 * By title: `runCase(community, openApp)`. `openApp(client, path, contextOptions)` resolves to
 * `{ page, doubleTap }`. A case calls `doubleTap(locator, actionName, requestCount = 1)` on each
 * control that changes a record. `actionName` is a literal: the registered command, or the kind of
 * the order event, that the control sends.
 */
export const DOUBLE_TAP_CASES = Object.fromEntries(
  modules
    .flatMap(Object.entries)
    .filter(([name]) => name.endsWith('_CASES'))
    .flatMap(([, cases]) => Object.entries(cases)),
);
