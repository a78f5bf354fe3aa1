import { isTaskOpen } from '@estatecrew/domain/checks/rules.js';
import { useTranslation } from 'react-i18next';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { useToday } from '../../../hooks/useToday.js';
import { useMember, useProject, useRecord } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import { joinParts } from '../../../utils/text.js';
import { formatDevice, formatDueDate, formatPlace } from './checkText.js';

/** What, where, who and when of a task, as lines of text. */
export function useTaskText(task) {
  const { t } = useTranslation();
  const member = useMember();
  const { timeZone } = useProject();
  const today = useToday();
  const getMemberName = useMemberName();
  const device = useRecord('devices', task.deviceId);
  const area = useRecord('areas', task.areaId);

  function describePerson() {
    if (task.doneById) {
      return getMemberName(task.doneById);
    }
    if (!task.assigneeId) {
      return t('checks.unassigned');
    }
    return task.assigneeId === member.id
      ? t('checks.assignedToYou')
      : getMemberName(task.assigneeId);
  }

  return {
    // A task in a cache of storage format 1 has no copy of its device and area.
    device: joinParts(task.deviceCode, task.deviceName) || formatDevice(device),
    location: formatPlace(task) || joinParts(area?.name, device?.locationText),
    person: describePerson(),
    time: isTaskOpen(task)
      ? formatDueDate(task.dueDate, today)
      : formatDateTime(task.closedAt, timeZone),
  };
}
