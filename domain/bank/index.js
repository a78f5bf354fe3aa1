import { ignoreBankLines, postBankLines } from './commands.js';
import { bankLines, bankPayers, bankStatements } from './entities.js';
import { unmatchReversedLine } from './payers.js';

export default {
  entities: [bankStatements, bankLines, bankPayers],
  commands: [postBankLines, ignoreBankLines],
  triggers: [unmatchReversedLine],
  auditActions: {
    fees: ['bankLinesPosted', 'bankLinesIgnored', 'bankLinesReopened'],
  },
};
