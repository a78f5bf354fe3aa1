import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { describeError } from '../../utils/errorText.js';
import Note from '../ui/Note.js';
import ChangeList from './ChangeList.js';

/** The error of a useForm `form`, or else the changes of its conflict. */
export default function FormError({ form: { error, conflict } }) {
  const { t } = useTranslation();
  if (error) {
    return (
      <Note
        role="alert"
        tone="red"
        text={describeError(
          error.fields ? { code: 'validation_failed' } : error,
        )}
      />
    );
  }
  return (
    conflict && (
      <Note role="alert" text={t('sync.formConflictReason')}>
        {conflict.changes.length > 0 && (
          <ScrollView tabIndex={0} style={styles.changes}>
            <ChangeList changes={conflict.changes} />
          </ScrollView>
        )}
      </Note>
    )
  );
}

const styles = StyleSheet.create({ changes: { maxHeight: 120 } });
