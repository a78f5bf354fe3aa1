import { getRateCents } from '@estatecrew/domain/charges/rules.js';
import Row from '../../../components/layout/Row.js';
import AmountRow from '../../../components/lists/AmountRow.js';
import Badge from '../../../components/ui/Badge.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import { useProject } from '../../../store/context.js';
import { openRecord } from '../../../utils/navigate.js';
import { describeTerms, formatChargeRate } from '../utils/chargeText.js';

export default function ChargeCard({ charge, period }) {
  const terms = describeTerms(charge);
  return (
    <Card onPress={() => openRecord('charges', charge.id)}>
      <Row wraps>
        <Badge label={terms.basis} tone="blue" />
        <Badge label={terms.intervalMonths} />
      </Row>
      <AmountRow
        isHeading
        label={charge.name}
        value={formatChargeRate(
          charge,
          getRateCents(charge, period),
          useProject(),
        )}
      />
      <InfoRow icon="business-outline" text={terms.scope} numberOfLines={2} />
      <InfoRow icon="person-outline" text={terms.payerRole} />
    </Card>
  );
}
