import { isRound } from '@estatecrew/domain/checks/rounds/progress.js';
import { withdrawCheckRound } from '@estatecrew/domain/checks/rounds/rounds.js';
import { withdrawCheckTask } from '@estatecrew/domain/checks/taskCommands.js';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';

const countOpenTasks = entry =>
  isRound(entry) ? entry.taskCount - entry.doneCount - entry.missedCount : 1;

/** Withdraws `entries`, which are open tasks and rounds. */
export default function WithdrawChecksSheet({
  records: entries,
  onDone,
  onClose,
}) {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();

  async function withdrawEntries() {
    await dispatchEach(
      withdrawCheckTask,
      entries.filter(entry => !isRound(entry)),
    );
    await dispatchEach(withdrawCheckRound, entries.filter(isRound));
    onDone?.();
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('checks.withdrawManyTitle', {
        count: entries.reduce((sum, entry) => sum + countOpenTasks(entry), 0),
      })}
      message={t('checks.withdrawManyMessage')}
      confirmLabel={t('checks.withdraw')}
      onConfirm={withdrawEntries}
      onClose={onClose}
    />
  );
}
