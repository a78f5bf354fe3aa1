const MAX_TRIGGER_DEPTH = 8;

/**
 * Returns the generator `runTriggers(context)`, which runs `triggers` on the changes in
 * `context.records`, and again on what they change. A trigger that runs again on a record gets
 * the state that it last saw as `previous`.
 */
export function createTriggerRunner(triggers) {
  // By trigger: the state that it last saw of each change's record.
  const seenStates = new Map();

  /** Returns the record's change since `trigger` last saw it, or null. */
  function takeChange({ records }, trigger, { entity, record: { id } }) {
    // A flush inside a trigger has run every trigger on the changes that it removed.
    const change = records.getChange(entity, id);
    if (!seenStates.has(trigger)) {
      seenStates.set(trigger, new Map());
    }
    const states = seenStates.get(trigger);
    const previous = states.get(change) ?? change?.previous;
    if (!change || previous === change.record) {
      return null;
    }
    states.set(change, change.record);
    return { entity, record: change.record, previous };
  }

  function* runRound(context) {
    const changes = context.records.listChanges();
    const changesByEntity = {};
    for (const change of changes) {
      (changesByEntity[change.entity] ??= []).push(change);
    }
    for (const [entity, group] of Object.entries(changesByEntity)) {
      const entityTriggers = triggers.filter(
        trigger => trigger.entity === entity && trigger.run,
      );
      for (const listed of group) {
        for (const trigger of entityTriggers) {
          const change = takeChange(context, trigger, listed);
          if (change) {
            yield* trigger.run(context, change.record, change.previous);
          }
        }
      }
    }
    const batchTriggers = triggers.filter(
      ({ entity, runBatch }) =>
        runBatch && (!entity || changesByEntity[entity]),
    );
    for (const trigger of batchTriggers) {
      const batch = (trigger.entity ? changesByEntity[trigger.entity] : changes)
        .map(listed => takeChange(context, trigger, listed))
        .filter(Boolean);
      if (batch.length > 0) {
        yield* trigger.runBatch(context, batch);
      }
    }
  }

  return function* runTriggers(context) {
    const { countWrites } = context.records;
    for (let depth = 0, seenCount = 0; seenCount < countWrites(); depth++) {
      if (depth === MAX_TRIGGER_DEPTH) {
        throw new Error(`Triggers still change records at depth ${depth}`);
      }
      seenCount = countWrites();
      yield* runRound(context);
    }
    seenStates.clear();
  };
}
