// What must hold of a project's stored money, computed without domain/.
export const LEDGER_TABLES = [
  'units',
  'residents',
  'bills',
  'receipts',
  'payments',
  'credits',
  'paymentExceptions',
  'cashBalances',
  'ledgerEntries',
];

const sumField = (rows, field, isIncluded = () => true) =>
  rows.filter(isIncluded).reduce((sum, row) => sum + row[field], 0);

const sumHeld = exceptions =>
  sumField(exceptions, 'amountCents') -
  sumField(exceptions, 'appliedCents') -
  sumField(exceptions, 'refundedCents') -
  sumField(exceptions, 'reversedCents');

/** The money that was refunded or transferred before its receipt was reversed, and was then billed. */
export const sumRecovered = bills =>
  bills
    .filter(({ sourceReceiptId }) => sourceReceiptId)
    .reduce(
      (sum, bill) =>
        sum + bill.amountCents - sumField(bill.adjustments, 'amountCents'),
      0,
    );

function compareBill({ payments }, { id, amountCents, paidCents, status }) {
  const expectedStatus = { [amountCents]: 'paid', 0: 'unpaid' }[paidCents];
  return [
    [
      `paidCents of bill ${id}`,
      paidCents,
      sumField(payments, 'amountCents', ({ billId }) => billId === id),
    ],
    [
      `status of bill ${id}`,
      status === 'void' ? 'unpaid' : status,
      expectedStatus ?? 'partial',
    ],
    [`range of bill ${id}`, paidCents >= 0 && paidCents <= amountCents, true],
  ];
}

function compareAccount({ bills, credits, ledgerEntries }, { id }) {
  const isOwn = ({ residentId }) => residentId === id;
  const openBills = bills.filter(bill => isOwn(bill) && !bill.closedAt);
  const hasIdleCredit = credits.some(
    credit =>
      isOwn(credit) &&
      credit.remainingCents > 0 &&
      openBills.some(({ issuedOn }) => issuedOn >= credit.paidOn),
  );
  return [
    [
      `balance of account ${id}`,
      sumField(ledgerEntries, 'amountCents', isOwn),
      sumField(openBills, 'amountCents') -
        sumField(openBills, 'paidCents') -
        sumField(credits, 'remainingCents', isOwn),
    ],
    [`idle credit of account ${id}`, hasIdleCredit, false],
  ];
}

function compareTotals({ receipts, bills, credits, paymentExceptions }) {
  const movements = receipts.filter(
    ({ exceptionId, postedCents }) => !exceptionId || postedCents === 0,
  );
  const isRefund = ({ kind }) => kind.startsWith('refund');
  return [
    'money received',
    sumField(movements, 'amountCents', receipt => !isRefund(receipt)) +
      sumRecovered(bills),
    sumField(bills, 'paidCents') +
      sumField(credits, 'remainingCents') +
      sumHeld(paymentExceptions) -
      sumField(movements, 'amountCents', isRefund),
  ];
}

/** Lists a message for each invariant that `tables`, the rows of LEDGER_TABLES by name, break. */
export const listLedgerViolations = tables =>
  [
    ...tables.bills.flatMap(bill => compareBill(tables, bill)),
    ...tables.residents.flatMap(resident => compareAccount(tables, resident)),
    ...tables.cashBalances.map(({ id, cashCents }) => [
      `cash of ${id}`,
      cashCents,
      sumField(
        tables.receipts,
        'cashCents',
        ({ collectorId, handoverId }) => collectorId === id && !handoverId,
      ),
    ]),
    ...tables.units.map(({ id, ownerId, ownerName }) => [
      `ownerName of unit ${id}`,
      ownerName,
      tables.residents.find(resident => resident.id === ownerId)?.name,
    ]),
    compareTotals(tables),
    [
      'count of receipt numbers',
      new Set(tables.receipts.flatMap(({ receiptNo }) => receiptNo ?? [])).size,
      tables.receipts.filter(({ postedCents }) => postedCents !== 0).length,
    ],
  ]
    .filter(([, actual, expected]) => actual !== expected)
    .map(([name, actual, expected]) => `${name} is ${actual}, not ${expected}`);

/** Resolves to the project's rows of LEDGER_TABLES, by name. */
export async function readLedgerTables({ models }, projectId) {
  const tables = {};
  for (const table of LEDGER_TABLES) {
    tables[table] = await models.find(table, { filter: { projectId } });
  }
  return tables;
}
