import {
  canCompleteTask,
  isTaskOpen,
} from '@estatecrew/domain/checks/rules.js';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/lists/ListRow.js';
import { formatSubject } from '../../../components/records/checks/checkText.js';
import Card from '../../../components/ui/Card.js';
import {
  useMember,
  useRecordMap,
  useWorkspace,
} from '../../../store/context.js';
import { openRecord } from '../../../utils/navigate.js';
import { getDraftKey, listDraftTaskIds } from '../utils/answerDraft.js';

/** The member's drafts of tasks that have left their To do list, if there are any. */
export default function UnsubmittedChecksCard() {
  const { t } = useTranslation();
  const member = useMember();
  const { drafts } = useWorkspace();
  const tasks = useRecordMap('checkTasks');
  const records = {
    devices: useRecordMap('devices'),
    areas: useRecordMap('areas'),
  };
  // Drafts are not in the store, so they are read again whenever the focus changes.
  useIsFocused();
  const taskIds = listDraftTaskIds(drafts).filter(id => {
    const task = tasks.get(id);
    return (
      !task ||
      (task.doneById !== member.id &&
        !(isTaskOpen(task) && canCompleteTask(task, member)))
    );
  });
  const title = t('checks.unsubmitted.title');
  return (
    taskIds.length > 0 && (
      <Card role="group" aria-label={title} title={title}>
        {taskIds.map(id => {
          const task = tasks.get(id) ?? drafts.get(getDraftKey(id)).task;
          return (
            <ListRow
              key={id}
              icon="document-text"
              tone="amber"
              title={task?.name ?? t('screens.CheckTask')}
              hint={task && formatSubject(task, records)}
              onPress={() => openRecord('checkTasks', id)}
            />
          );
        })}
      </Card>
    )
  );
}
