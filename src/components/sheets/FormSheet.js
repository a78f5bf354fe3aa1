import Sheet from './Sheet.js';
import SubmitButton from '../forms/SubmitButton.js';

/** A Sheet whose one button submits `form`. */
export default function FormSheet({
  submitLabel,
  isDestructive,
  canSubmit = true,
  ...props
}) {
  return (
    <Sheet
      {...props}
      footer={
        <SubmitButton
          form={props.form}
          label={submitLabel}
          isDestructive={isDestructive}
          disabled={!canSubmit}
        />
      }
    />
  );
}
