import { StyleSheet, View } from 'react-native';
import AppText from '../ui/AppText.js';
import ListRow from './ListRow.js';
import { COLORS } from '../../constants/theme.js';
import { useProject } from '../../store/context.js';
import { formatAmount } from '../../utils/money.js';

/** A ListRow that ends in `amountCents`, above `badge`. */
export default function MoneyRow({ amountCents, badge, ...rowProps }) {
  const project = useProject();
  return (
    <ListRow
      {...rowProps}
      accessory={
        <View style={styles.accessory}>
          <AppText variant="strong" color={amountCents < 0 && COLORS.danger}>
            {formatAmount(amountCents, project)}
          </AppText>
          {badge && <View>{badge}</View>}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  accessory: { alignItems: 'flex-end', gap: 2 },
});
