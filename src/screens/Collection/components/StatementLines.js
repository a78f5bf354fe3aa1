import {
  describeEntry,
  describeStoredCharges,
} from '@estatecrew/domain/ledger/descriptions.js';
import { StyleSheet, View } from 'react-native';
import Row from '../../../components/layout/Row.js';
import { useFormats } from '../../../hooks/useFormats.js';
import AppText from '../../../components/ui/AppText.js';
import Touchable from '../../../components/ui/Touchable.js';
import { COLORS, MIN_TARGET_SIZE } from '../../../constants/theme.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';

function Figures({ amount, balance, variant }) {
  const isWide = useIsWide();
  const style = [styles.figure, isWide && styles.figureColumn];
  return (
    <View style={isWide && styles.figureRow}>
      <AppText variant={variant ?? 'label'} style={style}>
        {amount}
      </AppText>
      <AppText variant={variant ?? 'detail'} style={style}>
        {balance}
      </AppText>
    </View>
  );
}

function Line({ line }) {
  const formats = useFormats();
  const { billId, receiptId } = line;
  const link = billId ? ['bills', billId] : ['receipts', receiptId];
  const Container = link[1] ? Touchable : View;
  return (
    <Container
      {...(link[1] && { onPress: () => openRecord(...link) })}
      style={styles.line}
    >
      <View style={styles.texts}>
        <AppText variant="label">{describeEntry(formats, line)}</AppText>
        <AppText variant="caption">
          {joinParts(
            formats.formatDate(line.date),
            describeStoredCharges(formats, line.note),
          )}
        </AppText>
      </View>
      <Figures
        amount={formats.formatAmount(line.amountCents)}
        balance={formats.formatAmount(line.balanceCents)}
      />
    </Container>
  );
}

/** A statement's `lines`, each with its amount and the running balance. */
export default function StatementLines({ lines }) {
  const { t } = useFormats();
  return (
    <View>
      <Row isSpread style={styles.heading}>
        <AppText variant="overline">{t('fees.fields.entry')}</AppText>
        <Figures
          variant="overline"
          amount={t('fees.fields.amount')}
          balance={t('fees.fields.runningBalance')}
        />
      </Row>
      {lines.map(line => (
        <Line key={line.id} line={line} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: 6 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: COLORS.fill,
  },
  texts: { flex: 1 },
  figureRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  figureColumn: { minWidth: 80 },
});
