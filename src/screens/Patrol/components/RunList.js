import AppText from '../../../components/ui/AppText.js';
import ListScreen from '../../../components/lists/ListScreen.js';
import RunCard from '../../../components/records/patrol/RunCard.js';

const CARD_LIST_PROPS = {
  isGrid: false,
  getItemType: ({ heading }) => (heading ? 'heading' : 'run'),
};

/** `rows` are runs and `{ id, heading }`. Other props go to ListScreen. */
export default function RunList({ rows, onStart, ...screenProps }) {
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
      width="normal"
      data={rows}
      cardListProps={CARD_LIST_PROPS}
      renderItem={renderRow}
      {...screenProps}
    />
  );
}
