import { defineDateInterval } from './fragments.js';

const payments = {
  table: 'payments',
  scope: 'paid_on BETWEEN $from AND $to',
  sortColumn: 'at',
  figures: { receivedCents: { value: 'amount_cents' } },
  dimensions: {
    interval: defineDateInterval('paid_on'),
    collector: { key: 'collector_id' },
  },
};

export default { payments };
