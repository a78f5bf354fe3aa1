import { AMOUNT } from '../reports/figures.js';

export default {
  payments: { entity: 'payments', figures: { receivedCents: AMOUNT } },
};
