import { formatReading } from '@estatecrew/domain/checks/answers.js';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Note from '../../../components/ui/Note.js';
import PhotoGrid from '../../../components/photos/PhotoGrid.js';
import Row from '../../../components/layout/Row.js';
import { COLORS } from '../../../constants/theme.js';
import { describeLimits } from '../../../components/records/checks/checkText.js';
import ResultBadge from './ResultBadge.js';

/** An item under the heading `label`, with its submitted `answer` if it has one. */
export default function AnswerDetails({ label, item, answer }) {
  const limits = describeLimits(item);
  return (
    <>
      <Row>
        <AppText variant="strong" style={styles.label}>
          {label}
        </AppText>
        {answer && (item.answer !== 'text' || answer.isNotApplicable) && (
          <ResultBadge pass={answer.pass} />
        )}
      </Row>
      {item.answer === 'number' && (answer?.value || limits) && (
        <Row wraps>
          {answer?.value && (
            <AppText variant="heading" color={!answer.pass && COLORS.danger}>
              {formatReading(answer.value, item.unit)}
            </AppText>
          )}
          <AppText variant="detail">{limits}</AppText>
        </Row>
      )}
      {answer?.value && item.answer === 'text' && (
        <AppText selectable>{answer.value}</AppText>
      )}
      {answer?.note && <Note text={answer.note} />}
      {answer && <PhotoGrid photoKeys={answer.photoKeys} />}
    </>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
