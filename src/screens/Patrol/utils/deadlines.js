import { addMilliseconds } from '@estatecrew/domain/core/time.js';
import { REMINDER_LEAD_MS } from '@estatecrew/domain/patrol/rules.js';
import { t } from 'i18next';

/** The coming reminders of the runs for which the member is rostered. */
export const listDeadlines = ({ records, member, now }) =>
  [...records.patrolRuns.values()]
    .filter(
      ({ status, rosteredGuardIds }) =>
        status === 'scheduled' && rosteredGuardIds.includes(member.id),
    )
    .map(run => ({
      kind: 'patrol-due',
      at: addMilliseconds(run.scheduledAt, -REMINDER_LEAD_MS),
      title: t('reminderKinds.patrol-due'),
      body: run.routeName,
      entity: 'patrolRuns',
      recordId: run.id,
    }))
    .filter(({ at }) => at > now);
