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
import { useProject } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import AnswerCard from './AnswerCard.js';
import { formatPassRate } from '../../../components/records/checks/checkText.js';
import TaskSummary from './TaskSummary.js';
import TaskRow from '../../../components/records/checks/TaskRow.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { usePrintCheckRecord } from '../hooks/usePrintCheckRecord.js';

/** A task that the member only reads: done, missed, withdrawn, or held by someone else. */
export default function CheckRecord({ task }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const printRecord = usePrintCheckRecord(task);
  const { passCount, failCount, doneAt, receivedAt } = task;
  const passRate = getPassRate(task);
  const otherChecks = useRecords('checkTasks', {
    filter: { or: [{ originalTaskId: task.id }, { id: task.originalTaskId }] },
    sort: ['createdAt', 'id'],
  });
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
      {otherChecks.length > 0 && (
        <Card title={t('checks.checkedTwice')} icon="copy">
          <AppText variant="detail">{t('checks.checkedTwiceHint')}</AppText>
          {otherChecks.map(check => (
            <TaskRow key={check.id} task={check} />
          ))}
        </Card>
      )}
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
        {doneAt && task.deviceId && (
          <InfoRow
            icon="qr-code-outline"
            text={
              task.isLabelScanned
                ? t('checks.labelScanned')
                : t('checks.labelNotScanned')
            }
          />
        )}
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
