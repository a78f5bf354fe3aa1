import { listBriefingEntries } from '@estatecrew/domain/logbook/briefing.js';
import { logAcknowledgements } from '@estatecrew/domain/logbook/entities.js';
import { useTranslation } from 'react-i18next';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import PagedCard from '../../components/lists/PagedCard.js';
import InfoRow from '../../components/ui/InfoRow.js';
import { useHistoryPages } from '../../hooks/lists/useHistoryPages.js';
import { useNow } from '../../hooks/useNow.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useProject } from '../../store/context.js';
import { formatDateTime } from '../../utils/dates.js';
import { formatRoles } from '../../utils/roleNames.js';
import BriefingRow from './components/BriefingRow.js';
import { useBriefingSources } from './hooks/useBriefingSources.js';

function ReaderDetail({ member }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const now = useNow();
  const parameters = { memberId: member.id };
  return (
    <Screen title={member.name} subtitle={formatRoles(member.roles)}>
      <PagedCard
        title={t('logbook.unread')}
        rows={listBriefingEntries(useBriefingSources(), member, now)}
        histories={[]}
        renderRow={entry => (
          <BriefingRow key={entry.id} entry={entry} now={now} />
        )}
      />
      <PagedCard
        title={t('logbook.readers.history')}
        rows={useRecords(
          'logAcknowledgements',
          logAcknowledgements.buildListQuery(parameters),
        )}
        histories={[useHistoryPages('logAcknowledgements', parameters)]}
        emptyText={t('logbook.readers.never')}
        renderRow={({ id, createdAt }) => (
          <InfoRow
            key={id}
            icon="checkmark-done-outline"
            text={formatDateTime(createdAt, timeZone)}
          />
        )}
      />
    </Screen>
  );
}

/** What the member `id` has yet to read, and when they acknowledged the logbook. */
export default function LogReaderScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      entity="members"
      id={params.id}
      title={t('screens.LogReader')}
    >
      {member => <ReaderDetail member={member} />}
    </RecordLoader>
  );
}
