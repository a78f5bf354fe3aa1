import { sortInWalkingOrder } from '@estatecrew/domain/checks/rounds/progress.js';
import { isManager } from '@estatecrew/domain/core/roles.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Row from '../../components/layout/Row.js';
import Screen from '../../components/layout/Screen.js';
import RecordList from '../../components/lists/RecordList.js';
import AssignChecksSheet from '../../components/records/checks/AssignChecksSheet.js';
import { StatusBadge } from '../../components/records/checks/TaskStatusBadge.js';
import { useRoundProgress } from '../../components/records/checks/useRoundProgress.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import ProgressBar from '../../components/ui/ProgressBar.js';
import { useHistoryPages } from '../../hooks/lists/useHistoryPages.js';
import { useMember } from '../../store/context.js';
import { openScreen } from '../../utils/navigate.js';
import { joinParts } from '../../utils/text.js';
import RoundTaskRow from './components/rounds/RoundTaskRow.js';
import WithdrawChecksSheet from './components/WithdrawChecksSheet.js';
import { usePrintRegister } from './hooks/usePrintRegister.js';

const renderTask = ({ item }) => <RoundTaskRow task={item} />;

function RoundOverview({ round }) {
  const { t } = useTranslation();
  const canManage = isManager(useMember());
  const progress = useRoundProgress(round);
  const { tasks } = progress;
  const printRegister = usePrintRegister(round, tasks);
  const [openSheet, setOpenSheet] = useState(null);
  const sheetProps = { records: [round], onClose: () => setOpenSheet(null) };
  const isPartial = tasks.length < round.taskCount;
  const history = useHistoryPages(
    'checkTasks',
    { roundId: round.id },
    isPartial,
  );
  return (
    <Screen
      scrolls={false}
      title={round.name}
      subtitle={joinParts(t('screens.CheckRound'), progress.deadlineText)}
      actions={[
        {
          icon: 'print-outline',
          label: t('rounds.printRegister'),
          onPress: printRegister,
        },
      ]}
      footer={
        progress.canWalk && (
          <Button
            grow
            icon="play"
            label={progress.actionLabel}
            onPress={() => openScreen('RoundWalk', { id: round.id })}
          />
        )
      }
    >
      <RecordList
        data={useMemo(() => sortInWalkingOrder(tasks), [tasks])}
        history={isPartial ? history : undefined}
        renderItem={renderTask}
        header={
          <Card
            actions={
              canManage &&
              progress.canWalk && (
                <>
                  <Button
                    grow
                    variant="pill"
                    tone="blue"
                    icon="person-add-outline"
                    label={t('checks.assign')}
                    onPress={() => setOpenSheet('assign')}
                  />
                  <Button
                    grow
                    variant="pill"
                    tone="red"
                    icon="close-circle-outline"
                    label={t('checks.withdraw')}
                    onPress={() => setOpenSheet('withdraw')}
                  />
                </>
              )
            }
          >
            <Row isSpread wraps>
              <AppText variant="figure">{progress.progressText}</AppText>
              <StatusBadge status={progress.status} />
            </Row>
            <ProgressBar fraction={progress.fraction} />
          </Card>
        }
      />
      {openSheet === 'assign' && <AssignChecksSheet {...sheetProps} />}
      {openSheet === 'withdraw' && <WithdrawChecksSheet {...sheetProps} />}
    </Screen>
  );
}

export default function RoundScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      entity="checkRounds"
      id={params.id}
      title={t('screens.CheckRound')}
    >
      {round => <RoundOverview round={round} />}
    </RecordLoader>
  );
}
