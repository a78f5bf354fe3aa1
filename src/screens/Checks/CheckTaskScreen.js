import {
  canCompleteTask,
  isTaskOpen,
} from '@estatecrew/domain/checks/rules.js';
import { useTranslation } from 'react-i18next';
import RecordLoader from '../../components/layout/RecordLoader.js';
import { useMember } from '../../store/context.js';
import CheckForm from './components/CheckForm.js';
import CheckRecord from './components/CheckRecord.js';

export default function CheckTaskScreen({ route }) {
  const { t } = useTranslation();
  const member = useMember();
  return (
    <RecordLoader
      entity="checkTasks"
      id={route.params.id}
      title={t('screens.CheckTask')}
    >
      {task =>
        isTaskOpen(task) && canCompleteTask(task, member) ? (
          <CheckForm key={task.id} task={task} />
        ) : (
          <CheckRecord key={task.id} task={task} />
        )
      }
    </RecordLoader>
  );
}
