import { listResponsibleGuardIds } from '@estatecrew/domain/patrol/rules.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import InfoRow from '../../ui/InfoRow.js';
import Note from '../../ui/Note.js';
import { useNow } from '../../../hooks/useNow.js';
import { openRecord } from '../../../utils/navigate.js';
import { useMember, useProject } from '../../../store/context.js';
import { formatRecentTime } from '../../../utils/dates.js';
import GuardNames from './GuardNames.js';
import RunBadges from './RunBadges.js';
import { describeFlag, describeProgress } from './runText.js';
import { useCanStartRun } from './useStartRun.js';

/** `onStart(run)` is given where a run can be started. */
export default function RunCard({ item: run, onStart }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const now = useNow();
  const canStart = useCanStartRun(run, now) && Boolean(onStart);
  const isOwnActiveRun =
    useMember().id === run.guardId && run.status === 'active';
  const openRun = () => openRecord('patrolRuns', run.id);
  return (
    <Card
      onPress={openRun}
      actions={
        (canStart && (
          <Button
            grow
            icon="play"
            label={t('patrol.start')}
            onPress={() => onStart(run)}
          />
        )) ||
        (isOwnActiveRun && (
          <Button
            grow
            icon="walk"
            label={t('patrol.resume')}
            onPress={openRun}
          />
        ))
      }
    >
      <RunBadges run={run} now={now} />
      <AppText variant="title">{run.routeName}</AppText>
      <InfoRow
        icon="time-outline"
        text={formatRecentTime(run.scheduledAt, timeZone, now)}
      />
      <GuardNames guardIds={listResponsibleGuardIds(run)} />
      <InfoRow
        icon="location-outline"
        text={
          run.startedAt
            ? describeProgress(run)
            : t('routes.checkpointCount', { count: run.checkpoints.length })
        }
      />
      {run.flagged && <Note tone="red" text={describeFlag(run)} />}
    </Card>
  );
}
