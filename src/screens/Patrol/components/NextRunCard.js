import { getElapsedMs } from '@estatecrew/domain/core/time.js';
import { isRunOpen } from '@estatecrew/domain/patrol/rules.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Row from '../../../components/layout/Row.js';
import ListRow from '../../../components/lists/ListRow.js';
import {
  useCanStartRun,
  useStartRun,
} from '../../../components/records/patrol/useStartRun.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import { MIN_TARGET_SIZE, RADII } from '../../../constants/theme.js';
import { useNow } from '../../../hooks/useNow.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useAppStore, useMember, useProject } from '../../../store/context.js';
import { selectActiveRun } from '../../../store/patrolSelectors.js';
import { formatDuration, formatTime } from '../../../utils/dates.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';

function NextRun({ run, now }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const { startRun, permissionSheet } = useStartRun();
  const canStart = useCanStartRun(run, now);
  const remainingMs = getElapsedMs(now, run.scheduledAt);
  return (
    <Card>
      <Row>
        <View style={styles.summary}>
          <ListRow
            icon="walk-outline"
            tone="violet"
            title={t('patrol.next.title', {
              name: run.routeName,
              time: formatTime(run.scheduledAt, timeZone),
            })}
            hint={joinParts(
              remainingMs > 0
                ? t('patrol.next.dueIn', {
                    duration: formatDuration(remainingMs),
                  })
                : t('patrol.next.dueNow'),
              t('routes.checkpointCount', { count: run.checkpoints.length }),
            )}
            accessory={canStart ? false : undefined}
            onPress={() => openRecord('patrolRuns', run.id)}
          />
        </View>
        {canStart && (
          <Button
            label={t('patrol.next.start')}
            onPress={() => startRun(run)}
            style={styles.button}
          />
        )}
      </Row>
      {permissionSheet}
    </Card>
  );
}

/** The member's next rostered run, unless they are on one. */
export default function NextRunCard() {
  const now = useNow();
  const isWalking = useAppStore(state => Boolean(selectActiveRun(state)));
  const run = useRecords('patrolRuns', {
    filter: {
      status: 'scheduled',
      rosteredGuardIds: { overlaps: [useMember().id] },
    },
    sort: ['scheduledAt', 'id'],
  }).find(candidate => isRunOpen(candidate, now));
  return run && !isWalking ? <NextRun run={run} now={now} /> : null;
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  button: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 20,
    borderRadius: RADII.pill,
  },
});
