import { isRound } from '@estatecrew/domain/checks/rounds/progress.js';
import { assignCheckRound } from '@estatecrew/domain/checks/rounds/rounds.js';
import { KIND_ROLES } from '@estatecrew/domain/checks/rules.js';
import { assignCheckTask } from '@estatecrew/domain/checks/taskCommands.js';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useAssigneeOptions } from '../../../hooks/forms/useAssigneeOptions.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';
import OptionSheet from '../../sheets/OptionSheet.js';

/** Assigns `entries`, which are open tasks and rounds. */
export default function AssignChecksSheet({
  records: entries,
  onDone,
  onClose,
}) {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();
  const [{ kind, name }] = entries;
  const options = useAssigneeOptions({ preferredRole: KIND_ROLES[kind] });
  const assignEntries = useAction(async assigneeId => {
    const tasks = entries.filter(
      entry => !isRound(entry) && entry.assigneeId !== assigneeId,
    );
    await dispatchEach(assignCheckTask, tasks, { assigneeId });
    await dispatchEach(assignCheckRound, entries.filter(isRound), {
      assigneeId,
    });
    onDone?.();
  });
  return (
    <OptionSheet
      title={t('checks.fields.assigneeId')}
      subtitle={
        entries.length > 1 ? t('checks.count', { count: entries.length }) : name
      }
      options={[{ value: null, label: t('checks.anyoneWithRole') }, ...options]}
      onChange={assignEntries}
      onClose={onClose}
    />
  );
}
