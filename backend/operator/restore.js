import { cancelPendingMail } from '@estatecrew/domain/mail/deliveries.js';
import { recordRestore } from '@estatecrew/domain/restores/staffCheck.js';
import { startEpoch } from '../models/epoch.js';
import { RESPONSE_RETENTION_MS } from '../services/commands/idempotency.js';
import { printManagers } from './managers.js';

/** The time of the last request that the database has a trace of. It needs no mark from the backup's method. */
async function readBackupTime(models, now) {
  const [{ time }] = await models.execute({
    text: `SELECT least($1, greatest(
        (SELECT max(last_used_at) FROM tokens),
        (SELECT max(created_at) FROM audit_entries WHERE actor_id IS NOT NULL),
        (SELECT max(response_expires_at) - $2 * interval '1 ms' FROM processed_commands WHERE request_hash IS NOT NULL))) AS time`,
    values: [now, RESPONSE_RETENTION_MS],
  });
  return time;
}

/** Starts a new epoch, ends every session, cancels pending mail and notifies each project. It can be repeated. */
export async function finishRestore({ models, transactions, clock }) {
  const now = clock.getNow();
  const backupAt = await readBackupTime(models, now);
  const epochId = await models.withLock('restore', async lockedModels => {
    await lockedModels.execute({
      text: 'TRUNCATE tokens, passcodes, pgboss.job',
    });
    return startEpoch(lockedModels, now);
  });
  const projects = await models.find('projects', { sort: ['name', 'id'] });
  for (const { id: projectId } of projects) {
    await transactions.runOperation({ projectId }, cancelPendingMail);
    await transactions.runOperation({ projectId }, context =>
      recordRestore(context, backupAt),
    );
  }
  await printManagers(models, projects);
  console.log(
    [
      `Started database epoch ${epochId}, and ended every session.`,
      `The backup holds activity up to ${backupAt}.`,
      'If one of these managers was removed after that, run `npm run managers:remove PROJECT_ID EMAIL`.',
      'Then start the server.',
    ].join('\n'),
  );
}
