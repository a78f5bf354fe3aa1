import { isManager } from '@estatecrew/domain/core/roles.js';
import { getElapsedMs } from '@estatecrew/domain/core/time.js';
import {
  canAssignRun,
  canReviewRun,
  findCheckIn,
} from '@estatecrew/domain/patrol/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../../components/ui/AppText.js';
import Button from '../../../../components/ui/Button.js';
import Card from '../../../../components/ui/Card.js';
import DeferredContent from '../../../../components/layout/DeferredContent.js';
import InfoRow from '../../../../components/ui/InfoRow.js';
import Note from '../../../../components/ui/Note.js';
import AssignRunSheet from '../AssignRunSheet.js';
import Screen from '../../../../components/layout/Screen.js';
import { useNow } from '../../../../hooks/useNow.js';
import { useMember, useProject } from '../../../../store/context.js';
import {
  formatDateTime,
  formatDuration,
  formatTime,
} from '../../../../utils/dates.js';
import { joinParts } from '../../../../utils/text.js';
import CheckInList from './CheckInList.js';
import ReviewSheet from '../ReviewSheet.js';
import RouteMap from '../RouteMap.js';
import RunFacts from './RunFacts.js';
import RunOrders from '../RunOrders.js';
import RunStatistics from '../RunStatistics.js';
import { useRunTrack } from '../../hooks/useRunTrack.js';
import {
  useCanStartRun,
  useStartRun,
} from '../../../../components/records/patrol/useStartRun.js';

/** A run that the user is not walking: its plan before the start, and its record afterwards. */
export default function RunReport({ run }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const now = useNow();
  const { track, error } = useRunTrack(run, now);
  const { startRun, permissionSheet } = useStartRun();
  const canStart = useCanStartRun(run, now);
  const canManage = isManager(useMember());
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const buttons = [
    canManage &&
      canAssignRun(run, now) && {
        variant: canStart ? 'secondary' : 'primary',
        icon: 'person-add-outline',
        label: t('patrol.assign.action'),
        onPress: () => setOpenSheet('assign'),
      },
    canStart && {
      icon: 'play',
      label: t('patrol.start'),
      onPress: () => startRun(run),
    },
    canManage &&
      canReviewRun(run) && {
        icon: 'checkmark',
        label: run.flagged
          ? t('patrol.review.dismiss')
          : t('patrol.review.mark'),
        onPress: () => setOpenSheet('review'),
      },
  ].filter(Boolean);
  const isMeasuredByServer = run.isClosedByServer || run.finishReceivedAt;
  const { distanceM = null, gaps = [] } =
    (isMeasuredByServer ? run : track) ?? {};
  const uncheckedTone = run.status === 'done' ? 'red' : 'grey';
  return (
    <Screen
      title={run.routeName}
      subtitle={formatDateTime(run.scheduledAt, timeZone)}
      footer={
        buttons.length > 0 &&
        buttons.map(button => <Button key={button.label} grow {...button} />)
      }
    >
      <RunFacts run={run} now={now} />
      {run.startedAt && (
        <RunStatistics
          coveragePct={run.coveragePct}
          steps={run.steps}
          distanceM={distanceM}
        />
      )}
      <RouteMap
        checkpoints={run.checkpoints}
        getTone={({ id }) => (findCheckIn(run, id) ? 'green' : uncheckedTone)}
        trackSegments={track?.segments}
      />
      {error && <Note text={t('patrol.trackUnavailable')} />}
      {run.isTrackExpired && (
        <Note tone="grey" text={t('patrol.trackExpired')} />
      )}
      <DeferredContent>
        <CheckInList run={run} />
        {run.status === 'done' && gaps.length > 0 && (
          <Card title={t('patrol.gaps')} icon="cellular">
            {gaps.map(({ from, to }) => (
              <InfoRow
                key={from}
                icon="time-outline"
                text={joinParts(
                  `${formatTime(from, timeZone)}–${formatTime(to, timeZone)}`,
                  formatDuration(getElapsedMs(from, to)),
                )}
              />
            ))}
            <AppText variant="caption">{t('patrol.gapsHint')}</AppText>
          </Card>
        )}
        <RunOrders run={run} />
      </DeferredContent>
      {permissionSheet}
      {openSheet === 'assign' && (
        <AssignRunSheet records={[run]} onClose={closeSheet} />
      )}
      {openSheet === 'review' && (
        <ReviewSheet records={[run]} onClose={closeSheet} />
      )}
    </Screen>
  );
}
