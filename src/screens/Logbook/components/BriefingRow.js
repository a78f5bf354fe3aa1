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
  describeLentKey,
  formatCorrections,
  formatEntryStatus,
} from '../utils/entryText.js';

export default function BriefingRow({ entry, now }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const { title, details } = describeEntry(entry);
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
            formatRecentTime(entry.createdAt, timeZone, now),
          )}
        >
          <AppText variant="strong">{title}</AppText>
          {additions ? <AppText variant="detail">{additions}</AppText> : null}
        </Note>
      </Touchable>
    );
  }
  const texts =
    entry.dueAt && isEntryOpen(entry)
      ? describeLentKey(entry, timeZone, now)
      : {
          title,
          hint: joinParts(kindName, formatEntryStatus(entry, now), additions),
        };
  return (
    <ListRow {...KIND_APPEARANCE[entry.kind]} {...texts} onPress={openEntry} />
  );
}
