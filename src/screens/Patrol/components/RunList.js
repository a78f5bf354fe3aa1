import { useMemo } from 'react';
import AppText from '../../../components/ui/AppText.js';
import ListScreen from '../../../components/lists/ListScreen.js';
import RunCard from '../../../components/records/patrol/RunCard.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useRunTable } from '../hooks/useRunTable.js';

const CARD_LIST_PROPS = {
  getItemType: ({ heading }) => (heading ? 'heading' : 'run'),
};

/** `rows` are runs and `{ id, heading }`, which the table omits. Other props go to ListScreen. */
export default function RunList({ rows, onStart, ...screenProps }) {
  const table = useRunTable(screenProps.list.tab === 'today');
  const isWide = useIsWide();
  const data = useMemo(
    () => (isWide ? rows.filter(({ heading }) => !heading) : rows),
    [isWide, rows],
  );
  const renderRow = ({ item }) =>
    item.heading ? (
      <AppText variant="section" headingLevel={2}>
        {item.heading}
      </AppText>
    ) : (
      <RunCard item={item} onStart={onStart} />
    );
  return (
    <ListScreen
      data={data}
      table={table}
      cardListProps={CARD_LIST_PROPS}
      renderItem={renderRow}
      {...screenProps}
    />
  );
}
