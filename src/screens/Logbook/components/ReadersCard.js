import { isEntryUnread } from '@estatecrew/domain/logbook/briefing.js';
import { logAcknowledgements } from '@estatecrew/domain/logbook/entities.js';
import { isAddressee } from '@estatecrew/domain/logbook/rules.js';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/lists/ListRow.js';
import PagedCard from '../../../components/lists/PagedCard.js';
import Badge from '../../../components/ui/Badge.js';
import { useHistoryPages } from '../../../hooks/lists/useHistoryPages.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useProject } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';

/** Shows a manager who has acknowledged the note or incident `entry` with its corrections, and who has not. */
export default function ReadersCard({ entry }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const parameters = { entryId: entry.id };
  const acknowledgements = useRecords(
    'logAcknowledgements',
    logAcknowledgements.buildListQuery(parameters),
  );
  const rows = useRecords('members', { sort: ['name', 'id'] })
    .map(member => {
      const latest = acknowledgements.find(
        ({ memberId }) => memberId === member.id,
      );
      const isPending =
        member.status === 'active' &&
        isAddressee(entry, member) &&
        isEntryUnread(entry, member.id, latest?.lastSerial ?? 0);
      return { member, latest, isPending };
    })
    .filter(({ latest, isPending }) => latest || isPending);
  return (
    <PagedCard
      title={t('screens.LogReaders')}
      icon="checkmark-done"
      rows={rows}
      histories={[useHistoryPages('logAcknowledgements', parameters)]}
      renderRow={({ member, latest, isPending }) => (
        <ListRow
          key={member.id}
          wraps
          role="group"
          aria-label={member.name}
          title={latest?.memberName ?? member.name}
          hint={latest && formatDateTime(latest.createdAt, timeZone)}
          accessory={
            <Badge
              tone={isPending ? 'amber' : 'green'}
              label={isPending ? t('logbook.unread') : t('logbook.read')}
            />
          }
        />
      )}
    />
  );
}
