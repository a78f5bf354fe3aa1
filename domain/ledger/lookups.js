/** Groups `items` into a Map by their `field`. */
export function groupByField(items, field) {
  const groups = new Map();
  for (const item of items) {
    const group = groups.get(item[field]);
    if (group) {
      group.push(item);
    } else {
      groups.set(item[field], [item]);
    }
  }
  return groups;
}

/** Finds the `entity` records that match `filter` and whose `field` is one of `values`, in at most one read. */
export function* findByValues({ records }, entity, field, values, filter) {
  const operands = [...new Set(values)];
  if (operands.length === 0) {
    return [];
  }
  // A query with only equalities is a prepared statement, and shares a group commit's reads.
  const condition = operands.length === 1 ? operands[0] : { in: operands };
  return yield* records.find(entity, {
    filter: { [field]: condition, ...filter },
  });
}

/** Returns a Map by id of the `entity` records with `ids`. */
export function* loadByIds(context, entity, ids) {
  const found =
    new Set(ids).size === 1
      ? [yield* context.records.get(entity, ids[0])].filter(Boolean)
      : yield* findByValues(context, entity, 'id', ids);
  return new Map(found.map(record => [record.id, record]));
}

/** Lists the unpaid and partly paid bills of the account `residentId`. */
export const findOpenBills = ({ records }, residentId) =>
  records.find('bills', { filter: { residentId, closedAt: null } });
