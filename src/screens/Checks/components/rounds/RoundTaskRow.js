import {
  canCompleteTask,
  isTaskOpen,
} from '@estatecrew/domain/checks/rules.js';
import { isManager } from '@estatecrew/domain/core/roles.js';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import ListRow from '../../../../components/lists/ListRow.js';
import { formatPlace } from '../../../../components/records/checks/checkText.js';
import TaskStatusBadge from '../../../../components/records/checks/TaskStatusBadge.js';
import Card from '../../../../components/ui/Card.js';
import { useMember } from '../../../../store/context.js';
import { openRecord, openScreen } from '../../../../utils/navigate.js';

/** Staff continue the round from an open task. A manager opens the task, which has Assign and Withdraw. */
function RoundTaskRow({ task }) {
  const member = useMember();
  const openTask = () =>
    isTaskOpen(task) && canCompleteTask(task, member) && !isManager(member)
      ? openScreen('RoundWalk', { id: task.roundId, taskId: task.id })
      : openRecord('checkTasks', task.id);
  return (
    <Card style={styles.card}>
      <ListRow
        wraps
        title={task.deviceCode ?? task.name}
        hint={formatPlace(task) || task.deviceName}
        accessory={<TaskStatusBadge task={task} />}
        onPress={openTask}
      />
    </Card>
  );
}

export default memo(RoundTaskRow);

const styles = StyleSheet.create({ card: { paddingVertical: 8 } });
