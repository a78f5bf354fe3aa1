import { includesFolded } from '../core/text.js';
import { parsePersonalText } from './cells.js';

const HAN_NAME_PATTERN = /^\p{Script=Han}+$/u;

const defineNamePart = aliases => ({
  aliases: aliases
    .split('|')
    .flatMap(alias => [alias, `owner ${alias}`, `owner's ${alias}`])
    .join('|'),
  createParser: () => parsePersonalText,
  isName: true,
  isInTemplate: false,
});

export const NAME_PART_COLUMNS = {
  firstName: defineNamePart(
    'first name|first names|given name|given names|forename|forenames|first',
  ),
  lastName: defineNamePart('last name|surname|family name|last|姓氏'),
};

/**
 * Returns `values` with `firstName` and `lastName` joined in `field`. Beside a last name alone,
 * `field` is the first name unless it contains that last name.
 */
export function joinNameParts({ firstName, lastName, ...values }, field) {
  const name = values[field];
  if (
    (firstName === undefined && lastName === undefined) ||
    (name && includesFolded(name, lastName ?? firstName ?? ''))
  ) {
    return values;
  }
  const parts =
    name && firstName && lastName
      ? [name]
      : [firstName ?? name, lastName ?? name].filter(Boolean);
  const fullName = parts.every(part => HAN_NAME_PATTERN.test(part))
    ? parts.reverse().join('')
    : parts.join(' ');
  return { ...values, [field]: fullName || null };
}
