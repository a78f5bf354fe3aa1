const MAX_TRIGGER_DEPTH = 8;

/**
 * Returns the generator `runTriggers(context)`, which runs `triggers` on the changes in
 * `context.records`, and again on what they change. A trigger that runs again on a record gets
 * the state that it last saw as `previous`.
 */
export function createTriggerRunner(triggers) {
  const seenStates = new Map();

  /** Returns the record's change since `trigger` last saw it, or null. */
  function takeChange({ records }, trigger, { entity, record: { id } }) {
    // A flush inside a trigger has run every trigger on the changes that it removed.
    const change = records.getChange(entity, id);
    const key = `${triggers.indexOf(trigger)}:${entity}:${id}`;
    const previous = seenStates.get(key) ?? change?.previous;
    if (!change || previous === change.record) {
      return null;
    }
    seenStates.set(key, change.record);
    return { ...change, previous };
  }

  /** Returns whether any trigger ran. */
  function* runRound(context) {
    const changes = context.records.listChanges();
    let hasRun = false;
    for (const listed of changes) {
      for (const trigger of triggers) {
        const change =
          trigger.run &&
          trigger.entity === listed.entity &&
          takeChange(context, trigger, listed);
        if (change) {
          hasRun = true;
          yield* trigger.run(context, change.record, change.previous);
        }
      }
    }
    for (const trigger of triggers.filter(({ runBatch }) => runBatch)) {
      const batch = changes
        .filter(({ entity }) => entity === (trigger.entity ?? entity))
        .map(listed => takeChange(context, trigger, listed))
        .filter(Boolean);
      if (batch.length > 0) {
        hasRun = true;
        yield* trigger.runBatch(context, batch);
      }
    }
    return hasRun;
  }

  return function* runTriggers(context) {
    for (let depth = 0; yield* runRound(context); depth++) {
      if (depth === MAX_TRIGGER_DEPTH) {
        throw new Error(`Triggers still change records at depth ${depth}`);
      }
    }
    seenStates.clear();
  };
}
