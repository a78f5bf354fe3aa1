import { createCheckTask } from '@estatecrew/domain/checks/taskCommands.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import ListRow from '../../../components/lists/ListRow.js';
import Sheet from '../../../components/sheets/Sheet.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { openRecord } from '../../../utils/navigate.js';
import { useMember, useWorkspace } from '../../../store/context.js';
import { KIND_APPEARANCE } from '../../../components/records/checks/appearance.js';
import { formatDevice } from '../../../components/records/checks/checkText.js';
import TaskRow from '../../../components/records/checks/TaskRow.js';

/** The templates that can start a check of `device`: first those used on it or named for its category. */
function useDeviceTemplates({ id, categoryKey }, today) {
  const tasks = useRecords('checkTasks', { filter: { deviceId: id } });
  const hasMaintTask = tasks.some(
    ({ kind, closedAt, dueDate }) =>
      kind === 'maintenance' && !closedAt && dueDate <= today,
  );
  const templates = useRecords('templates', {
    filter: {
      archivedAt: null,
      kind: hasMaintTask ? { ne: 'maintenance' } : undefined,
    },
    sort: ['kind', 'name', 'id'],
  });
  const isSuggested = template =>
    tasks.some(({ templateId }) => templateId === template.id) ||
    (categoryKey && template.name.toLowerCase().includes(categoryKey));
  return [
    ...templates.filter(isSuggested),
    ...templates.filter(template => !isSuggested(template)),
  ];
}

/** Continues one of the device's `openTasks`, or starts an unscheduled check. */
export default function InspectSheet({ device, openTasks, onClose }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const member = useMember();
  const dueDate = useToday();
  const templates = useDeviceTemplates(device, dueDate);

  function openTask({ id }) {
    onClose();
    openRecord('checkTasks', id);
  }

  const startCheck = useAction(async ({ id, version }) => {
    const payload = {
      templateId: id,
      templateVersion: version,
      deviceId: device.id,
      assigneeId: member.id,
      dueDate,
    };
    openTask(await workspace.dispatch(createCheckTask, { payload }));
  });

  return (
    <Sheet
      title={t('devices.chooseChecklist')}
      subtitle={formatDevice(device)}
      onClose={onClose}
    >
      {openTasks.map(task => (
        <TaskRow
          key={task.id}
          isFilled
          task={task}
          onPress={() => openTask(task)}
        />
      ))}
      <AppText variant="label">
        {templates.length > 0
          ? t('devices.unscheduled')
          : t('devices.noChecklists')}
      </AppText>
      {templates.map(template => (
        <ListRow
          key={template.id}
          isFilled
          {...KIND_APPEARANCE[template.kind]}
          title={template.name}
          hint={t('templates.itemCount', { count: template.items.length })}
          onPress={() => startCheck(template)}
        />
      ))}
    </Sheet>
  );
}
