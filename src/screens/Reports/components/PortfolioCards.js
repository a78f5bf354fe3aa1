import { StyleSheet } from 'react-native';
import Row from '../../../components/layout/Row.js';
import ListRow from '../../../components/lists/ListRow.js';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import { COLORS } from '../../../constants/theme.js';
import { describeRow, describeTotal } from '../utils/portfolioCells.js';
import PortfolioValue from './PortfolioValue.js';

function PortfolioCard({ title, hint, cells, onPress }) {
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <ListRow
        icon={onPress ? 'business' : 'layers'}
        title={title}
        hint={hint}
        {...(onPress && { onPress })}
      />
      {cells
        .filter(({ text }) => text)
        .map(cell => (
          <Row key={cell.name} wraps gap={4} style={styles.row}>
            <AppText variant="detail">{cell.label}</AppText>
            <PortfolioValue cell={cell} style={styles.value} />
          </Row>
        ))}
    </Card>
  );
}

export default function PortfolioCards({ rows, onOpen }) {
  return (
    <>
      {rows.map(row => (
        <PortfolioCard
          key={row.projectId}
          {...describeRow(row)}
          onPress={() => onOpen(row)}
        />
      ))}
      <PortfolioCard {...describeTotal(rows)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { paddingTop: 8, borderTopWidth: 1, borderTopColor: COLORS.fill },
  value: { flexGrow: 1 },
});
