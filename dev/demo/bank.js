import { bankImporter } from '@estatecrew/domain/bank/importer.js';
import { getBalanceCents } from '@estatecrew/domain/billing/rules.js';
import { addDays, toLocalDate } from '@estatecrew/domain/core/time.js';
import { applyRows } from '@estatecrew/domain/imports/batch.js';
import { parseSheets } from '@estatecrew/domain/imports/rows.js';
import { formatDecimal, sumCents } from '@estatecrew/domain/money/money.js';
import { commands } from '@estatecrew/domain/registry.js';
import Papa from 'papaparse';

const HEADER = ['Date', 'Payer', 'Description', 'Amount'];
const FILE_OWNER_COUNT = 6;

// Each returns a payer and a note, as one of the ways in which people fill in a transfer.
const STYLES = [
  ({ owner }) => [owner.name, `${owner.paymentReference} fees`],
  ({ owner, tower, room }) => [owner.name, `t${tower} ${room} fee+water`],
  ({ owner }) => [owner.name, 'STANDING ORDER'],
  ({ tower, room }) => ['Oak Lettings Ltd', `Flat ${room}, Tower ${tower}`],
  ({ tower, room }) => ['Ben Baker', `${tower}-${room}`],
  ({ owner }) => [owner.name, `${owner.paymentReference} in advance`],
];

/** The rows of transfers from the debtors that follow the first `offset`. The last pays a surplus. */
async function listOwnerRows({ listRecords, project }, offset, date) {
  const bills = await listRecords('bills', { filter: { closedAt: null } });
  const residents = await listRecords('residents');
  const debtors = (await listRecords('units', { sort: ['sortKey'] }))
    .map(({ building, room, ownerId }) => ({
      room,
      tower: building.replace(/\D/g, ''),
      owner: residents.find(({ id }) => id === ownerId),
      cents: sumCents(
        bills.filter(bill => bill.residentId === ownerId),
        getBalanceCents,
      ),
    }))
    .filter(({ cents, owner }) => cents > 0 && owner.name);
  return debtors
    .slice(offset, offset + FILE_OWNER_COUNT)
    .map((debtor, index) => {
      const [payer, note] = STYLES[index](debtor);
      const cents = debtor.cents + (index === STYLES.length - 1 ? 50_000 : 0);
      return [
        date,
        payer.toUpperCase(),
        note,
        formatDecimal(cents, project.currency),
      ];
    });
}

export async function seedBank(demo) {
  const { services, project, users, now, clock, runCommand, listRecords } =
    demo;
  const date = addDays(toLocalDate(now, project.timeZone), -1);
  const rows = [
    HEADER,
    ...(await listOwnerRows(demo, 0, date)),
    [date, 'HARBOUR HOLDINGS', 'Tower 2 701 and 702', '378.72'],
    [date, 'CASH DEPOSIT', '', '500.00'],
    [date, 'BANK', 'INTEREST', '3.12'],
  ].map((cells, index) => ({ rowNumber: index + 1, cells }));
  const parsed = parseSheets(bankImporter, [{ rows }], {
    project: { ...project, locale: 'en' },
  });
  clock.setNow(now);
  await services.transactions.runOperation(
    { projectId: project.id, userId: users.manager.id },
    context =>
      applyRows(
        context,
        { entity: 'bankLines', importer: bankImporter },
        parsed,
        {
          fileName: 'statement.csv',
        },
      ),
  );
  const [interest] = await listRecords('bankLines', {
    filter: { text: 'INTEREST' },
  });
  await runCommand('manager', now, commands.ignoreBankLines, {
    lineIds: [interest.id],
  });
}

/** A CSV file to import: it overlaps the stored lines, and adds today's transfers and money out. */
export async function createBankFile(demo) {
  const { project, now, listRecords } = demo;
  const today = toLocalDate(now, project.timeZone);
  const storedLines = await listRecords('bankLines', {
    sort: ['date', 'rowNumber'],
    limit: 3,
  });
  return Papa.unparse([
    [`Account statement: ${project.name}`],
    HEADER,
    ...storedLines.map(({ date, payerName, text, amountCents }) => [
      date,
      payerName,
      text,
      formatDecimal(amountCents, project.currency),
    ]),
    ...(await listOwnerRows(demo, FILE_OWNER_COUNT, today)),
    [today, 'CITY LIFTS LTD', 'Invoice 20418', '-1280.00'],
  ]);
}
