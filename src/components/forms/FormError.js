import { describeError } from '../../utils/errorText.js';
import Note from '../ui/Note.js';

export default function FormError({ form: { error } }) {
  return (
    error && (
      <Note
        role="alert"
        tone="red"
        text={describeError(
          error.fields ? { code: 'validation_failed' } : error,
        )}
      />
    )
  );
}
