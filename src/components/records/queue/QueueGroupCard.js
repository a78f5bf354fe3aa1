import { useTranslation } from 'react-i18next';
import AppText from '../../ui/AppText.js';
import Badge from '../../ui/Badge.js';
import Button from '../../ui/Button.js';
import Card from '../../ui/Card.js';
import InfoRow from '../../ui/InfoRow.js';
import Note from '../../ui/Note.js';
import Row from '../../layout/Row.js';
import { getRecordScreen } from '../../../utils/screenRegistry.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { openRecord } from '../../../utils/navigate.js';
import { useRecord, useWorkspace } from '../../../store/context.js';
import { hasFailed } from '../../../store/selectors.js';
import { formatRecentTime } from '../../../utils/dates.js';
import FailureActions from './FailureActions.js';
import FailureReason from './FailureReason.js';
import QueueItemContent from './QueueItemContent.js';
import { useQueueText } from './useQueueText.js';
import { useRemedy } from './useRemedy.js';

const STATUS_BADGES = {
  pending: { tone: 'blue', icon: 'time-outline' },
  conflict: { tone: 'amber', icon: 'git-compare-outline' },
  refused: { tone: 'red', icon: 'close-circle-outline' },
  escalated: { tone: 'violet', icon: 'person-outline' },
};

/** One user action in the queue, with the items that it holds. `isOnRecord` is for its record's own screen. */
export default function QueueGroupCard({
  group,
  isOnRecord,
  hasActions = true,
}) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { timeZone } = useQueueText();
  const { status, causes, items } = group;
  const [{ entity, recordId, occurredAt }] = causes;
  const record = useRecord(entity, recordId);
  const remedy = useRemedy(group);
  const dismissGroup = useAction(() =>
    Promise.all(causes.map(({ localId }) => workspace.discard(localId))),
  );
  const dismissButton = status === 'escalated' && (
    <Button
      grow
      variant="pill"
      tone="green"
      icon="checkmark"
      label={t('sync.dismiss')}
      onPress={dismissGroup}
    />
  );
  return (
    <Card
      actions={
        hasFailed(group)
          ? hasActions && (
              <FailureActions
                causes={causes}
                remedy={remedy}
                isMainAction={isOnRecord}
              />
            )
          : dismissButton
      }
    >
      <Row isSpread>
        <Badge
          isUpperCase
          {...STATUS_BADGES[status]}
          label={t(
            isOnRecord ? 'sync.sections.notSent' : `sync.statuses.${status}`,
          )}
        />
        <AppText variant="caption">
          {formatRecentTime(occurredAt, timeZone, workspace.getNow())}
        </AppText>
      </Row>
      <QueueItemContent items={items} />
      {hasFailed(group) && <FailureReason item={causes[0]} remedy={remedy} />}
      {status === 'escalated' && (
        <Note tone="violet" text={t('sync.escalatedReason')} />
      )}
      {record && !isOnRecord && getRecordScreen(entity) && (
        <InfoRow
          icon="open-outline"
          text={t('sync.openRecord')}
          onPress={() => openRecord(entity, recordId)}
        />
      )}
    </Card>
  );
}
