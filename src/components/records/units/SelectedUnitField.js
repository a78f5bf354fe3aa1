import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { useTranslation } from 'react-i18next';
import Field from '../../forms/Field.js';
import ListRow from '../../lists/ListRow.js';
import IconButton from '../../ui/IconButton.js';

/** Shows `unit` as the `unitId` of `form`, with a button that calls `onClear`. */
export default function SelectedUnitField({ form, unit, label, onClear }) {
  const { t } = useTranslation();
  return (
    <Field label={label} error={form.getError('unitId')}>
      <ListRow
        icon="home-outline"
        title={formatUnitLabel(unit)}
        accessory={
          <IconButton
            icon="close"
            label={t('orders.clearUnit')}
            onPress={onClear}
          />
        }
      />
    </Field>
  );
}
