import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import {
  buildUnitFilter,
  sortByLabelMatch,
} from '@estatecrew/domain/units/unitSearch.js';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/forms/Field.js';
import TextField from '../../../components/forms/TextField.js';
import ListRow from '../../../components/lists/ListRow.js';
import AppText from '../../../components/ui/AppText.js';
import IconButton from '../../../components/ui/IconButton.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useMember, useRecord } from '../../../store/context.js';

const MAX_MATCH_COUNT = 4;

function UnitMatches({ search, onSelect }) {
  const { t } = useTranslation();
  const units = useRecords('units', {
    filter: { archivedAt: null, ...buildUnitFilter(search, useMember()) },
    sort: ['sortKey'],
  });
  if (units.length === 0) {
    return <AppText variant="detail">{t('logbook.noUnit')}</AppText>;
  }
  return sortByLabelMatch(units, search)
    .slice(0, MAX_MATCH_COUNT)
    .map(unit => (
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
    <Field label={label} error={form.getError('unitId')}>
      <ListRow
        icon="home-outline"
        title={formatUnitLabel(unit)}
        accessory={
          <IconButton
            icon="close"
            label={t('orders.clearUnit')}
            onPress={() => selectUnit(null)}
          />
        }
      />
    </Field>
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
