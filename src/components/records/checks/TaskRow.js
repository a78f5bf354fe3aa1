import ListRow from '../../lists/ListRow.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import TaskStatusBadge from './TaskStatusBadge.js';
import { useTaskText } from './useTaskText.js';

export default function TaskRow({ task, ...rowProps }) {
  const { time, person } = useTaskText(task);
  return (
    <ListRow
      wraps
      title={task.name}
      hint={joinParts(time, person)}
      accessory={<TaskStatusBadge task={task} />}
      onPress={() => openRecord('checkTasks', task.id)}
      {...rowProps}
    />
  );
}
