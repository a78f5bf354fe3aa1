import { isNoteOrIncident } from '@estatecrew/domain/logbook/rules.js';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/layout/Row.js';
import AppText from '../../../components/ui/AppText.js';
import Badge from '../../../components/ui/Badge.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import { useProject } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import {
  describeEntry,
  formatAddressees,
  formatAuthorship,
} from '../utils/entryText.js';
import { KindBadge, StatusBadge } from './EntryBadges.js';

/** The content of a card that shows what `entry` first said. */
export default function EntrySummary({ entry, numberOfLines }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const { kind, dueAt, authorName, createdAt, receivedAt } = entry;
  const { title, details } = describeEntry(entry);
  return (
    <>
      <Row wraps>
        <KindBadge kind={kind} />
        <StatusBadge entry={entry} />
        {entry.isUnsynced && (
          <Badge icon="cloud-offline-outline" label={t('logbook.unsynced')} />
        )}
      </Row>
      <AppText
        variant={isNoteOrIncident(entry) ? 'strong' : 'title'}
        numberOfLines={numberOfLines}
      >
        {title}
      </AppText>
      {details ? (
        <AppText numberOfLines={numberOfLines}>{details}</AppText>
      ) : null}
      <InfoRow icon="people-outline" text={formatAddressees(entry)} />
      <InfoRow
        icon="alarm-outline"
        text={
          dueAt && t('logbook.due', { time: formatDateTime(dueAt, timeZone) })
        }
      />
      <InfoRow
        icon="time-outline"
        text={formatAuthorship(
          { actorName: authorName, at: createdAt, receivedAt },
          timeZone,
        )}
      />
    </>
  );
}
