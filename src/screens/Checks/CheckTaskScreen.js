import {
  canCompleteTask,
  isTaskOpen,
} from '@estatecrew/domain/checks/rules.js';
import { useTranslation } from 'react-i18next';
import LoadState from '../../components/LoadState.js';
import Screen from '../../components/Screen.js';
import { useRecordDetail } from '../../hooks/useRecordDetail.js';
import { useMember } from '../../store/context.js';
import CheckForm from './CheckForm.js';
import CheckRecord from './CheckRecord.js';

export default function CheckTaskScreen({ route }) {
  const { t } = useTranslation();
  const member = useMember();
  const { record: task, error } = useRecordDetail(
    'checkTasks',
    route.params.id,
  );
  if (!task) {
    return (
      <Screen title={t('screens.CheckTask')}>
        <LoadState error={error} />
      </Screen>
    );
  }
  const Content =
    isTaskOpen(task) && canCompleteTask(task, member) ? CheckForm : CheckRecord;
  return <Content key={task.id} task={task} />;
}
