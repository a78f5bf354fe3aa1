import { canReadFees } from '@estatecrew/domain/billing/rules.js';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import { useMember } from '../../../store/context.js';
import { openRecord } from '../../../utils/navigate.js';
import { useChargePayer } from '../hooks/useChargePayer.js';
import CostLines from './CostLines.js';

function ChargeFacts({ order }) {
  const { t } = useTranslation();
  const { payer } = useChargePayer(order);
  const canOpenBill = canReadFees(useMember()) && order.billId;
  return (
    <>
      <InfoRow
        icon="person-outline"
        text={payer?.name && t('orders.costs.account', { name: payer.name })}
      />
      <InfoRow
        icon="receipt-outline"
        text={
          order.billId ? t('orders.costs.billed') : t('orders.costs.notBilled')
        }
        onPress={
          canOpenBill ? () => openRecord('bills', order.billId) : undefined
        }
      />
    </>
  );
}

export default function CostsCard({ order }) {
  const { t } = useTranslation();
  return (
    <Card title={t('orders.costs.title')} icon="receipt">
      <CostLines {...order} />
      {order.isChargeable && order.completedAt && <ChargeFacts order={order} />}
    </Card>
  );
}
