import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row from '../../../components/layout/Row.js';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import Icon from '../../../components/ui/Icon.js';
import ProgressBar from '../../../components/ui/ProgressBar.js';
import Touchable from '../../../components/ui/Touchable.js';
import { COLORS, MIN_TARGET_SIZE } from '../../../constants/theme.js';
import { useContributions } from '../../../hooks/useContributions.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useProject } from '../../../store/context.js';
import { formatMonth } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { openScreen } from '../../../utils/navigate.js';
import { useCollectionSummary } from '../hooks/useCollectionSummary.js';

const FigureRow = ({ label, value }) => (
  <Row isSpread wraps>
    <AppText color={COLORS.onBrand}>{label}</AppText>
    <AppText variant="strong" color={COLORS.onBrand}>
      {value}
    </AppText>
  </Row>
);

function BankLinesLink() {
  const { t } = useTranslation();
  const bank = useContributions('imports').find(
    ({ entity }) => entity === 'bankLines',
  );
  const lineCount = useRecords('bankLines', {
    filter: { status: 'unmatched' },
  }).length;
  return (
    bank &&
    lineCount > 0 && (
      <Touchable
        onPress={() => openScreen(bank.listScreen, bank.listParams)}
        style={styles.link}
      >
        <FigureRow label={t('desk.home.bankLines')} value={lineCount} />
      </Touchable>
    )
  );
}

/** This month's collection and all that is overdue. It is hidden while there is neither. */
export default function MonthFeesCard() {
  const { t } = useTranslation();
  const project = useProject();
  const { period, billedCents, paidCents, overdueCents } =
    useCollectionSummary();
  if (billedCents + overdueCents === 0) {
    return null;
  }
  const month = formatMonth(period);
  const state = overdueCents > 0 ? 'overdue' : undefined;
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => openScreen('Collection', { tab: 'all', state })}
        style={styles.summary}
      >
        <Row>
          <Icon name="wallet" color={COLORS.onBrand} />
          <AppText variant="strong" color={COLORS.onBrand}>
            {t('fees.collection.monthFees', { month })}
          </AppText>
        </Row>
        {billedCents > 0 ? (
          <>
            <AppText variant="figure" color={COLORS.onBrand}>
              {formatAmount(paidCents, project)}
            </AppText>
            <AppText variant="detail" color={COLORS.onBrand}>
              {t('fees.collection.progress', {
                percent: Math.floor((paidCents * 100) / billedCents),
                amount: formatAmount(billedCents, project),
              })}
            </AppText>
            <ProgressBar
              fraction={paidCents / billedCents}
              color={COLORS.accent}
              trackColor={COLORS.onBrandFill}
            />
          </>
        ) : (
          <AppText variant="detail" color={COLORS.onBrand}>
            {t('fees.collection.notBilled', { month })}
          </AppText>
        )}
        {overdueCents > 0 && (
          <FigureRow
            label={t('fees.fields.overdue')}
            value={formatAmount(overdueCents, project)}
          />
        )}
      </Touchable>
      <BankLinesLink />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, backgroundColor: COLORS.brand },
  summary: { gap: 8 },
  link: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    marginBottom: -12,
  },
});
