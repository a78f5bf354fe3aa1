import {
  acceptRecoveredReceipts,
  dismissRecoveredReceipts,
} from './decisions.js';
import { recoveredReceipts, reportReceipts } from './recoveredReceipts.js';
import { confirmStaffList } from './staffCheck.js';

export default {
  entities: [recoveredReceipts],
  commands: [
    reportReceipts,
    acceptRecoveredReceipts,
    dismissRecoveredReceipts,
    confirmStaffList,
  ],
  auditActions: {
    fees: ['recoveredReceiptAccepted', 'recoveredReceiptDismissed'],
    staff: ['staffListConfirmed'],
    other: ['databaseRestored'],
  },
  reminderKinds: ['recovered-receipts'],
};
