import { markRemindersRead } from '@estatecrew/domain/reminders/reminders.js';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/lists/ListRow.js';
import { ACTION_APPEARANCE } from '../../../components/records/orders/appearance.js';
import Card from '../../../components/ui/Card.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useRecord, useWorkspace } from '../../../store/context.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';

/** `item` is a `low-score` reminder. Opening it takes it off the Supervision board. */
export default function LowScoreCard({ item: { id, recordId, details } }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const order = useRecord('orders', recordId);
  const event = order?.events.findLast(
    ({ score, callerId }) =>
      score === details.score && callerId === details.callerId,
  );
  const openOrder = useAction(async () => {
    openRecord('orders', recordId);
    await workspace.dispatch(markRemindersRead, { payload: { ids: [id] } });
  });
  return (
    <Card>
      <ListRow
        {...ACTION_APPEARANCE.rate}
        title={joinParts(
          t('orders.events.rate', { score: details.score }),
          event?.text,
        )}
        hint={joinParts(details.title, order?.locationText)}
        onPress={openOrder}
      />
    </Card>
  );
}
