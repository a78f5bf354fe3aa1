// A column is `{ type, getValue?, labelPrefix?, reference?, titleKey? }` under a name. Its value is the
// record's field of that name and its title `columns.<name>`, unless `getValue(record)` or `titleKey` is given.

export const TEXT = { type: 'text' };
export const NUMBER = { type: 'number' };
export const MONEY = { type: 'money' };
export const DATE = { type: 'date' };
export const TIME = { type: 'time' };

/** Shows the text `<labelPrefix>.<value>`, or the value itself if there is none. */
export const defineEnumColumn = labelPrefix => ({ ...TEXT, labelPrefix });

/** The value is the id of a record of `entity`, which `formatRecord` names. */
export const defineReference = (entity, formatRecord) => ({
  ...TEXT,
  reference: { entity, formatRecord },
});

export const BOOLEAN = defineEnumColumn('booleans');
export const MEMBER = defineReference('members', ({ name }) => name);
export const AREA = defineReference('areas', ({ name }) => name);
export const DEVICE = defineReference(
  'devices',
  ({ code, name }) => `${code} · ${name}`,
);
