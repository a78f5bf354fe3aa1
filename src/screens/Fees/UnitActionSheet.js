import { isManager } from '@estatecrew/domain/core/roles.js';
import { formatUnitLabel } from '@estatecrew/domain/fees/rules.js';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../../components/ActionSheet.js';
import { useAction } from '../../hooks/useAction.js';
import { useToday } from '../../hooks/useToday.js';
import { openScreen } from '../../navigation/navigate.js';
import {
  useMember,
  usePlatform,
  useProject,
  useRecord,
} from '../../store/context.js';
import { createDemandNotice } from './printedPages.js';
import { useOpenBills } from './useOpenBills.js';

export default function UnitActionSheet({ unit, onClose }) {
  const { t } = useTranslation();
  const { documentPrinter } = usePlatform();
  const project = useProject();
  const canEdit = isManager(useMember());
  const today = useToday();
  const bills = useOpenBills(unit.id);
  const collector = useRecord(
    'members',
    bills.find(bill => bill.collectorId)?.collectorId,
  );
  const printNotice = useAction(() =>
    documentPrinter.printDocument(
      createDemandNotice({ project, unit, bills, collector, today }),
    ),
  );
  return (
    <ActionSheet
      subtitle={formatUnitLabel(unit)}
      onClose={onClose}
      actions={[
        bills.length > 0 && {
          icon: 'print',
          tone: 'amber',
          title: t('fees.notice.print'),
          hint: t('fees.notice.printHint'),
          onPress: printNotice,
        },
        {
          icon: 'construct',
          title: t('screens.NewOrder'),
          onPress: () => openScreen('NewOrder', { unitId: unit.id }),
        },
        canEdit && {
          icon: 'receipt',
          tone: 'green',
          title: t('fees.commands.createBill'),
          onPress: () => openScreen('BillForm', { unitId: unit.id }),
        },
        canEdit && {
          icon: 'create',
          tone: 'violet',
          title: t('fees.commands.editUnit'),
          onPress: () => openScreen('UnitForm', { id: unit.id }),
        },
      ]}
    />
  );
}
