import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import AgendaCard from '../../../components/lists/AgendaCard.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useNow } from '../../../hooks/useNow.js';
import { openScreen } from '../../../utils/navigate.js';
import { useSupervisionActions } from '../hooks/useSupervisionActions.js';
import {
  countRows,
  usePendingSections,
} from '../hooks/useSupervisionSections.js';
import SupervisionRow from './SupervisionRow.js';

const ROW_COUNTS = { phone: 3, desk: 10 };

/** Takes `rowCount` rows from the sections in turn, so that a long section hides no other. They keep the board's order. */
function selectRows(sections, rowCount) {
  const entries = sections.flatMap(({ rows }) =>
    rows.slice(0, rowCount).map((row, index) => ({ row, index })),
  );
  const selectedEntries = [...entries]
    .sort((first, second) => first.index - second.index)
    .slice(0, rowCount);
  return entries
    .filter(entry => selectedEntries.includes(entry))
    .map(({ row }) => row);
}

export default function NeedsYouCard() {
  const { t } = useTranslation();
  const now = useNow();
  const sections = usePendingSections(now);
  const actions = useSupervisionActions();
  const rows = selectRows(sections, ROW_COUNTS[useIsWide() ? 'desk' : 'phone']);
  return (
    <>
      {rows.length > 0 && (
        <AgendaCard
          title={t('desk.home.needsYou')}
          link={{
            label: t('desk.home.showAll', { total: countRows(sections) }),
            onPress: () => openScreen('Supervision'),
          }}
        >
          {rows.map(row => (
            <Suspense key={row.id}>
              <SupervisionRow row={row} now={now} actions={actions} />
            </Suspense>
          ))}
        </AgendaCard>
      )}
      {actions.sheet}
    </>
  );
}
