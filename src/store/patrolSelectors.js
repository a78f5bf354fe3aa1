const activeRunsByRecordMap = new WeakMap();

function listActiveRuns(recordMap) {
  if (!activeRunsByRecordMap.has(recordMap)) {
    activeRunsByRecordMap.set(
      recordMap,
      [...recordMap.values()].filter(({ status }) => status === 'active'),
    );
  }
  return activeRunsByRecordMap.get(recordMap);
}

/** The signed-in user's active run, if any. */
export const selectActiveRun = ({ records, session }) =>
  listActiveRuns(records.patrolRuns.openPart).find(
    ({ guardId }) => guardId === session?.user.id,
  );

/** The run that the user started as `runId`. It has another id if the server stored it as a second run. */
export function selectOwnRun({ records, session }, runId) {
  const isOwn = run => Boolean(session) && run?.guardId === session.user.id;
  const named = records.patrolRuns.get(runId);
  return isOwn(named)
    ? named
    : [...records.patrolRuns.values()].find(
        run => run.originalRunId === runId && isOwn(run),
      );
}
