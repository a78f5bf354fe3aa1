import { getElapsedMs } from '@estatecrew/domain/core/time.js';
import { isRunOpen } from '@estatecrew/domain/patrol/rules.js';
import { useTranslation } from 'react-i18next';
import AgendaCard from '../../../components/lists/AgendaCard.js';
import AgendaRow from '../../../components/lists/AgendaRow.js';
import {
  useCanStartRun,
  useStartRun,
} from '../../../components/records/patrol/useStartRun.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useNow } from '../../../hooks/useNow.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useAppStore, useMember, useProject } from '../../../store/context.js';
import { selectActiveRun } from '../../../store/patrolSelectors.js';
import { formatDuration, formatTime } from '../../../utils/dates.js';
import { openRecord, openScreen } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';

const ROW_COUNTS = { phone: 1, desk: 5 };

function RunRow({ run, now }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const { startRun, permissionSheet } = useStartRun();
  const canStart = useCanStartRun(run, now);
  const remainingMs = getElapsedMs(now, run.scheduledAt);
  return (
    <>
      <AgendaRow
        icon="walk-outline"
        tone="violet"
        title={t('patrol.next.title', {
          name: run.routeName,
          time: formatTime(run.scheduledAt, timeZone),
        })}
        hint={joinParts(
          remainingMs > 0
            ? t('patrol.next.dueIn', { duration: formatDuration(remainingMs) })
            : t('patrol.next.dueNow'),
          t('routes.checkpointCount', { count: run.checkpoints.length }),
        )}
        action={
          canStart && {
            variant: 'primary',
            label: t('patrol.next.start'),
            onPress: () => startRun(run),
          }
        }
        onPress={() => openRecord('patrolRuns', run.id)}
      />
      {permissionSheet}
    </>
  );
}

/** The member's next rostered runs, unless they are on one. */
export default function NextRunCard() {
  const { t } = useTranslation();
  const now = useNow();
  const rowCount = ROW_COUNTS[useIsWide() ? 'desk' : 'phone'];
  const isWalking = useAppStore(state => Boolean(selectActiveRun(state)));
  const runs = useRecords('patrolRuns', {
    filter: {
      closedAt: null,
      status: 'scheduled',
      rosteredGuardIds: { overlaps: [useMember().id] },
    },
    sort: ['scheduledAt', 'id'],
  }).filter(run => isRunOpen(run, now));
  return (
    runs.length > 0 &&
    !isWalking && (
      <AgendaCard
        title={t('desk.home.nextPatrols', {
          count: Math.min(rowCount, runs.length),
        })}
        link={{
          label: t('desk.home.allPatrols'),
          onPress: () => openScreen('Patrol'),
        }}
      >
        {runs.slice(0, rowCount).map(run => (
          <RunRow key={run.id} run={run} now={now} />
        ))}
      </AgendaCard>
    )
  );
}
