import { assignPatrolRun } from '@estatecrew/domain/patrol/managerCommands.js';
import { isOffSick } from '@estatecrew/domain/shifts/cover.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssigneeOptions } from '../../../hooks/forms/useAssigneeOptions.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { useShiftCalendar } from '../../../hooks/useShiftCalendar.js';
import { useWorkspace } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import OptionFormSheet from '../../../components/sheets/OptionFormSheet.js';
import { describeRuns } from '../../../components/records/patrol/runText.js';

/** Gives the unstarted `runs` to one guard. Those on duty at the first run's time come first. */
export default function AssignRunSheet({ records: runs, onDone, onClose }) {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();
  const getMemberName = useMemberName();
  const calendar = useShiftCalendar();
  const dutyAt = runs[0].scheduledAt;
  const options = useAssigneeOptions({
    roles: ['security', 'manager'],
    preferredRole: 'security',
    dutyAt,
  }).filter(({ value }) => !isOffSick(calendar, value, dutyAt));
  const workspace = useWorkspace();
  const [seenRun] = useState(runs[0]);
  async function assignRuns(guardId, reapplyOptions) {
    const payload = { guardId };
    await (runs.length > 1
      ? dispatchEach(assignPatrolRun, runs, payload)
      : workspace.dispatch(assignPatrolRun, {
          recordId: seenRun.id,
          payload,
          seenFields: seenRun,
          ...reapplyOptions,
        }));
    showToast(t('patrol.assign.done', { name: getMemberName(guardId) }));
    onDone?.();
  }
  return (
    <OptionFormSheet
      title={t('patrol.assign.action')}
      subtitle={describeRuns(runs, calendar.timeZone)}
      options={options}
      value={runs.length === 1 ? runs[0].assignedGuardId : null}
      onSubmit={assignRuns}
      onClose={onClose}
    />
  );
}
