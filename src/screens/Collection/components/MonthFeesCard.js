import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row from '../../../components/layout/Row.js';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import Icon from '../../../components/ui/Icon.js';
import ProgressBar from '../../../components/ui/ProgressBar.js';
import { COLORS } from '../../../constants/theme.js';
import { useProject } from '../../../store/context.js';
import { formatMonth } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { openScreen } from '../../../utils/navigate.js';
import { useCollectionSummary } from '../hooks/useCollectionSummary.js';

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
    <Card
      onPress={() => openScreen('Collection', { tab: 'all', state })}
      style={styles.card}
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
        <Row isSpread wraps>
          <AppText color={COLORS.onBrand}>{t('fees.fields.overdue')}</AppText>
          <AppText variant="strong" color={COLORS.onBrand}>
            {formatAmount(overdueCents, project)}
          </AppText>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { backgroundColor: COLORS.brand } });
