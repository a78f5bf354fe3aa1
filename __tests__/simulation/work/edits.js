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
        findEffects: ({ revisions }) =>
          revisions.filter(
            ({ before, after }) => hasTag(after) && !hasTag(before),
          ),
      }
    );
  },
});
