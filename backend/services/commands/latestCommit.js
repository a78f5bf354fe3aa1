// A project's latest commit in this process is `{ epochId, sequence, counters }`. It saves the
// next commit two reads, and that commit's guard on the sequence proves them still valid.

export const getChangeSeq = ({ sequence }) => sequence?.changeSeq ?? 0;

/**
 * Returns `access` at a sequence no older than `latestCommit`'s, or null if it must be read again.
 * An idempotency key that has been stored since then fails the commit as a duplicate.
 */
export function advanceAccess(access, latestCommit) {
  if (!latestCommit || getChangeSeq(access) >= getChangeSeq(latestCommit)) {
    return access;
  }
  const { epochId, sequence } = latestCommit;
  const { members, projects } = sequence.entitySeqs;
  return access.epoch.id === epochId &&
    Math.max(members, projects) <= getChangeSeq(access)
    ? { ...access, sequence }
    : null;
}

/** Copies the counters of `latestCommit`, by id, if nothing has been committed between it and `access`. */
export const copyCounters = (access, latestCommit) =>
  new Map(
    access.epoch.id === latestCommit?.epochId &&
      getChangeSeq(access) === getChangeSeq(latestCommit)
      ? latestCommit.counters
      : [],
  );
