const RECEIPT_KINDS = "'receipt', 'reversal'";
const REFUND_KINDS = "'refund', 'refund-reversal'";

const defineMovement = (condition, value = 'amount_cents') => ({
  condition: `date >= $from AND ${condition}`,
  value,
});

const balances = {
  table: 'ledger_entries',
  scope: 'date <= $to',
  sortColumn: 'date',
  isAscending: true,
  figures: {
    openingCents: { condition: 'date < $from', value: 'amount_cents' },
    billedCents: defineMovement("kind = 'bill'"),
    adjustedCents: defineMovement(
      `kind NOT IN ('bill', ${RECEIPT_KINDS}, ${REFUND_KINDS})`,
    ),
    receivedCents: defineMovement(
      `kind IN (${RECEIPT_KINDS})`,
      '-amount_cents',
    ),
    refundedCents: defineMovement(`kind IN (${REFUND_KINDS})`),
    closingCents: { value: 'amount_cents' },
  },
  dimensions: {
    account: { key: 'resident_id' },
    // Earlier entries, receipts and refunds belong to no charge.
    charge: { key: 'CASE WHEN date >= $from THEN item END' },
  },
};

export default { balances };
