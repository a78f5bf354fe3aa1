import {
  createShift,
  editShift,
} from '@estatecrew/domain/shifts/shiftCommands.js';
import { useTranslation } from 'react-i18next';
import FieldRow from '../../../components/forms/FieldRow.js';
import TextField from '../../../components/forms/TextField.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useWorkspace } from '../../../store/context.js';
import { pickChangedFields } from '../../../utils/changedFields.js';

/** Edits `shift` as it was when the sheet opened, or adds it if it has no `id`. */
export default function ShiftSheet({ shift, onClose }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { id: recordId, version, name, startTime, endTime } = shift;
  const form = useForm({
    initialValues: { name, startTime, endTime },
    async onSubmit(fields, _values, reapplyOptions) {
      await (recordId
        ? workspace.dispatch(editShift, {
            recordId,
            version,
            seenFields: shift,
            payload: pickChangedFields(fields, shift),
            ...reapplyOptions,
          })
        : workspace.dispatch(createShift, { payload: fields }));
      onClose();
    },
  });
  const removeShift = useAction(() =>
    workspace
      .dispatch(editShift, { recordId, payload: { isArchived: true } })
      .then(onClose),
  );
  const timeProps = { form, keyboardType: 'numbers-and-punctuation' };
  return (
    <FormSheet
      title={recordId ? name : t('commands.createShift')}
      form={form}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('shifts.name')}
        autoFocus={!recordId}
      />
      <FieldRow>
        <TextField
          {...timeProps}
          name="startTime"
          label={t('shifts.startTime')}
        />
        <TextField {...timeProps} name="endTime" label={t('shifts.endTime')} />
      </FieldRow>
      <AppText variant="caption">{t('shifts.timesHint')}</AppText>
      {recordId && (
        <Button
          variant="pill"
          tone="red"
          icon="trash-outline"
          label={t('shifts.remove')}
          onPress={removeShift}
        />
      )}
    </FormSheet>
  );
}
