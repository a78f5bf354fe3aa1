import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { canReadAllResidents } from '@estatecrew/domain/orders/rules.js';
import { buildUnitFilter } from '@estatecrew/domain/units/unitSearch.js';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/forms/Field.js';
import TextField from '../../../components/forms/TextField.js';
import ListRow from '../../../components/lists/ListRow.js';
import IconButton from '../../../components/ui/IconButton.js';
import { useRecords } from '../../../hooks/useRecords.js';
import {
  useMember,
  useRecordMap,
  useStoreApi,
} from '../../../store/context.js';
import { getLinkedValues, replaceFilledValues } from '../utils/linkedValues.js';

const MAX_MATCH_COUNT = 4;
const PHONE_PATTERN = /^[\d\s+()-]{7,}$/;

function UnitMatches({ search, onSelect }) {
  const units = useRecords('units', {
    filter: { archivedAt: null, ...buildUnitFilter(search, useMember()) },
    sort: ['sortKey'],
  });
  return units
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

/** Finds the form's `unitId` by a label, name or phone, and fills in what follows from it. `onSelect` follows a choice. */
export default function CallerField({ form, autoFocus, onSelect }) {
  const { t } = useTranslation();
  const store = useStoreApi();
  const units = useRecordMap('units');
  const isOffice = canReadAllResidents(useMember());
  const label = isOffice
    ? t('orders.fields.unitOrCaller')
    : t('orders.fields.unitId');
  const unit = units.get(form.values.unitId);
  const search = form.values.callerSearch?.trim();

  function selectUnit(unitId) {
    const [previousValues, nextValues] = [form.values.unitId, unitId].map(id =>
      getLinkedValues(store.getState(), { ...form.values, unitId: id }),
    );
    replaceFilledValues(form, previousValues, nextValues);
    form.setValue('unitId', unitId);
    form.setValue('callerSearch', undefined);
  }

  function keepAsCaller() {
    form.setValue(
      PHONE_PATTERN.test(search) ? 'residentPhone' : 'residentName',
      search,
    );
    form.setValue('callerSearch', undefined);
    onSelect?.();
  }

  if (unit) {
    return (
      <Field label={label} error={form.getError('unitId')}>
        <ListRow
          icon="home-outline"
          tone="blue"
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
    );
  }
  return (
    units.size > 0 && (
      <>
        <TextField
          form={form}
          name="callerSearch"
          label={label}
          isOptional
          autoFocus={autoFocus}
          autoComplete="off"
          autoCorrect={false}
          placeholder={
            isOffice
              ? t('orders.callerPlaceholder')
              : t('orders.unitPlaceholder')
          }
        />
        {search ? (
          <UnitMatches
            search={search}
            onSelect={unitId => {
              selectUnit(unitId);
              onSelect?.();
            }}
          />
        ) : null}
        {search && isOffice ? (
          <ListRow
            isFilled
            title={t('orders.keepAsCaller', { text: search })}
            onPress={keepAsCaller}
          />
        ) : null}
      </>
    )
  );
}
