import { addMilliseconds } from '@estatecrew/domain/core/time.js';
import {
  getStartState,
  hasMockedPositions,
  listResponsibleGuardIds,
  START_WINDOW_MS,
} from '@estatecrew/domain/patrol/rules.js';
import { useTranslation } from 'react-i18next';
import Card from '../../../../components/ui/Card.js';
import InfoRow from '../../../../components/ui/InfoRow.js';
import Note from '../../../../components/ui/Note.js';
import { useMemberName } from '../../../../hooks/useMemberName.js';
import { useProject } from '../../../../store/context.js';
import { formatTime } from '../../../../utils/dates.js';
import { joinParts } from '../../../../utils/text.js';
import GuardNames from '../../../../components/records/patrol/GuardNames.js';
import RunBadges from '../../../../components/records/patrol/RunBadges.js';
import {
  describeFlag,
  describeReceipt,
} from '../../../../components/records/patrol/runText.js';

/** The guards, times, warnings and review of `run`. */
export default function RunFacts({ run, now }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const getMemberName = useMemberName();
  const { review } = run;
  const describeTime = (key, at, receivedAt) =>
    at &&
    joinParts(
      t(key, { time: formatTime(at, timeZone) }),
      describeReceipt(at, receivedAt, timeZone),
    );
  const isEarly =
    run.status === 'scheduled' && getStartState(run, now) === 'early';
  return (
    <Card>
      <RunBadges run={run} now={now} />
      <GuardNames guardIds={listResponsibleGuardIds(run)} />
      <InfoRow
        icon="time-outline"
        text={
          isEarly &&
          describeTime(
            'patrol.startsFrom',
            addMilliseconds(run.scheduledAt, -START_WINDOW_MS),
          )
        }
      />
      <InfoRow
        icon="play-outline"
        text={describeTime(
          'patrol.started',
          run.startedAt,
          run.startReceivedAt,
        )}
      />
      <InfoRow
        icon="flag-outline"
        text={describeTime(
          'patrol.finished',
          run.finishedAt,
          run.finishReceivedAt,
        )}
      />
      {run.flagged && <Note tone="red" text={describeFlag(run)} />}
      {hasMockedPositions(run) && <Note text={t('patrol.mockedHint')} />}
      {run.isClosedByServer && <Note text={t('patrol.closedByServer')} />}
      {review && (
        <Note
          tone="grey"
          text={joinParts(
            t(
              review.dismissesFlag
                ? 'patrol.review.dismissedBy'
                : 'patrol.review.reviewedBy',
              { name: getMemberName(review.actorId) },
            ),
            review.note,
          )}
        />
      )}
    </Card>
  );
}
