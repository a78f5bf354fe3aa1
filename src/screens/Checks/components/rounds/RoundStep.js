import { gradeValue } from '@estatecrew/domain/checks/answers.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Row from '../../../../components/layout/Row.js';
import Screen from '../../../../components/layout/Screen.js';
import SubmitButton from '../../../../components/forms/SubmitButton.js';
import { formatPlace } from '../../../../components/records/checks/checkText.js';
import AppText from '../../../../components/ui/AppText.js';
import Badge from '../../../../components/ui/Badge.js';
import Button from '../../../../components/ui/Button.js';
import Card from '../../../../components/ui/Card.js';
import Note from '../../../../components/ui/Note.js';
import ProgressBar from '../../../../components/ui/ProgressBar.js';
import { useMemberName } from '../../../../hooks/useMemberName.js';
import { useMember } from '../../../../store/context.js';
import { joinParts } from '../../../../utils/text.js';
import { useCheckForm } from '../../hooks/useCheckForm.js';
import CheckItemCard from '../CheckItemCard.js';
import ObstacleButtons from '../ObstacleButtons.js';
import NextDevicesCard from './NextDevicesCard.js';
import RoundScanSheet from './RoundScanSheet.js';

/**
 * The screen of the current one of a round's `tasks`, whose pass/fail items pass unless they are
 * marked. It stays mounted from device to device, and calls `onSelect(taskId)` to change `task`.
 */
export default function RoundStep({
  task,
  tasks,
  nextTasks,
  subtitle,
  fraction,
  onSelect,
  onReverse,
}) {
  const { t } = useTranslation();
  const member = useMember();
  const getMemberName = useMemberName();
  const scrollRef = useRef(null);
  // `{ ignoredDeviceId? }` while the scanner is open.
  const [scan, setScan] = useState(null);
  const form = useCheckForm(task, {
    passesByDefault: true,
    onDone() {
      openTask(nextTasks[0]);
      setScan(opensScanner ? { ignoredDeviceId: task.deviceId } : null);
    },
  });

  function openTask(nextTask) {
    // A photo that is still being stored belongs to the current task.
    if (form.hasPendingInput) {
      return;
    }
    if (nextTask) {
      form.loadTask(nextTask);
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
    onSelect(nextTask?.id);
  }

  const opensScanner = form.isLabelScanned && nextTasks.length > 0;
  const hasFindings = task.items.some(item => {
    const { value, isNotApplicable } = form.values.answers[item.id] ?? {};
    return isNotApplicable || gradeValue(item, value).pass === false;
  });
  const action = hasFindings ? 'save' : 'allOk';
  return (
    <Screen
      title={task.name}
      subtitle={subtitle}
      scrollRef={scrollRef}
      form={{ error: form.errorSummary }}
      footer={
        <>
          {task.deviceId && !form.isLabelScanned && (
            <Button
              grow
              variant="secondary"
              icon="qr-code-outline"
              label={t('rounds.scan')}
              onPress={() => setScan({})}
            />
          )}
          <SubmitButton
            form={form}
            icon="checkmark"
            label={
              opensScanner
                ? t(`rounds.submitAndScan.${action}`)
                : t(`rounds.submit.${action}`)
            }
          />
        </>
      }
    >
      <ProgressBar fraction={fraction} />
      {task.doneById && task.doneById !== member.id && (
        <Note
          text={t('rounds.checkedBy', { name: getMemberName(task.doneById) })}
        />
      )}
      <Card>
        <View>
          <Row isSpread wraps>
            <AppText variant="title" headingLevel={2}>
              {task.deviceCode ?? task.areaName}
            </AppText>
            {form.isLabelScanned && (
              <Badge
                isUpperCase
                tone="green"
                icon="qr-code-outline"
                label={t('checks.labelScanned')}
              />
            )}
          </Row>
          <AppText variant="detail">
            {joinParts(task.deviceName, formatPlace(task))}
          </AppText>
        </View>
        {task.items.map((item, index) => (
          <CheckItemCard
            key={item.id}
            isInRound
            form={form}
            task={task}
            item={item}
            number={index + 1}
          />
        ))}
      </Card>
      <ObstacleButtons task={task} onDone={() => openTask(nextTasks[0])} />
      <NextDevicesCard
        tasks={nextTasks}
        onSelect={openTask}
        onReverse={onReverse}
      />
      {scan && (
        <RoundScanSheet
          {...scan}
          tasks={tasks}
          onSelect={openTask}
          onClose={() => setScan(null)}
        />
      )}
    </Screen>
  );
}
