import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { changeOwner } from '@estatecrew/domain/units/ownerChanges.js';
import { useTranslation } from 'react-i18next';
import DateField from '../../../components/forms/DateField.js';
import DraftNote from '../../../components/forms/DraftNote.js';
import TextField from '../../../components/forms/TextField.js';
import CheckboxRow from '../../../components/forms/CheckboxRow.js';
import { useUnitAccounts } from '../../../components/records/fees/useUnitAccounts.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import Note from '../../../components/ui/Note.js';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';
import { useToday } from '../../../hooks/useToday.js';
import { useProject } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import { joinParts } from '../../../utils/text.js';
import { describeBalance } from '../utils/accountText.js';
import ContactFields from './ContactFields.js';

/** `prefill` holds the buyer's details, if another form has them already. */
export default function ChangeOwnerSheet({ unit, prefill, onDone, onClose }) {
  const { t } = useTranslation();
  const project = useProject();
  const seller = useUnitAccounts(unit.id).find(
    ({ resident }) => resident.isPrimary && !resident.toDate,
  );
  const today = useToday();
  const form = useCommandForm(changeOwner, {
    recordId: unit.id,
    draftKey: `changeOwner:${unit.id}`,
    initialValues: { fromDate: today, transfersBalance: false },
    prefill,
    onDone() {
      showToast(t('unitResidents.ownerChanged'));
      onClose();
      onDone?.();
    },
  });
  const { transfersBalance, fromDate } = form.values;
  const balance = describeBalance(seller, project);
  const name = seller.resident.name ?? t('unitResidents.unknown');

  return (
    <FormSheet
      title={t('commands.changeOwner')}
      subtitle={formatUnitLabel(unit)}
      form={form}
      onClose={onClose}
      submitLabel={t('commands.changeOwner')}
    >
      <DraftNote form={form} />
      <TextField
        form={form}
        name="name"
        label={t('unitResidents.newOwner')}
        autoCapitalize="words"
      />
      <DateField
        form={form}
        name="fromDate"
        label={t('unitResidents.ownerFrom')}
      />
      <ContactFields form={form} />
      {balance ? (
        <>
          <Note tone="blue" text={joinParts(name, balance)} />
          <CheckboxRow
            isChecked={transfersBalance}
            label={t('unitResidents.transfer')}
            hint={t('unitResidents.transferHint')}
            onPress={() => form.setValue('transfersBalance', !transfersBalance)}
          />
          {transfersBalance && fromDate > today && (
            <Note text={t('unitResidents.earlyTransfer')} />
          )}
        </>
      ) : null}
    </FormSheet>
  );
}
