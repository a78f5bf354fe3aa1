import Card from '../../ui/Card.js';
import ReceiptRow from './ReceiptRow.js';

export default function ReceiptCard({ item, amountCents }) {
  return (
    <Card>
      <ReceiptRow receipt={item} amountCents={amountCents} />
    </Card>
  );
}
