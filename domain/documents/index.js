import { createDocument, editDocument, withdrawDocument } from './commands.js';
import { documents } from './entity.js';
import { remindOfExpiry } from './jobs.js';

export default {
  entities: [documents],
  commands: [createDocument, editDocument, withdrawDocument],
  jobs: [remindOfExpiry],
  auditActions: {
    other: [
      'documentAdded',
      'documentRenewed',
      'documentExpiryChanged',
      'documentWithdrawn',
    ],
  },
  reminderKinds: ['document-expiring', 'document-expired'],
};
