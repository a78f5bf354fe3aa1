import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Field, { getInputStyle } from '../../components/Field.js';
import Row from '../../components/Row.js';
import { GAP } from '../../constants/theme.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { usePlatform } from '../../store/context.js';

/** Edits the dates `from` and `to` of `values`. `onChange` receives the changed one by name. */
export default function RunDateFilters({ values, onChange }) {
  const { t } = useTranslation();
  const { DateInput } = usePlatform();
  const isCompact = useIsCompact();
  return (
    <Row wraps gap={GAP}>
      {['from', 'to'].map(name => (
        <Field
          key={name}
          label={t(`patrol.filters.${name}`)}
          containerStyle={isCompact ? styles.stackedField : styles.inlineField}
        >
          <DateInput
            label={t(`patrol.filters.${name}`)}
            value={values[name] ?? null}
            onChange={date => onChange({ [name]: date ?? undefined })}
            style={getInputStyle()}
          />
        </Field>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  inlineField: { flex: 1 },
  stackedField: { width: '100%' },
});
