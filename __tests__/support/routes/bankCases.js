import { BANK_HEADER, importBankRows } from '../modules/bank.js';
import { FINANCE } from './callers.js';
import { createName, TODAY } from './fixture.js';
import { defineRecord } from './readCases.js';
import { defineCase } from './requests.js';

const buildRow = ({ secrets }) => [
  TODAY,
  secrets.ownerName,
  createName(),
  '10.00',
];

const createLine = async fixture =>
  (await importBankRows(fixture.manager, [buildRow(fixture)]))[0];

export const BANK_CASES = [
  defineRecord('/bank-lines', 'a bank line', FINANCE, createLine),
  defineRecord('/bank-statements', 'a bank file', FINANCE, async fixture => ({
    id: (await createLine(fixture)).statementIds[0],
  })),
  defineCase('GET /exports/bank-lines', FINANCE),
  defineCase('GET /imports/bank-lines/template', FINANCE),
  ['', '/preview'].map(suffix =>
    defineCase(`POST /imports/bank-lines${suffix}`, FINANCE, fixture => ({
      file: `${BANK_HEADER}\n${buildRow(fixture)}`,
    })),
  ),
  defineCase('POST /bank-lines/post', FINANCE, async fixture => {
    const { id: unitId, ownerId: residentId } = await fixture.create('/units');
    const { id } = await createLine(fixture);
    return { body: { lines: [{ id, unitId, residentId }] } };
  }),
  defineCase('POST /bank-lines/ignore', FINANCE, async fixture => ({
    body: { lineIds: [(await createLine(fixture)).id] },
  })),
].flat(Infinity);
