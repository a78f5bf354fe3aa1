import { isEntryOpen } from '@estatecrew/domain/logbook/rules.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import { openRecord } from '../../../utils/navigate.js';
import { EVENT_APPEARANCE } from '../utils/appearance.js';
import { describeEntry, formatEvent } from '../utils/entryText.js';
import CloseButtons from './CloseButtons.js';
import EntrySummary from './EntrySummary.js';

const MAX_EVENT_COUNT = 2;

export default function EntryCard({ item: entry }) {
  return (
    <Card
      role="group"
      aria-label={describeEntry(entry).title}
      onPress={() => openRecord('logEntries', entry.id)}
      actions={
        isEntryOpen(entry) && <CloseButtons entry={entry} variant="pill" />
      }
    >
      <EntrySummary entry={entry} numberOfLines={3} />
      {entry.events.slice(-MAX_EVENT_COUNT).map(event => (
        <InfoRow
          key={event.id}
          icon={EVENT_APPEARANCE[event.kind].icon}
          text={formatEvent(entry, event)}
          numberOfLines={2}
        />
      ))}
    </Card>
  );
}
