import {
  defineEnumField,
  defineObjectField,
} from '@estatecrew/domain/core/fields.js';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useContributions } from '../../hooks/useContributions.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useNow } from '../../hooks/useNow.js';
import BoardCards from './components/BoardCards.js';
import BoardTable from './components/BoardTable.js';
import {
  countRows,
  useSupervisionSections,
} from './hooks/useSupervisionSections.js';

export default function SupervisionScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const definitions = useContributions('supervisionSections');
  const sections = useSupervisionSections(now);
  const listSchema = defineObjectField({
    section: defineEnumField(definitions.map(({ name }) => name)),
  });
  const list = useListState({
    entity: { listSchema },
    filterNames: ['section'],
  });
  const selectedName = list.filterValues.section;
  const selectSections = name =>
    sections.filter(section => !name || section.name === name);
  const options = definitions
    .filter(
      ({ name }) => name === selectedName || selectSections(name).length > 0,
    )
    .map(({ name, titleKey }) => ({ value: name, label: t(titleKey) }));
  const Board = useIsWide() ? BoardTable : BoardCards;
  return (
    <Board
      title={t('screens.Supervision')}
      subtitle={t('supervision.summary', {
        overdueCount: countRows(selectSections('overdue')),
        nearDueCount: countRows(selectSections('near-due')),
      })}
      list={list}
      filters={[{ name: 'section', label: t('desk.board.reason'), options }]}
      sections={selectSections(selectedName)}
      now={now}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title={t('supervision.empty')}
          hint={t('supervision.emptyHint')}
        />
      }
    />
  );
}
