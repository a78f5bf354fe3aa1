import {
  canManageFees,
  formatUnitLabel,
} from '@estatecrew/domain/billing/rules.js';
import { useTranslation } from 'react-i18next';
import ActionSheet from '../../../components/sheets/ActionSheet.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { openScreen } from '../../../utils/navigate.js';
import { useMember } from '../../../store/context.js';
import { usePrintNotices } from '../../../components/records/fees/usePrintNotices.js';

export default function UnitActionSheet({
  unit,
  accounts,
  onOpenSheet,
  onClose,
}) {
  const { t } = useTranslation();
  const canEdit = canManageFees(useMember());
  const { hasDemand, printNotices } = usePrintNotices();
  const printNotice = useAction(() => printNotices(accounts));
  return (
    <ActionSheet
      subtitle={formatUnitLabel(unit)}
      onClose={onClose}
      actions={[
        accounts.some(hasDemand) && {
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
          icon: 'swap-horizontal',
          tone: 'cyan',
          title: t('commands.changeOwner'),
          hint: t('unitResidents.changeOwnerHint'),
          onPress: () => onOpenSheet('owner'),
        },
        canEdit && {
          icon: 'archive',
          tone: 'grey',
          title: t(
            unit.archivedAt
              ? 'unitArchive.restore.action'
              : 'unitArchive.archive.action',
          ),
          onPress: () => onOpenSheet('archive'),
        },
      ]}
    />
  );
}
