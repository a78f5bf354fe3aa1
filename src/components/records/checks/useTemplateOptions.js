import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../hooks/useRecords.js';
import { joinParts } from '../../../utils/text.js';

/** Options for the unarchived templates of `kinds` (default: all). */
export function useTemplateOptions(kinds) {
  const { t } = useTranslation();
  return useRecords('templates', {
    filter: { archivedAt: null, kind: { in: kinds } },
    sort: ['kind', 'name', 'id'],
  }).map(({ id, name, kind, items }) => ({
    value: id,
    label: name,
    hint: joinParts(
      t(`checks.kinds.${kind}`),
      t('templates.itemCount', { count: items.length }),
    ),
  }));
}
