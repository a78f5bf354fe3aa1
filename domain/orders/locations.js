// A token is a number, one Chinese character, or a word.
const TOKEN_PATTERN = /\d+|[\u4e00-\u9fff]|[a-z\u00c0-\u1fff]+/g;

const tokenizeLocation = text =>
  ((text ?? '').normalize('NFKC').toLowerCase().match(TOKEN_PATTERN) ?? []).map(
    token => token.replace(/^0+(?=\d)/, ''),
  );

const listNumbers = tokens => tokens.filter(token => /^\d/.test(token));

const isSubset = (tokens, otherTokens) =>
  tokens.join('').length > 1 &&
  tokens.every(token => otherTokens.includes(token));

/**
 * Whether two orders name the same device, unit or location. Location texts match
 * when they hold the same numbers ("3-1204" and "Tower 3, room 1204"), or, with
 * fewer than two numbers, when one holds every token of the other.
 */
export function isSameLocation(first, second) {
  if (
    ['deviceId', 'unitId'].some(key => first[key] && first[key] === second[key])
  ) {
    return true;
  }
  const tokens = [first, second].map(order =>
    tokenizeLocation(order.locationText),
  );
  const numbers = tokens.map(listNumbers);
  return numbers[0].length > 1 && numbers[0].length === numbers[1].length
    ? numbers[0].join() === numbers[1].join()
    : isSubset(tokens[0], tokens[1]) || isSubset(tokens[1], tokens[0]);
}
