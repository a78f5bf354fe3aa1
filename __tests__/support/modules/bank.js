import { createCsv, postImport } from './spreadsheets.js';

export const BANK_HEADER = ['Date', 'Payer', 'Description', 'Amount'];

/** Resolves to every bank line of the client's project, in the order of its file. */
export async function listBankLines(client) {
  const lines = [];
  let cursor = '';
  do {
    const { body } = await client.request(
      'GET',
      `/bank-lines?limit=200&cursor=${cursor}`,
    );
    lines.push(...body.data);
    cursor = body.nextCursor;
  } while (cursor);
  return lines.sort((first, second) => first.rowNumber - second.rowNumber);
}

/** Imports `rows` under BANK_HEADER, and resolves to the lines that this adds. */
export async function importBankRows(client, rows) {
  const storedIds = new Set((await listBankLines(client)).map(({ id }) => id));
  await postImport(client, 'bank-lines', createCsv([BANK_HEADER, ...rows]));
  return (await listBankLines(client)).filter(({ id }) => !storedIds.has(id));
}

const GIVEN_NAMES =
  'Ana Ben Carla Dev Elif Femi Gus Hana Ivo Jun Kai Lena Milo Noor Oscar Pia Raj Sara Tom Uma'.split(
    ' ',
  );
const NAME_SYLLABLES =
  'ba del fo gar hu ki lo mar ne os pe ri sa to vi wen'.split(' ');

const drawName = ({ pickItem }) =>
  `${pickItem(GIVEN_NAMES)} ${[1, 2, 3].map(() => pickItem(NAME_SYLLABLES)).join('')}`;

/** A unit list of towers with 100 flats each. Some owners share a name. */
export const drawTowerRows = (random, unitCount) => [
  ['Building', 'Room', 'Owner'],
  ...Array.from({ length: unitCount }, (_row, index) => [
    `Tower ${Math.floor(index / 100) + 1}`,
    `${Math.floor((index % 100) / 4) + 1}0${(index % 4) + 1}`.padStart(4, '0'),
    index % 40 ? drawName(random) : 'John Smith',
  ]),
];

const LABELS = [
  'B-R',
  'B/R',
  'B R',
  'B#R',
  'TB-R',
  'tB R',
  'Tower B R',
  'TOWERB FLAT R',
  'Twr B, Apt. R',
  'flat R tower B',
  'Unit R of Tower B',
  'B栋R室',
  'B号楼R',
];
const NOTES = [
  'L',
  'L fee+water',
  'mgmt fee L',
  'L Dec 2026',
  '12/2026 fees L',
  'L 3 months',
  'paid 2026-12-05 L',
  'L / 302.40',
  'L，12月物业费',
];
const OTHER_NOTES = [
  '',
  'fees',
  'STANDING ORDER',
  'fees 1-12',
  '2026-12-01',
  'INV 2026-1-1012',
  'acct 11-1012-3',
  'tel 555 0101',
  '1,204.00',
];

/**
 * Draws the `payer` and `note` of a transfer for `unit` as people type them, and whether they
 * are `isIdentified` by a label or by the owner's `paymentReference`.
 */
export function drawTransfer(random, unit, paymentReference) {
  const { pickItem, pickKey } = random;
  const [givenName, familyName] = unit.ownerName.split(' ');
  const kind = pickKey({ label: 6, reference: 2, other: 2 });
  const label = pickItem(LABELS).replace(/B(?=\W|$)|R(?!B)/g, letter =>
    letter === 'B'
      ? unit.building.slice(6)
      : pickItem([unit.room, Number(unit.room)]),
  );
  const reference = paymentReference.replace('-', pickItem(['-', ' ', '']));
  return {
    isIdentified: kind !== 'other',
    payer: pickItem([
      unit.ownerName,
      `${familyName} ${givenName}`.toUpperCase(),
      `MR ${givenName[0]} ${familyName}`,
      `${familyName} Holdings Ltd`,
    ]),
    note:
      kind === 'other'
        ? pickItem(OTHER_NOTES)
        : pickItem(NOTES).replace(
            'L',
            kind === 'label'
              ? label
              : pickItem([reference, reference.toLowerCase()]),
          ),
  };
}
