import DraftNote from './DraftNote.js';
import Screen from '../layout/Screen.js';
import SubmitButton from './SubmitButton.js';

/** A Screen for a `form` with a draft, and Save in its bar. */
export default function RecordFormScreen({
  form,
  canSubmit = true,
  submitLabel,
  children,
  ...screenProps
}) {
  return (
    <Screen
      {...screenProps}
      form={form}
      footer={
        <SubmitButton
          form={form}
          label={submitLabel}
          icon="checkmark"
          disabled={!canSubmit}
        />
      }
    >
      <DraftNote form={form} />
      {children}
    </Screen>
  );
}
