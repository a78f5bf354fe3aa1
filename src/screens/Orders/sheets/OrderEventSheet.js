import { addOrderEvent } from '@estatecrew/domain/orders/commands.js';
import { canAddEvent } from '@estatecrew/domain/orders/rules.js';
import { useTranslation } from 'react-i18next';
import DraftNote from '../../../components/forms/DraftNote.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import Note from '../../../components/ui/Note.js';
import PhotoField from '../../../components/photos/PhotoField.js';
import TextField from '../../../components/forms/TextField.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useMember, useProject } from '../../../store/context.js';
import CostFields, {
  getCostValues,
  toCostFields,
} from '../fields/CostFields.js';
import OrphanedDraftNote, { getEventDraftKey } from './OrphanedDraftNote.js';

const DESTRUCTIVE_KINDS = ['reject', 'cancel', 'waive-charge'];
const PHOTO_KINDS = ['complete', 'reject', 'note'];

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
  const isAllowed = canAddEvent(order, member, { kind });
  const project = useProject();
  const hasCosts = kind === 'complete';
  const form = useForm({
    schema: addOrderEvent.schema,
    draftKey: getEventDraftKey(order, kind),
    initialValues: {
      text: '',
      photoKeys: [],
      ...(hasCosts && getCostValues(order, project)),
    },
    toPayload(values) {
      const costs =
        hasCosts &&
        toCostFields(
          { ...values, isChargeable: isAllowed && values.isChargeable },
          project,
        );
      const event = { ...values, ...costs, kind };
      return isAllowed
        ? event
        : { kind: 'note', ...addOrderEvent.toNote(event) };
    },
    onSubmit: (payload, _values, reapplyOptions) =>
      onSubmit(payload, reapplyOptions),
  });
  // While it is submitted, the event itself has already changed the order's status.
  const submittedKind = isAllowed || form.isSubmitting ? kind : 'note';
  return (
    <FormSheet
      {...sheetProps}
      onClose={onClose}
      form={isAllowed ? form : { ...form, conflict: null }}
      submitLabel={t(`orders.submitLabels.${submittedKind}`)}
      isDestructive={DESTRUCTIVE_KINDS.includes(submittedKind)}
    >
      {submittedKind !== kind && (
        <Note role="alert" text={t('orders.noLongerAllowed')} />
      )}
      <DraftNote form={form} />
      {kind === 'note' && <OrphanedDraftNote order={order} form={form} />}
      <TextField
        form={form}
        name="text"
        multiline
        autoFocus
        label={t(`orders.textLabels.${kind}`)}
        placeholder={t(`orders.textPlaceholders.${kind}`)}
      />
      {PHOTO_KINDS.includes(kind) && (
        <PhotoField form={form} isOptional={kind !== 'complete'} />
      )}
      {hasCosts && <CostFields form={form} order={order} />}
    </FormSheet>
  );
}
