export const findRecords = (models, projectId, entity, query = {}) =>
  models.find(entity, {
    ...query,
    filter: Object.assign({}, query.filter, { projectId }),
  });

export async function getRecord(models, projectId, entity, id) {
  const [record] = await models.find(entity, {
    filter: { projectId, id: id ?? null },
  });
  return record ?? null;
}

/** Runs a domain generator to its end. `models` resolves its reads, and `onFlush` gets each flushed batch. */
export async function resolveReads(models, projectId, generator, onFlush) {
  function resolveStep({ entity, id, query, ...batch }) {
    if (batch.changes) {
      return onFlush(batch);
    }
    return query
      ? findRecords(models, projectId, entity, query)
      : getRecord(models, projectId, entity, id);
  }
  let step = generator.next();
  while (!step.done) {
    step = generator.next(await resolveStep(step.value));
  }
  return step.value;
}
