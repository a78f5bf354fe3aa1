import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import TextField from './TextField.js';

export default function AmountField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      selectTextOnFocus
      name="amountCents"
      label={t('fees.fields.amount')}
      inputMode="decimal"
      autoComplete="off"
      style={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 22, fontWeight: '800' },
});
