import { defineDateInterval } from './fragments.js';

const payments = {
  table: 'receipts',
  scope:
    "paid_on BETWEEN $from AND $to AND kind IN ('receipt', 'reversal') AND posted_cents <> 0",
  sortColumn: 'at',
  figures: { receivedCents: { value: 'posted_cents' } },
  dimensions: {
    interval: defineDateInterval('paid_on'),
    collector: { key: 'collector_id' },
  },
};

export default { payments };
