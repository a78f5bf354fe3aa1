import {
  isEntryOpen,
  isNoteOrIncident,
} from '@estatecrew/domain/logbook/rules.js';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/lists/ListRow.js';
import AppText from '../../../components/ui/AppText.js';
import Note from '../../../components/ui/Note.js';
import Touchable from '../../../components/ui/Touchable.js';
import { useProject } from '../../../store/context.js';
import { formatRecentTime } from '../../../utils/dates.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import { KIND_APPEARANCE } from '../utils/appearance.js';
import {
  describeEntry,
  formatCorrections,
  formatEntryStatus,
} from '../utils/entryText.js';

export default function BriefingRow({ entry, now }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const { title, details } = describeEntry(entry);
  const formatTime = instant => formatRecentTime(instant, timeZone, now);
  const kindName = t(`logbook.kinds.${entry.kind}`);
  const additions = joinParts(details, formatCorrections(entry));
  const openEntry = () => openRecord('logEntries', entry.id);
  if (isNoteOrIncident(entry)) {
    return (
      <Touchable onPress={openEntry}>
        <Note
          text={joinParts(
            kindName,
            entry.authorName,
            formatTime(entry.createdAt),
          )}
        >
          <AppText variant="strong">{title}</AppText>
          {additions ? <AppText variant="detail">{additions}</AppText> : null}
        </Note>
      </Touchable>
    );
  }
  return (
    <ListRow
      {...KIND_APPEARANCE[entry.kind]}
      title={title}
      hint={joinParts(
        kindName,
        formatEntryStatus(entry, now),
        additions,
        isEntryOpen(entry) &&
          entry.dueAt &&
          t('logbook.due', { time: formatTime(entry.dueAt) }),
      )}
      onPress={openEntry}
    />
  );
}
