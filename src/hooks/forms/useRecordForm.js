import { t } from 'i18next';
import { useState } from 'react';
import { goBack } from '../../utils/navigate.js';
import { useRecord, useWorkspace } from '../../store/context.js';
import { showToast } from '../../store/toasts.js';
import { pickChangedFields } from '../../utils/changedFields.js';
import { isSameInput } from './draftValues.js';
import { useForm } from './useForm.js';
import { useRejectedItem } from './useRejectedItem.js';

/**
 * A useForm form that queues `createCommand`, or `editCommand` on the record `id`, or
 * resends the rejected queue item `localId`, and then goes back. `toValues(fields)`
 * gives its initial values. It also has `record`, the record being edited.
 */
export function useRecordForm({
  createCommand,
  editCommand,
  id,
  localId,
  draftId = id ?? 'new',
  toValues,
  toPayload,
  savedMessage = t('recordForm.saved'),
}) {
  const workspace = useWorkspace();
  const rejectedItem = useRejectedItem(localId);
  const record = useRecord(createCommand.entity, id ?? rejectedItem?.recordId);
  // The draft keeps the record that the user saw, so that a colleague's edit meanwhile is a conflict.
  const [initialValues] = useState(() => ({
    ...toValues({ ...record, ...rejectedItem?.payload }),
    seenRecord: record,
  }));
  const form = useForm({
    draftKey: !rejectedItem && `${createCommand.entity}:${draftId}`,
    initialValues,
    hasChanges: ({ seenRecord, ...values }) =>
      !isSameInput(values, seenRecord ? toValues(seenRecord) : initialValues),
    toPayload,
    async onSubmit(fields, { seenRecord }, reapplyOptions) {
      const isEdit = seenRecord && rejectedItem?.op !== createCommand.name;
      const payload = isEdit
        ? pickChangedFields(fields, toPayload(toValues(seenRecord)))
        : fields;
      await (rejectedItem
        ? workspace.resend(localId, payload)
        : workspace.dispatch(id ? editCommand : createCommand, {
            recordId: id,
            payload,
            seenFields: seenRecord,
            ...reapplyOptions,
          }));
      showToast(savedMessage);
      goBack();
    },
  });
  return { ...form, record };
}
