import { isEntryOpen, isKeyOverdue } from '@estatecrew/domain/logbook/rules.js';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/ui/Badge.js';
import { useNow } from '../../../hooks/useNow.js';
import { KIND_APPEARANCE } from '../utils/appearance.js';
import { formatEntryStatus } from '../utils/entryText.js';

export function KindBadge({ kind }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`logbook.kinds.${kind}`)} {...KIND_APPEARANCE[kind]} />
  );
}

export function StatusBadge({ entry }) {
  const now = useNow();
  const label = formatEntryStatus(entry, now);
  const openTone = isKeyOverdue(entry, now) ? 'red' : 'amber';
  const closedTone = entry.endedAt ? 'green' : 'grey';
  return (
    label && (
      <Badge label={label} tone={isEntryOpen(entry) ? openTone : closedTone} />
    )
  );
}
