import { addAuditEntry } from '../core/audit.js';
import { defineCommand } from '../core/command.js';
import { toLocalDateTime } from '../core/time.js';
import { findMemberIds } from '../projects/members.js';

/** Records a restore from the backup of `backupAt`, after which each manager is asked to check the staff list. */
export function* recordRestore(context, backupAt) {
  const { records, project, at } = context;
  const pendingManagerIds = yield* findMemberIds(context, ['manager']);
  addAuditEntry(context, 'databaseRestored', {
    time: toLocalDateTime(backupAt, project.timeZone),
  });
  records.update('projects', project, {
    lastRestore: { backupAt, restoredAt: at, pendingManagerIds },
  });
}

export const needsStaffCheck = ({ lastRestore }, member) =>
  Boolean(lastRestore?.pendingManagerIds.includes(member.id));

/** Each manager confirms separately, since the backup may have brought back a removed one. */
export const confirmStaffList = defineCommand({
  name: 'confirmStaffList',
  path: '/projects/:id/staff-check',
  entity: 'projects',
  roles: ['manager'],
  *run(context) {
    const { records, target, actor } = context;
    if (!needsStaffCheck(target, actor)) {
      return target;
    }
    addAuditEntry(context, 'staffListConfirmed', {});
    const pendingManagerIds = target.lastRestore.pendingManagerIds.filter(
      id => id !== actor.id,
    );
    return records.update('projects', target, {
      lastRestore: { ...target.lastRestore, pendingManagerIds },
    });
  },
});
