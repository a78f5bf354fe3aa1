import {
  canManageFees,
  formatUnitLabel,
} from '@estatecrew/domain/billing/rules.js';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../../../components/sheets/ActionSheet.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { openScreen } from '../../../utils/navigate.js';
import { useMember } from '../../../store/context.js';
import { useOpenBills } from '../../../components/records/fees/useOpenBills.js';
import { usePrintNotices } from '../hooks/usePrintNotices.js';

export default function UnitActionSheet({ unit, onArchive, onClose }) {
  const { t } = useTranslation();
  const canEdit = canManageFees(useMember());
  const bills = useOpenBills(unit.id);
  const printNotices = usePrintNotices();
  const printNotice = useAction(() => printNotices([unit]));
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
        canEdit &&
          !unit.archivedAt && {
            icon: 'receipt',
            tone: 'green',
            title: t('commands.createBill'),
            onPress: () => openScreen('BillForm', { unitId: unit.id }),
          },
        canEdit && {
          icon: 'create',
          tone: 'violet',
          title: t('commands.editUnit'),
          onPress: () => openScreen('UnitForm', { id: unit.id }),
        },
        canEdit && {
          icon: 'archive',
          tone: 'grey',
          title: t(
            unit.archivedAt
              ? 'unitArchive.restore.action'
              : 'unitArchive.archive.action',
          ),
          onPress: onArchive,
        },
      ]}
    />
  );
}
