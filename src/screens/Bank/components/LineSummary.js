import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/layout/Row.js';
import MoneyRow from '../../../components/lists/MoneyRow.js';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import { useProject, useRecordMap } from '../../../store/context.js';
import { formatAmount } from '../../../utils/money.js';
import { openRecord } from '../../../utils/navigate.js';
import ReasonBadge from './ReasonBadge.js';

export default function LineSummary({ line }) {
  const { t } = useTranslation();
  const project = useProject();
  const units = useRecordMap('units');
  return (
    <Card>
      <Row isSpread wraps>
        <AppText variant="figure">
          {formatAmount(line.amountCents, project)}
        </AppText>
        <ReasonBadge line={line} />
      </Row>
      <InfoRow icon="document-text-outline" text={line.text} />
      <AppText variant="caption">
        {t(`bank.explanations.${line.reason}`)}
      </AppText>
      {line.parts.map(({ receiptId, receiptNo, unitId, amountCents }) => (
        <MoneyRow
          key={receiptId}
          icon="receipt"
          tone="green"
          title={formatUnitLabel(units.get(unitId) ?? {})}
          hint={t('bank.results.receipt', { receiptNo })}
          amountCents={amountCents}
          onPress={() => openRecord('receipts', receiptId)}
        />
      ))}
    </Card>
  );
}
