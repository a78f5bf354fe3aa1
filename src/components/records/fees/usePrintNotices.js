import { renderDemandNotices } from '@estatecrew/domain/ledger/printedPages.js';
import { getDemand } from '@estatecrew/domain/ledger/accounts.js';
import { useToday } from '../../../hooks/useToday.js';
import { usePlatform, useStoreApi } from '../../../store/context.js';
import { useFormats } from '../../../hooks/useFormats.js';

const MAX_NOTICE_COUNT = 500;

/** `printNotices(accounts)` prints a demand notice for each account that passes `hasDemand(account)`. */
export function usePrintNotices() {
  const { documentPrinter } = usePlatform();
  const store = useStoreApi();
  const formats = useFormats();
  const today = useToday();
  const hasDemand = account => getDemand(account, today).amountCents > 0;
  function printNotices(accounts) {
    const { units, members } = store.getState().records;
    const notices = accounts.filter(hasDemand).map(account => ({
      account,
      unit: units.get(account.resident.unitId),
      collector: members.get(
        account.bills.find(bill => bill.collectorId)?.collectorId,
      ),
    }));
    return documentPrinter.printDocument(
      renderDemandNotices(formats, notices, today),
    );
  }
  return { hasDemand, printNotices };
}

/** The bulk action that prints the notices of `listAccounts(row)` for each selected row. */
export function useNoticeAction(listAccounts) {
  const { t } = useFormats();
  const { hasDemand, printNotices } = usePrintNotices();
  return {
    label: t('desk.units.printNotices'),
    icon: 'print-outline',
    tone: 'amber',
    maxCount: MAX_NOTICE_COUNT,
    isAllowed: row => listAccounts(row).some(hasDemand),
    requirement: t('desk.units.noticeRequirement'),
    run: rows => printNotices(rows.flatMap(listAccounts)),
  };
}
