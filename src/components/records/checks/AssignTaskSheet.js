import { KIND_ROLES } from '@estatecrew/domain/checks/rules.js';
import { assignCheckTask } from '@estatecrew/domain/checks/taskCommands.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import OptionFormSheet from '../../sheets/OptionFormSheet.js';
import { useAssigneeOptions } from '../../../hooks/forms/useAssigneeOptions.js';
import { useWorkspace } from '../../../store/context.js';

export default function AssignTaskSheet({ task, onClose }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const role = KIND_ROLES[task.kind];
  const options = useAssigneeOptions({ preferredRole: role });
  const [seenFields] = useState(task);
  const assignTask = (assigneeId, reapplyOptions) =>
    assigneeId !== task.assigneeId &&
    workspace.dispatch(assignCheckTask, {
      recordId: seenFields.id,
      payload: { assigneeId },
      seenFields,
      ...reapplyOptions,
    });
  return (
    <OptionFormSheet
      title={t('checks.fields.assigneeId')}
      subtitle={task.name}
      options={[{ value: null, label: t(`checks.anyone.${role}`) }, ...options]}
      value={task.assigneeId}
      onSubmit={assignTask}
      onClose={onClose}
    />
  );
}
