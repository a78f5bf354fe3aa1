import { getPassRate } from '@estatecrew/domain/checks/rules.js';
import { wasReceivedLate } from '@estatecrew/domain/core/time.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import DeferredContent from '../../../components/layout/DeferredContent.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import Note from '../../../components/ui/Note.js';
import PhotoGrid from '../../../components/photos/PhotoGrid.js';
import ProgressBar from '../../../components/ui/ProgressBar.js';
import Row from '../../../components/layout/Row.js';
import Screen from '../../../components/layout/Screen.js';
import { TONES } from '../../../constants/theme.js';
import { useMember, useProject } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import AnswerCard from './AnswerCard.js';
import { formatPassRate } from '../../../components/records/checks/checkText.js';
import TaskSummary from './TaskSummary.js';
import UnsubmittedAnswers from './UnsubmittedAnswers.js';
import { usePrintCheckRecord } from '../hooks/usePrintCheckRecord.js';

/** A task that the member only reads: done, withdrawn, or held by someone else. */
export default function CheckRecord({ task }) {
  const { t } = useTranslation();
  const member = useMember();
  const { timeZone } = useProject();
  const printRecord = usePrintCheckRecord(task);
  const { passCount, failCount, doneAt, receivedAt } = task;
  const passRate = getPassRate(task);
  return (
    <Screen
      title={task.name}
      subtitle={t(`checks.kinds.${task.kind}`)}
      actions={[
        doneAt && {
          icon: 'print-outline',
          label: t('checks.printRecord'),
          onPress: printRecord,
        },
      ]}
    >
      {task.doneById !== member.id && <UnsubmittedAnswers task={task} />}
      {passRate !== null && (
        <Card>
          <Row isSpread wraps>
            <Row>
              <AppText variant="figure">{formatPassRate(task)}</AppText>
              <AppText variant="overline">{t('checks.passRate')}</AppText>
            </Row>
            <AppText variant="detail">
              {t('checks.resultCounts', { passCount, failCount })}
            </AppText>
          </Row>
          <ProgressBar
            fraction={passRate}
            color={TONES.green.text}
            trackColor={TONES.red.fill}
          />
        </Card>
      )}
      <TaskSummary task={task}>
        {wasReceivedLate(doneAt, receivedAt) && (
          <InfoRow
            icon="cloud-upload-outline"
            text={t('checks.receivedAt', {
              time: formatDateTime(receivedAt, timeZone),
            })}
          />
        )}
        {task.note && <Note text={task.note} />}
        <PhotoGrid photoKeys={task.photoKeys} />
      </TaskSummary>
      <DeferredContent>
        {task.items.map((item, index) => (
          <AnswerCard
            key={item.id}
            task={task}
            item={item}
            number={index + 1}
          />
        ))}
      </DeferredContent>
    </Screen>
  );
}
