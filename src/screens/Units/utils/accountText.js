import { t } from 'i18next';
import { formatAmount } from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';

/** What the account owes and has in credit, or an empty text. */
export const describeBalance = ({ balanceCents, creditCents }, project) =>
  joinParts(
    balanceCents > 0 &&
      t('fees.account.owes', { amount: formatAmount(balanceCents, project) }),
    creditCents > 0 &&
      t('fees.account.hasCredit', {
        amount: formatAmount(creditCents, project),
      }),
  );
