/**
 * A lossless encoding of JSON that is compact for many similar records.
 *
 * The values at one path, such as `orders[].events[].at`, form a column. A literal is
 * a primitive, `[length]` for an array, or `{ key: 0, … }` for an object. A depth-first
 * traversal numbers the columns and the distinct literals, and gives each value a token:
 *
 * - `NEW_LITERAL`: the next of its column's `literals`;
 * - `NEW_UUID`: the next 32 digits of `uuids`;
 * - `n` above those: literal number n;
 * - `-n`: the latest literal of column number n, counted from 1.
 *
 * `literals` and `tokens` hold a list for each column. A column's last token repeats.
 */

const NEW_LITERAL = 0;
const NEW_UUID = 1;
const FIRST_LITERAL_NUMBER = 2;
// The length of an instant. Shorter values equal those of other columns mostly by chance.
const MIN_COPIED_LENGTH = 24;
const LOWERCASE_UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const UUID_GROUPS = /(.{8})(.{4})(.{4})(.{4})(.{12})/g;
const ARRAY_ITEMS = Symbol('array items');

/** Returns `getColumn(parent, key)`, which appends a new column to `columns` on first use. */
const createColumnLookup = (columns, createState) => (parent, key) => {
  let column = parent?.children.get(key);
  if (!column) {
    column = {
      number: columns.length + 1,
      children: new Map(),
      latest: null,
      ...createState(columns.length),
    };
    columns.push(column);
    parent?.children.set(key, column);
  }
  return column;
};

function trimRepeats(tokens) {
  let { length } = tokens;
  while (length > 1 && tokens[length - 2] === tokens[length - 1]) {
    length--;
  }
  return tokens.slice(0, length);
}

/** Encodes `root`, which is plain JSON data, as `{ uuids, literals, tokens }`. */
export function encodeColumns(root) {
  const columns = [];
  const getColumn = createColumnLookup(columns, () => ({
    tokens: [],
    literals: [],
    shapes: [],
  }));
  const uuids = [];
  const arrayLiterals = [];
  // `{ literal, number, column }` by literal, where `column` is the one to copy it from.
  const uses = new Map();

  function addLiteral(column, literal) {
    const { latest } = column;
    const use =
      latest && latest.literal === literal ? latest : uses.get(literal);
    if (use) {
      const isCopy =
        typeof literal === 'string' &&
        literal.length >= MIN_COPIED_LENGTH &&
        use.column.latest === use;
      column.tokens.push(isCopy ? -use.column.number : use.number);
      if (!isCopy) {
        use.column = column;
      }
      column.latest = use;
    } else {
      const isUuid =
        typeof literal === 'string' && LOWERCASE_UUID.test(literal);
      (isUuid ? uuids : column.literals).push(literal);
      column.tokens.push(isUuid ? NEW_UUID : NEW_LITERAL);
      column.latest = {
        literal,
        number: FIRST_LITERAL_NUMBER + uses.size,
        column,
      };
      uses.set(literal, column.latest);
    }
  }

  function getShape({ shapes }, keys) {
    let shape = shapes.find(
      known =>
        known.keys.length === keys.length &&
        known.keys.every((key, index) => key === keys[index]),
    );
    if (!shape) {
      const literal = Object.fromEntries(keys.map(key => [key, 0]));
      shape = { keys, literal, fieldColumns: [] };
      shapes.push(shape);
    }
    return shape;
  }

  function addObject(column, object) {
    const keys = [];
    const values = [];
    for (const key in object) {
      const value = object[key];
      if (value !== undefined) {
        keys.push(key);
        values.push(value);
      }
    }
    const { literal, fieldColumns } = getShape(column, keys);
    addLiteral(column, literal);
    for (let index = 0; index < keys.length; index++) {
      fieldColumns[index] ??= getColumn(column, keys[index]);
      addValue(fieldColumns[index], values[index]);
    }
  }

  function addValue(column, value) {
    if (Array.isArray(value)) {
      addLiteral(column, (arrayLiterals[value.length] ??= [value.length]));
      value.forEach(item => addValue(getColumn(column, ARRAY_ITEMS), item));
    } else if (typeof value === 'object' && value !== null) {
      addObject(column, value);
    } else {
      addLiteral(column, value);
    }
  }

  addValue(getColumn(), root);
  return {
    uuids: uuids.join('').replace(/-/g, ''),
    literals: columns.map(({ literals }) => literals),
    tokens: columns.map(({ tokens }) => trimRepeats(tokens)),
  };
}

/** Returns the value that `encodeColumns` was given. */
export function decodeColumns({ uuids, literals, tokens }) {
  const columns = [];
  const getColumn = createColumnLookup(columns, index => ({
    tokens: tokens[index],
    literals: literals[index],
    tokenIndex: 0,
    literalIndex: 0,
  }));
  const uuidList = uuids.replace(UUID_GROUPS, '$1-$2-$3-$4-$5 ').split(' ');
  const knownLiterals = [];
  let uuidIndex = 0;

  function readLiteral(column) {
    const token =
      column.tokens[Math.min(column.tokenIndex++, column.tokens.length - 1)];
    if (token < 0) {
      return columns[-token - 1].latest;
    }
    if (token >= FIRST_LITERAL_NUMBER) {
      return knownLiterals[token - FIRST_LITERAL_NUMBER];
    }
    const literal =
      token === NEW_UUID
        ? uuidList[uuidIndex++]
        : column.literals[column.literalIndex++];
    knownLiterals.push(literal);
    return literal;
  }

  function readValue(column) {
    const literal = readLiteral(column);
    column.latest = literal;
    if (typeof literal !== 'object' || literal === null) {
      return literal;
    }
    if (Array.isArray(literal)) {
      const items = [];
      while (items.length < literal[0]) {
        items.push(readValue(getColumn(column, ARRAY_ITEMS)));
      }
      return items;
    }
    // A copy shares the literal's hidden class. Adding each key would make a hash table.
    const object = { ...literal };
    for (const key in literal) {
      object[key] = readValue(getColumn(column, key));
    }
    return object;
  }

  return readValue(getColumn());
}
