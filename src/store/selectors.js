import { createPredicate, runQuery } from '@estatecrew/domain/core/query.js';
import {
  countActions,
  findHeldItems,
  hasFailed,
  listUnsentItems,
} from '../services/queue/queueOrder.js';

export {
  countActions,
  groupByAction,
  hasFailed,
} from '../services/queue/queueOrder.js';

export const selectProject = ({ records, projectId }) =>
  records.projects.get(projectId);

/** The origin of links for other people: the server's `PUBLIC_URL`, or else the address that this app uses. */
export const selectPublicUrl = ({ publicUrl, settings }) =>
  publicUrl ?? settings.serverUrl;

export const selectMember = ({ records, session }) =>
  records.members.get(session?.user.id);

const excludesClosed = filter =>
  filter?.closedAt === null || Boolean(filter?.and?.some(excludesClosed));

/**
 * Creates a selector of the result of `query` on `entity`. It tests only the pages
 * that changed since its last call, and returns the same array while its matches are the same.
 * With `closedAt: null`, it does not wait for the closed records to load.
 */
export function createQuerySelector(entity, { filter, ...order }) {
  const isMatch = createPredicate(filter);
  const isOpenOnly = excludesClosed(filter);
  let last = { pages: [], pageMatches: [], matches: [], result: [] };
  return ({ records: { [entity]: recordMap } }) => {
    const { pages } = isOpenOnly ? recordMap.openPart : recordMap;
    if (pages !== last.pages) {
      const pageMatches = pages.map((page, index) =>
        page === last.pages[index]
          ? last.pageMatches[index]
          : page.filter(record => record && isMatch(record)),
      );
      const matches = [].concat(...pageMatches);
      const isUnchanged =
        matches.length === last.matches.length &&
        matches.every((record, index) => record === last.matches[index]);
      const result = isUnchanged ? last.result : runQuery(matches, order);
      last = { pages, pageMatches, matches, result };
    }
    return last.result;
  };
}

/** Creates a selector of the number of actions in `listItems(queueItems)`, counted once for each queue. */
function createCountSelector(listItems) {
  const counts = new WeakMap();
  return ({ queueItems }) => {
    if (!counts.has(queueItems)) {
      counts.set(queueItems, countActions(listItems(queueItems)));
    }
    return counts.get(queueItems);
  };
}

export const selectUnsyncedCount = createCountSelector(listUnsentItems);

/** The device's time in milliseconds at which the oldest unsent item was queued. */
export const selectOldestUnsentTime = ({ queueItems }) =>
  listUnsentItems(queueItems)[0]?.position ?? Infinity;

export const selectNotSentCount = createCountSelector(items => {
  const heldItems = findHeldItems(items);
  return items.filter(item => hasFailed(item) && !heldItems.has(item.localId));
});

export const selectEscalatedCount = createCountSelector(items =>
  items.filter(({ status }) => status === 'escalated'),
);
