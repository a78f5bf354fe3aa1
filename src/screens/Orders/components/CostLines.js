import { sumCents } from '@estatecrew/domain/money/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row from '../../../components/layout/Row.js';
import AppText from '../../../components/ui/AppText.js';
import { useProject } from '../../../store/context.js';
import { formatAmount } from '../../../utils/money.js';
import Signature from './Signature.js';

function CostRow({ label, amountCents, variant }) {
  return (
    <Row isSpread>
      <AppText variant={variant}>{label}</AppText>
      <AppText variant={variant} style={styles.amount}>
        {formatAmount(amountCents, useProject())}
      </AppText>
    </Row>
  );
}

export function CostTotal({ costLines, isChargeable }) {
  const { t } = useTranslation();
  return (
    <CostRow
      variant="title"
      label={
        isChargeable ? t('orders.costs.chargedTotal') : t('orders.costs.total')
      }
      amountCents={sumCents(costLines)}
    />
  );
}

export default function CostLines({ costLines, isChargeable, signature }) {
  return (
    <>
      {costLines.map((line, index) => (
        <CostRow key={index} {...line} />
      ))}
      <CostTotal costLines={costLines} isChargeable={isChargeable} />
      {signature && <Signature path={signature} style={styles.signature} />}
    </>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0 },
  signature: { maxWidth: 260 },
});
