import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/forms/TextField.js';
import ListRow from '../../../components/lists/ListRow.js';
import SelectedUnitField from '../../../components/records/units/SelectedUnitField.js';
import { useUnitMatches } from '../../../components/records/units/useUnitMatches.js';
import AppText from '../../../components/ui/AppText.js';
import { useRecord } from '../../../store/context.js';

function UnitMatches({ search, onSelect }) {
  const { t } = useTranslation();
  const units = useUnitMatches(search);
  if (units.length === 0) {
    return <AppText variant="detail">{t('logbook.noUnit')}</AppText>;
  }
  return units.map(unit => (
    <ListRow
      key={unit.id}
      isFilled
      title={formatUnitLabel(unit)}
      hint={unit.ownerName}
      onPress={() => onSelect(unit.id)}
    />
  ));
}

/** Finds the form's `unitId` from typed text, with the matches in place, which saves the taps of a sheet. */
export default function UnitSearchField({ form, autoFocus }) {
  const { t } = useTranslation();
  const unit = useRecord('units', form.values.unitId);
  const search = form.values.unitSearch.trim();
  const label = t('logbook.columns.unitLabel');

  function selectUnit(unitId) {
    form.setValue('unitId', unitId);
    form.setValue('unitSearch', '');
  }

  return unit ? (
    <SelectedUnitField
      {...{ form, unit, label }}
      onClear={() => selectUnit(null)}
    />
  ) : (
    <>
      <TextField
        {...{ form, label, autoFocus }}
        name="unitSearch"
        isOptional
        placeholder={t('orders.unitPlaceholder')}
        autoComplete="off"
        autoCorrect={false}
      />
      {search ? <UnitMatches search={search} onSelect={selectUnit} /> : null}
    </>
  );
}
