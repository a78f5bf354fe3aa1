import {
  getAnswerPath,
  gradeValue,
} from '@estatecrew/domain/checks/answers.js';
import { MAX_ANSWER_LENGTH } from '@estatecrew/domain/checks/completion.js';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import IconButton from '../../../components/ui/IconButton.js';
import PhotoField from '../../../components/photos/PhotoField.js';
import Row from '../../../components/layout/Row.js';
import TextField from '../../../components/forms/TextField.js';
import { COLORS } from '../../../constants/theme.js';
import ItemOrder from './ItemOrder.js';
import ItemToggle from './ItemToggle.js';
import PassFailField from './PassFailField.js';
import ReadingField from './ReadingField.js';
import ResultBadge from './ResultBadge.js';

// The first digits of a good reading are often out of range, so it fails only after a pause in typing.
const READING_DEBOUNCE_MS = 700;

function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}

/** With `isInRound` it is a row of the device's card, and a pass/fail item has only a Fail toggle. */
function CheckItemCard({ form, task, item, number, isInRound }) {
  const { t } = useTranslation();
  const {
    value,
    note,
    photoKeys = [],
    isNotApplicable,
  } = form.values.answers[item.id] ?? {};
  const [isExpanded, setIsExpanded] = useState(false);
  const grade = gradeValue(item, value);
  const debouncedGrade = gradeValue(
    item,
    useDebouncedValue(value, READING_DEBOUNCE_MS),
  );
  const isFailed =
    !isNotApplicable &&
    grade.pass === false &&
    (item.answer !== 'number' || debouncedGrade.pass === false);
  const hasEvidenceFields =
    isFailed || isExpanded || note !== undefined || photoKeys.length > 0;
  const label = item.unit ? `${item.label} (${item.unit})` : item.label;
  const itemForm = {
    ...form,
    // One field can resolve another's error, as a photo does that of the note.
    setValue(path, fieldValue) {
      form.clearError(getAnswerPath(item.id, 'note'));
      form.clearError(getAnswerPath(item.id, 'value'));
      form.setValue(path, fieldValue);
    },
  };
  const bindField = field => ({
    form: itemForm,
    name: getAnswerPath(item.id, field),
  });
  const Container = isInRound ? View : Card;
  const answerType = !isNotApplicable && item.answer;

  return (
    <Container
      role="group"
      aria-label={`${number}. ${label}`}
      style={isInRound ? styles.row : [styles.card, isFailed && styles.failed]}
    >
      <Row wraps gap={6}>
        <AppText variant="strong" style={styles.label}>
          {number}. {label}
        </AppText>
        {isFailed && answerType === 'number' && <ResultBadge pass={false} />}
        <Row gap={6}>
          {!hasEvidenceFields && !isInRound && (
            <IconButton
              icon="create-outline"
              label={t('checks.addEvidence')}
              color={COLORS.action}
              onPress={() => setIsExpanded(true)}
            />
          )}
          <ItemToggle
            {...bindField('isNotApplicable')}
            value
            label={t('checks.notApplicableShort')}
            icon="checkmark"
            tone="grey"
          />
          {isInRound && answerType === 'passfail' && (
            <ItemToggle
              {...bindField('value')}
              value="fail"
              label={t('checks.answers.fail')}
              icon="close"
              tone="red"
            />
          )}
        </Row>
      </Row>
      {!isInRound && answerType === 'passfail' && (
        <PassFailField {...bindField('value')} label={label} />
      )}
      {answerType === 'number' && (
        <ReadingField
          {...bindField('value')}
          label={label}
          task={task}
          item={item}
          errorCode={
            value &&
            grade.errorCode === debouncedGrade.errorCode &&
            grade.errorCode
          }
        />
      )}
      {answerType === 'text' && (
        <TextField
          {...bindField('value')}
          aria-label={label}
          multiline
          maxLength={MAX_ANSWER_LENGTH}
        />
      )}
      {hasEvidenceFields && (
        <>
          <TextField
            {...bindField('note')}
            label={t('checks.itemNote')}
            hint={
              isFailed &&
              !note &&
              photoKeys.length === 0 &&
              t('checks.evidenceHint')
            }
            maxLength={MAX_ANSWER_LENGTH}
          />
          <PhotoField {...bindField('photoKeys')} label={null} />
        </>
      )}
      <ItemOrder
        task={task}
        item={item}
        failedAnswer={isFailed && { value: grade.value, note, photoKeys }}
      />
    </Container>
  );
}

// Of `form`, the card reads only its own answer and the errors.
const hasSameContent = (previous, { form, task, item }) =>
  task === previous.task &&
  form.error === previous.form.error &&
  form.values.answers[item.id] === previous.form.values.answers[item.id];

export default memo(CheckItemCard, hasSameContent);

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: COLORS.surface },
  failed: { borderColor: COLORS.danger },
  row: { gap: 8 },
  label: { flexGrow: 1, flexBasis: 110, fontWeight: '700' },
});
