import { ledgerEntries } from './entries.js';
import { lockCurrency, setPaymentInstructions } from './settings.js';

export default {
  entities: [ledgerEntries],
  commands: [setPaymentInstructions],
  triggers: [lockCurrency],
  auditActions: {
    fees: ['paymentInstructionsChanged', 'monthClosed', 'monthReopened'],
  },
};
