import { isTaskOpen } from '@estatecrew/domain/checks/rules.js';
import { isManager } from '@estatecrew/domain/core/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COLORS } from '../../../constants/theme.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { useMember } from '../../../store/context.js';
import { openRecord, openScreen } from '../../../utils/navigate.js';
import { formatList } from '../../../utils/text.js';
import Row from '../../layout/Row.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import InfoRow from '../../ui/InfoRow.js';
import ProgressBar from '../../ui/ProgressBar.js';
import AssignChecksSheet from './AssignChecksSheet.js';
import KindBadge from './KindBadge.js';
import { StatusBadge } from './TaskStatusBadge.js';
import { useRoundProgress } from './useRoundProgress.js';

export default function RoundCard({ item: round }) {
  const { t } = useTranslation();
  const canAssign = isManager(useMember());
  const getMemberName = useMemberName();
  const progress = useRoundProgress(round);
  // The sheet keeps its own round, because a list may recycle the row for another.
  const [roundToAssign, setRoundToAssign] = useState(null);
  const memberIds = new Set(
    progress.tasks.map(task => task.doneById ?? task.assigneeId),
  );
  const names = formatList([...memberIds].filter(Boolean).map(getMemberName));
  return (
    <>
      <Card
        role="group"
        aria-label={round.name}
        onPress={() => openRecord('checkRounds', round.id)}
        actions={
          progress.canWalk && (
            <>
              <Button
                grow
                variant="pill"
                icon="play-outline"
                tone="green"
                label={progress.actionLabel}
                onPress={() => openScreen('RoundWalk', { id: round.id })}
              />
              {canAssign && (
                <Button
                  grow
                  variant="pill"
                  icon="person-add-outline"
                  tone="blue"
                  label={t('checks.assign')}
                  onPress={() => setRoundToAssign(round)}
                />
              )}
            </>
          )
        }
      >
        <Row isSpread wraps>
          <KindBadge kind={round.kind} />
          <AppText variant="strong">{progress.progressText}</AppText>
        </Row>
        <AppText variant="title">{round.name}</AppText>
        <ProgressBar fraction={progress.fraction} />
        <InfoRow
          icon="people-outline"
          text={names || (isTaskOpen(progress) && t('checks.unassigned'))}
          numberOfLines={1}
        />
        <Row isSpread wraps>
          <StatusBadge status={progress.status} />
          <AppText
            variant="detail"
            color={progress.status === 'overdue' && COLORS.danger}
          >
            {progress.deadlineText}
          </AppText>
        </Row>
      </Card>
      {roundToAssign && (
        <AssignChecksSheet
          records={[roundToAssign]}
          onClose={() => setRoundToAssign(null)}
        />
      )}
    </>
  );
}
