import { KIND_ROLES } from '@estatecrew/domain/checks/rules.js';
import { assignCheckTask } from '@estatecrew/domain/checks/taskCommands.js';
import { useTranslation } from 'react-i18next';
import OptionSheet from '../../sheets/OptionSheet.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useAssigneeOptions } from '../../../hooks/forms/useAssigneeOptions.js';
import { useWorkspace } from '../../../store/context.js';

export default function AssignTaskSheet({ task, onClose }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const role = KIND_ROLES[task.kind];
  const options = useAssigneeOptions({ preferredRole: role });
  const assignTask = useAction(
    assigneeId =>
      assigneeId !== task.assigneeId &&
      workspace.dispatch(assignCheckTask, {
        recordId: task.id,
        payload: { assigneeId },
      }),
  );
  return (
    <OptionSheet
      title={t('checks.fields.assigneeId')}
      subtitle={task.name}
      options={[{ value: null, label: t(`checks.anyone.${role}`) }, ...options]}
      value={task.assigneeId}
      onChange={assignTask}
      onClose={onClose}
    />
  );
}
