import { runQuery } from '@estatecrew/domain/core/query.js';
import { BILL_AGE_SORT } from '@estatecrew/domain/billing/rules.js';
import { useToday } from '../../../hooks/useToday.js';
import {
  usePlatform,
  useProject,
  useStoreApi,
} from '../../../store/context.js';
import { createDemandNotices } from '../../../components/records/fees/printedPages.js';

/** Returns `printNotices(units)`, which prints one demand notice for each unit. */
export function usePrintNotices() {
  const { documentPrinter } = usePlatform();
  const store = useStoreApi();
  const project = useProject();
  const today = useToday();
  return units => {
    const { records } = store.getState();
    const openBills = runQuery(records.bills.values(), {
      filter: { closedAt: null },
      sort: BILL_AGE_SORT,
    });
    const notices = units.map(unit => {
      const bills = openBills.filter(({ unitId }) => unitId === unit.id);
      const collectorId = bills.find(bill => bill.collectorId)?.collectorId;
      return {
        unit,
        bills,
        today,
        collector: records.members.get(collectorId),
      };
    });
    return documentPrinter.printDocument(createDemandNotices(project, notices));
  };
}
