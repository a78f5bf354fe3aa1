/** Work that sets the text `field` of a record that matches `isEditable`. */
export const defineEdit = (weights, command, field, isEditable) => ({
  weights,
  plan({ pickRecord, tag, member }) {
    const record = pickRecord(
      command.entity,
      each => isEditable?.(each, member) ?? true,
    );
    const hasTag = row => Object.values(row).includes(tag);
    return (
      record && {
        command,
        recordId: record.id,
        payload: { [field]: tag },
        findEffects: ({ revisions, orders }) => [
          ...revisions.filter(
            ({ before, after }) =>
              after.id === record.id && hasTag(after) && !hasTag(before),
          ),
          // The edit of a closed order is posted as a note.
          ...orders
            .flatMap(({ events }) => events)
            .filter(({ kind, text }) => kind === 'note' && text === tag),
        ],
      }
    );
  },
});

/** Work that creates a record with the payload of `buildPayload(context)`, if there is one. */
export const defineCreation = (weights, command, buildPayload) => ({
  weights,
  plan(context) {
    const { newId } = context;
    const payload = buildPayload(context);
    return (
      payload && {
        command,
        recordId: newId,
        payload,
        findEffects: database =>
          database[command.entity]
            .filter(({ id }) => id === newId)
            .map(({ photoKey }) => ({ photoKeys: [photoKey] })),
      }
    );
  },
});

/** The commits of the command `localId`, for one that leaves no unique value. */
export const findCommits = ({ commandKeys }, localId) =>
  commandKeys.filter(({ key }) => key === localId);

/**
 * Work that a user tries once on a record that matches `isTarget(record, member)`. Its commit counts
 * only if the record ends in a state that matches `isDone`, where no other work undoes that.
 */
export const defineChange = (
  weights,
  command,
  { isTarget = () => true, buildPayload = () => ({}), isDone = () => true },
) => ({
  weights,
  plan(context) {
    const { pickRecord, isFirstAttempt, member } = context;
    const record = pickRecord(command.entity, each => isTarget(each, member));
    return (
      record &&
      isFirstAttempt(`${command.name} ${record.id}`) && {
        command,
        recordId: record.id,
        payload: buildPayload(context, record),
        findEffects: (database, localId) =>
          findCommits(database, localId).filter(() =>
            isDone(database[command.entity].find(({ id }) => id === record.id)),
          ),
      }
    );
  },
});
