import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCallerCount } from '../../../components/records/orders/orderText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import ActionPills from './ActionPills.js';
import CallerRow from './CallerRow.js';

const INITIAL_ROW_COUNT = 5;

export default function CallersCard({ order }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Card
      title={formatCallerCount(order) || t('orders.fields.caller')}
      icon="people"
    >
      {order.callers.slice(0, rowCount).map(caller => (
        <CallerRow key={caller.id} caller={caller} />
      ))}
      {order.callers.length > rowCount && (
        <Button
          variant="link"
          label={t('common.showMore')}
          onPress={() => setRowCount(Infinity)}
        />
      )}
      <ActionPills order={order} names={['add-caller', 'rate']} />
    </Card>
  );
}
