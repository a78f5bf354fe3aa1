import AppText from '../../components/AppText.js';
import RecordList from '../../components/RecordList.js';
import RunCard from './RunCard.js';

const getRowType = ({ heading }) => (heading ? 'heading' : 'run');

/** `rows` are runs and `{ id, heading }`. Other props go to RecordList. */
export default function RunList({ rows, onStart, ...listProps }) {
  const renderRow = ({ item }) =>
    item.heading ? (
      <AppText variant="section" headingLevel={2}>
        {item.heading}
      </AppText>
    ) : (
      <RunCard item={item} onStart={onStart} />
    );
  return (
    <RecordList
      data={rows}
      getItemType={getRowType}
      renderItem={renderRow}
      {...listProps}
    />
  );
}
