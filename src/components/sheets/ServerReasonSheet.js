import { reasonSchema } from '@estatecrew/domain/billing/bills.js';
import ConnectionNote from '../layout/ConnectionNote.js';
import ReasonFormSheet from './ReasonFormSheet.js';
import { useForm } from '../../hooks/forms/useForm.js';

/** Asks for the reason of an action that needs the server, and passes it to `onSubmit`. */
export default function ServerReasonSheet({
  onSubmit,
  onClose,
  ...sheetProps
}) {
  const form = useForm({
    schema: reasonSchema,
    initialValues: { reason: '' },
    async onSubmit({ reason }) {
      await onSubmit(reason);
      onClose();
    },
  });
  return (
    <ReasonFormSheet {...sheetProps} form={form} onClose={onClose}>
      <ConnectionNote />
    </ReasonFormSheet>
  );
}
