const serializeValue = value => JSON.stringify(value ?? null);

/** The `fields` that differ from `seenFields`. Sending only these keeps a colleague's edit of the others. */
export const pickChangedFields = (fields, seenFields) =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        serializeValue(value) !== serializeValue(seenFields[name]),
    ),
  );
