import { addOrderEvent } from '@estatecrew/domain/orders/commands.js';
import { canAddEvent, EVENT_RULES } from '@estatecrew/domain/orders/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DraftNote from '../../../components/forms/DraftNote.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import Note from '../../../components/ui/Note.js';
import PhotoField from '../../../components/photos/PhotoField.js';
import TextField from '../../../components/forms/TextField.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useMember, useWorkspace } from '../../../store/context.js';

const DESTRUCTIVE_KINDS = ['reject', 'cancel'];

/** Each kind has its own draft. A note takes over the draft of a kind that is no longer allowed. */
function getDraftKey(drafts, order, member, kind) {
  const getKey = name => `orderEvent:${order.id}:${name}`;
  const isUnreachable = name =>
    drafts.get(getKey(name)) && !canAddEvent(order, member, { kind: name });
  return getKey(
    (kind === 'note' && Object.keys(EVENT_RULES).find(isUnreachable)) || kind,
  );
}

/** Takes the text and photos of an event. If `order` stops allowing `kind`, they become a note. */
export default function OrderEventSheet({
  order,
  kind,
  onSubmit,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const member = useMember();
  const { drafts } = useWorkspace();
  const [draftKey] = useState(() => getDraftKey(drafts, order, member, kind));
  const isAllowed = canAddEvent(order, member, { kind });
  const form = useForm({
    schema: addOrderEvent.schema,
    draftKey,
    initialValues: { text: '', photoKeys: [] },
    toPayload: values => ({ ...values, kind: isAllowed ? kind : 'note' }),
    onSubmit,
  });
  // While it is submitted, the event itself has already changed the order's status.
  const submittedKind = isAllowed || form.isSubmitting ? kind : 'note';
  return (
    <FormSheet
      {...sheetProps}
      onClose={onClose}
      form={form}
      submitLabel={t(`orders.submitLabels.${submittedKind}`)}
      isDestructive={DESTRUCTIVE_KINDS.includes(submittedKind)}
    >
      {submittedKind !== kind && (
        <Note role="alert" text={t('orders.noLongerAllowed')} />
      )}
      <DraftNote form={form} />
      <TextField
        form={form}
        name="text"
        multiline
        autoFocus
        label={t(`orders.textLabels.${kind}`)}
        placeholder={t(`orders.textPlaceholders.${kind}`)}
      />
      {kind !== 'supervise' && kind !== 'cancel' && (
        <PhotoField form={form} isOptional={kind !== 'complete'} />
      )}
    </FormSheet>
  );
}
