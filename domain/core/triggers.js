const MAX_TRIGGER_DEPTH = 8;
const NO_TRIGGERS = [];

/** Returns `{ recordTriggers, batchTriggers }`, the first by entity. Each trigger has its `index` in `triggers`. */
export function indexTriggers(triggers) {
  const recordTriggers = new Map();
  const batchTriggers = [];
  triggers.forEach(({ entity, run, runBatch }, index) => {
    if (run) {
      const others = recordTriggers.get(entity) ?? NO_TRIGGERS;
      recordTriggers.set(entity, [...others, { index, run }]);
    } else {
      batchTriggers.push({ index, entity, runBatch });
    }
  });
  return { recordTriggers, batchTriggers };
}

/**
 * Returns the generator `runTriggers(context)`, which runs the triggers of `indexTriggers` on the
 * changes in `context.records`, and again on what they change. A trigger that runs again on a
 * record gets the state that it last saw as `previous`.
 */
export function createTriggerRunner({ recordTriggers, batchTriggers }) {
  // By change: the state of its record that each trigger last saw, at the trigger's index.
  const seenStates = new Map();

  /** Returns the record's change since the trigger at `index` last saw it, or null. */
  function takeChange({ records }, index, { entity, record: { id } }) {
    // A flush inside a trigger has run every trigger on the changes that it removed.
    const change = records.getChange(entity, id);
    const states = seenStates.get(change) ?? [];
    const previous = states[index] ?? change?.previous;
    if (!change || previous === change.record) {
      return null;
    }
    states[index] = change.record;
    seenStates.set(change, states);
    return { entity, record: change.record, previous };
  }

  function* runRound(context) {
    const changes = context.records.listChanges();
    const changedEntities = new Set();
    for (const listed of changes) {
      changedEntities.add(listed.entity);
      for (const { index, run } of recordTriggers.get(listed.entity) ??
        NO_TRIGGERS) {
        const change = takeChange(context, index, listed);
        if (change) {
          yield* run(context, change.record, change.previous);
        }
      }
    }
    for (const { index, entity, runBatch } of batchTriggers) {
      if (!entity || changedEntities.has(entity)) {
        const batch = changes
          .filter(listed => !entity || listed.entity === entity)
          .map(listed => takeChange(context, index, listed))
          .filter(Boolean);
        if (batch.length > 0) {
          yield* runBatch(context, batch);
        }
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
