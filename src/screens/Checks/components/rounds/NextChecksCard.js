import { isRound } from '@estatecrew/domain/checks/rounds/progress.js';
import { KIND_ROLES } from '@estatecrew/domain/checks/rules.js';
import { useTranslation } from 'react-i18next';
import AgendaCard from '../../../../components/lists/AgendaCard.js';
import AgendaRow from '../../../../components/lists/AgendaRow.js';
import { KIND_APPEARANCE } from '../../../../components/records/checks/appearance.js';
import { useRoundProgress } from '../../../../components/records/checks/useRoundProgress.js';
import {
  useGroupedTasks,
  useTasksToDo,
} from '../../../../components/records/checks/useTasksToDo.js';
import { useTaskText } from '../../../../components/records/checks/useTaskText.js';
import { useIsWide } from '../../../../hooks/useIsWide.js';
import { useMember } from '../../../../store/context.js';
import { openRecord, openScreen } from '../../../../utils/navigate.js';
import { joinParts } from '../../../../utils/text.js';

const ROW_COUNTS = { phone: 2, desk: 5 };

function RoundRow({ round, marker }) {
  const { progressText, deadlineText, actionLabel } = useRoundProgress(round);
  const onPress = () => openScreen('RoundWalk', { id: round.id });
  return (
    <AgendaRow
      {...KIND_APPEARANCE[round.kind]}
      marker={marker}
      title={round.name}
      hint={joinParts(progressText, deadlineText)}
      action={{ label: actionLabel, onPress }}
      onPress={onPress}
    />
  );
}

function TaskRow({ task, marker }) {
  const { t } = useTranslation();
  const { device, location, time } = useTaskText(task);
  const onPress = () => openRecord('checkTasks', task.id);
  return (
    <AgendaRow
      {...KIND_APPEARANCE[task.kind]}
      marker={marker}
      title={task.name}
      hint={joinParts(device || location, time)}
      action={{ label: t('checks.start'), onPress }}
      onPress={onPress}
    />
  );
}

/** The member's open rounds, then their single checks. A manager may complete any, but sees only their own here. */
export default function NextChecksCard() {
  const { t } = useTranslation();
  const { id, roles } = useMember();
  const isWide = useIsWide();
  // A desk column has no room for both an icon and a button.
  const marker = isWide ? false : undefined;
  const rowCount = ROW_COUNTS[isWide ? 'desk' : 'phone'];
  const isOwnTask = ({ assigneeId, kind }) =>
    assigneeId ? assigneeId === id : roles.includes(KIND_ROLES[kind]);
  const entries = useGroupedTasks(useTasksToDo());
  const ownEntries = entries
    .filter(entry => (entry.tasks ?? [entry]).some(isOwnTask))
    .sort((first, second) => isRound(second) - isRound(first));
  return (
    ownEntries.length > 0 && (
      <AgendaCard
        title={t('desk.home.checks')}
        link={{
          label: t('desk.home.showAll', { total: entries.length }),
          onPress: () => openScreen('Checks'),
        }}
      >
        {ownEntries
          .slice(0, rowCount)
          .map(entry =>
            isRound(entry) ? (
              <RoundRow key={entry.id} round={entry} marker={marker} />
            ) : (
              <TaskRow key={entry.id} task={entry} marker={marker} />
            ),
          )}
      </AgendaCard>
    )
  );
}
