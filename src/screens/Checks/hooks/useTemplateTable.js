import { editTemplate } from '@estatecrew/domain/checks/templates.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import KindBadge from '../../../components/records/checks/KindBadge.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';
import { openScreen } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';

/** The RecordTable props of the list of templates in use, or with `isArchived` of the others. */
export function useTemplateTable(isArchived) {
  const { t } = useTranslation();
  const dispatchEach = useDispatchEach();
  const columns = useMemo(
    () => [
      {
        name: 'name',
        label: t('templates.fields.name'),
        width: 210,
        grow: 2,
        priority: 2,
        getText: ({ name }) => name,
      },
      {
        name: 'kind',
        label: t('templates.fields.kind'),
        width: 140,
        priority: 1,
        getSortValue: ({ kind }) => kind,
        render: ({ kind }) => <KindBadge kind={kind} />,
      },
      {
        name: 'items',
        label: t('templates.items'),
        width: 220,
        grow: 8,
        getText: ({ items }) =>
          t('templates.itemCount', { count: items.length }),
        getHint: ({ items }) => joinParts(...items.map(({ label }) => label)),
        getSortValue: ({ items }) => items.length,
      },
    ],
    [t],
  );
  return {
    label: t('screens.Templates'),
    columns,
    onOpen: ({ id }) => openScreen('TemplateForm', { id }),
    bulkActions: [
      {
        label: t('templates.duplicate'),
        icon: 'copy-outline',
        tone: 'blue',
        maxCount: 1,
        run: ([{ id }]) => openScreen('TemplateForm', { sourceId: id }),
      },
      {
        label: isArchived ? t('templates.restore') : t('templates.archive'),
        icon: isArchived ? 'arrow-undo-outline' : 'archive-outline',
        tone: 'amber',
        run: records =>
          dispatchEach(editTemplate, records, { isArchived: !isArchived }),
      },
    ],
  };
}
