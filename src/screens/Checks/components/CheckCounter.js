import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import { useTranslation } from 'react-i18next';
import Counter from '../../../components/ui/Counter.js';
import { openScreen } from '../../../utils/navigate.js';
import { useMember } from '../../../store/context.js';
import {
  useGroupedTasks,
  useTasksToDo,
} from '../../../components/records/checks/useTasksToDo.js';

/** A round counts once. Clerks and guards have this counter only while a check is assigned to them. */
export default function CheckCounter() {
  const { t } = useTranslation();
  const member = useMember();
  const taskCount = useGroupedTasks(useTasksToDo()).length;
  return (
    (taskCount > 0 || hasAnyRole(member, ['repair', 'quality'])) && (
      <Counter
        label={t('screens.Inspections')}
        value={taskCount}
        onPress={() => openScreen('Checks')}
      />
    )
  );
}
