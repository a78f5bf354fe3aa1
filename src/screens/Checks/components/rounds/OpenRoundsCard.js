import { isRound } from '@estatecrew/domain/checks/rounds/progress.js';
import { KIND_ROLES } from '@estatecrew/domain/checks/rules.js';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../../components/lists/ListRow.js';
import { KIND_APPEARANCE } from '../../../../components/records/checks/appearance.js';
import { useRoundProgress } from '../../../../components/records/checks/useRoundProgress.js';
import {
  useGroupedTasks,
  useTasksToDo,
} from '../../../../components/records/checks/useTasksToDo.js';
import Card from '../../../../components/ui/Card.js';
import { useMember } from '../../../../store/context.js';
import { openScreen } from '../../../../utils/navigate.js';
import { joinParts } from '../../../../utils/text.js';

const MAX_ROW_COUNT = 3;

function RoundRow({ round }) {
  const { id, roles } = useMember();
  const { progressText, deadlineText } = useRoundProgress(round);
  const isOwnWork =
    roles.includes(KIND_ROLES[round.kind]) || round.assigneeIds.includes(id);
  return (
    <ListRow
      {...KIND_APPEARANCE[round.kind]}
      title={round.name}
      hint={joinParts(progressText, deadlineText)}
      onPress={() =>
        openScreen(isOwnWork ? 'RoundWalk' : 'CheckRound', { id: round.id })
      }
    />
  );
}

/** The rounds in which the member has devices left to check, if there are any. */
export default function OpenRoundsCard() {
  const { t } = useTranslation();
  const rounds = useGroupedTasks(useTasksToDo()).filter(isRound);
  return (
    rounds.length > 0 && (
      <Card title={t('rounds.open')}>
        {rounds.slice(0, MAX_ROW_COUNT).map(round => (
          <RoundRow key={round.id} round={round} />
        ))}
      </Card>
    )
  );
}
