import { useTranslation } from 'react-i18next';
import Row from '../../../components/layout/Row.js';
import AmountRow from '../../../components/lists/AmountRow.js';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import { COLORS } from '../../../constants/theme.js';
import { useProject } from '../../../store/context.js';
import { formatDayAndMonth } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import ReasonBadge from './ReasonBadge.js';

export default function LineCard({
  line,
  lineText: { formatUnits, formatResult },
}) {
  const { t } = useTranslation();
  const project = useProject();
  const { id, date, payerName, text, amountCents, status } = line;
  return (
    <Card onPress={() => openRecord('bankLines', id)}>
      <AmountRow
        isHeading
        label={payerName ?? formatDayAndMonth(date)}
        value={formatAmount(amountCents, project)}
      />
      <InfoRow
        icon="document-text-outline"
        text={joinParts(payerName && formatDayAndMonth(date), text)}
      />
      <InfoRow icon="business-outline" text={formatUnits(line)} />
      <Row isSpread wraps>
        <ReasonBadge line={line} />
        {status === 'unmatched' ? (
          <AppText variant="label" color={COLORS.action}>
            {t('bank.chooseUnit')}
          </AppText>
        ) : (
          <AppText variant="detail">{formatResult(line)}</AppText>
        )}
      </Row>
    </Card>
  );
}
