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
