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

/** Runs a domain generator to its end, answering its reads from `models`. */
export async function resolveReads(models, projectId, generator) {
  let step = generator.next();
  while (!step.done) {
    const { entity, id, query } = step.value;
    step = generator.next(
      await (query
        ? findRecords(models, projectId, entity, query)
        : getRecord(models, projectId, entity, id)),
    );
  }
  return step.value;
}
