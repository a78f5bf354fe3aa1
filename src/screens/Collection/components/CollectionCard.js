import { canManageFees, isBillOpen } from '@estatecrew/domain/billing/rules.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import Icon from '../../../components/ui/Icon.js';
import ProgressBar from '../../../components/ui/ProgressBar.js';
import Row from '../../../components/layout/Row.js';
import { COLORS } from '../../../constants/theme.js';
import { useToday } from '../../../hooks/useToday.js';
import { openScreen } from '../../../utils/navigate.js';
import { useMember, useRecordMap } from '../../../store/context.js';
import { formatMonth } from '../../../utils/dates.js';

/** A clerk without units of their own counts those that have no collector. */
function summarizeBills(bills, member, period) {
  const ownUnitIds = new Set();
  const unassignedUnitIds = new Set();
  const totals = { billedCents: 0, paidCents: 0 };
  for (const bill of bills.values()) {
    if (isBillOpen(bill)) {
      if (canManageFees(member) || bill.collectorId === member.id) {
        ownUnitIds.add(bill.unitId);
      } else if (!bill.collectorId) {
        unassignedUnitIds.add(bill.unitId);
      }
    }
    if (bill.period === period && bill.status !== 'void') {
      totals.billedCents += bill.amountCents;
      totals.paidCents += bill.paidCents;
    }
  }
  return ownUnitIds.size === 0 && unassignedUnitIds.size > 0
    ? { ...totals, unitCount: unassignedUnitIds.size, tab: 'unassigned' }
    : { ...totals, unitCount: ownUnitIds.size };
}

export default function CollectionCard() {
  const { t } = useTranslation();
  const member = useMember();
  const bills = useRecordMap('bills');
  const period = useToday().slice(0, 7);
  const { unitCount, tab, billedCents, paidCents } = useMemo(
    () => summarizeBills(bills, member, period),
    [bills, member, period],
  );
  const month = formatMonth(period);
  return (
    <Card
      onPress={() => openScreen('Collection', tab && { tab })}
      style={styles.card}
    >
      <Row>
        <Icon name="wallet" color={COLORS.onBrand} />
        <AppText variant="strong" color={COLORS.onBrand} style={styles.title}>
          {t('screens.Collection')}
        </AppText>
        <AppText variant="figure" color={COLORS.onBrand}>
          {unitCount}
        </AppText>
      </Row>
      <ProgressBar
        fraction={billedCents && paidCents / billedCents}
        color={COLORS.accent}
        trackColor={COLORS.onBrandFill}
      />
      <AppText variant="detail" color={COLORS.onBrand}>
        {billedCents > 0
          ? t('fees.collection.progress', {
              percent: Math.floor((paidCents * 100) / billedCents),
              month,
            })
          : t('fees.collection.notBilled', { month })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: COLORS.brand },
  title: { flex: 1 },
});
