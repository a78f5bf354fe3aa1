import {
  canCompleteTask,
  isTaskOpen,
} from '@estatecrew/domain/checks/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import { useMember, useRecord } from '../../store/context.js';
import { goBack } from '../../utils/navigate.js';
import CheckForm from './components/CheckForm.js';
import CheckRecord from './components/CheckRecord.js';
import UnsubmittedAnswers from './components/UnsubmittedAnswers.js';
import { useAnswerDraft } from './hooks/useAnswerDraft.js';
import RoundScreen from './RoundScreen.js';

export default function CheckTaskScreen({ route }) {
  const { t } = useTranslation();
  const member = useMember();
  // It differs from the route's id if the answers were stored as a second check.
  const [submittedId, setSubmittedId] = useState(null);
  const id = submittedId ?? route.params.id;
  const isCached = Boolean(useRecord('checkTasks', id));
  const { draft, discardDraft } = useAnswerDraft(id);
  // A row of the task table, whose pane this is, may be a round.
  if (useRecord('checkRounds', id)) {
    return <RoundScreen route={route} />;
  }
  if (draft && !isCached) {
    return draft.task ? (
      <CheckForm
        key={id}
        isCopy
        task={draft.task}
        onDiscard={discardDraft}
        onDone={() => goBack()}
      />
    ) : (
      <Screen title={t('screens.CheckTask')}>
        <UnsubmittedAnswers draft={draft} onDiscard={discardDraft} />
      </Screen>
    );
  }

  function renderTask(task) {
    const isToDo = isTaskOpen(task) && canCompleteTask(task, member);
    return isToDo || (draft && task.doneById !== member.id) ? (
      <CheckForm
        key={task.id}
        task={task}
        onDiscard={!isToDo && discardDraft}
        onDone={result => result.id !== task.id && setSubmittedId(result.id)}
      />
    ) : (
      <CheckRecord key={task.id} task={task} />
    );
  }

  return (
    <RecordLoader entity="checkTasks" id={id} title={t('screens.CheckTask')}>
      {renderTask}
    </RecordLoader>
  );
}
