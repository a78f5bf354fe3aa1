import {
  canClaimTask,
  canWithdrawTask,
  getTaskStatus,
  isTaskOpen,
} from '@estatecrew/domain/checks/rules.js';
import {
  assignCheckTask,
  withdrawCheckTask,
} from '@estatecrew/domain/checks/taskCommands.js';
import { isManager } from '@estatecrew/domain/core/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../sheets/ConfirmSheet.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useToday } from '../../../hooks/useToday.js';
import { useMember, useWorkspace } from '../../../store/context.js';
import AssignTaskSheet from './AssignTaskSheet.js';

/** The `buttons` that the member has for an open task, and the `sheet` to render for them. */
export function useTaskActions(task) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const member = useMember();
  const today = useToday();
  // The sheet keeps its own task, because a list may recycle the row for another.
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const claimTask = useAction(() =>
    workspace.dispatch(assignCheckTask, {
      recordId: task.id,
      payload: { assigneeId: member.id },
    }),
  );

  const buttons = [
    isManager(member)
      ? {
          label: task.assigneeId ? t('checks.reassign') : t('checks.assign'),
          icon: task.assigneeId ? 'swap-horizontal' : 'person-add-outline',
          tone: 'blue',
          onPress: () => setOpenSheet({ name: 'assign', task }),
        }
      : canClaimTask(task, member) && {
          label: t('checks.claim'),
          icon: 'hand-left-outline',
          tone: 'violet',
          onPress: claimTask,
        },
    canWithdrawTask(task, member) && {
      label: t('checks.withdraw'),
      icon: 'close-circle-outline',
      tone: 'red',
      onPress: () => setOpenSheet({ name: 'withdraw', task }),
    },
  ];

  return {
    buttons: isTaskOpen(task) ? buttons.filter(Boolean) : [],
    sheet:
      openSheet &&
      (openSheet.name === 'assign' ? (
        <AssignTaskSheet task={openSheet.task} onClose={closeSheet} />
      ) : (
        <ConfirmSheet
          isDestructive
          title={t('checks.withdrawTitle')}
          message={t(
            getTaskStatus(openSheet.task, today) === 'overdue'
              ? 'checks.withdrawOverdueMessage'
              : 'checks.withdrawMessage',
            { name: openSheet.task.name },
          )}
          confirmLabel={t('checks.withdraw')}
          onConfirm={() =>
            workspace.dispatch(withdrawCheckTask, {
              recordId: openSheet.task.id,
            })
          }
          onClose={closeSheet}
        />
      )),
  };
}
