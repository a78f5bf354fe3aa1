import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import {
  extractDigits,
  getPhoneKey,
  includesFolded,
} from '@estatecrew/domain/core/text.js';
import { canReadAllResidents } from '@estatecrew/domain/orders/rules.js';
import { isResidentOn } from '@estatecrew/domain/units/payers.js';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/forms/TextField.js';
import ListRow from '../../../components/lists/ListRow.js';
import SelectedUnitField from '../../../components/records/units/SelectedUnitField.js';
import { useUnitMatches } from '../../../components/records/units/useUnitMatches.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import {
  useMember,
  useRecordMap,
  useStoreApi,
} from '../../../store/context.js';
import { joinParts } from '../../../utils/text.js';
import { getLinkedValues, replaceFilledValues } from '../utils/linkedValues.js';

const PHONE_PATTERN = /^([\s+()-]*\d){7,}$/;

/** The order's field that takes `text` when no unit is chosen for it. */
function getTextFieldName(text, isOffice) {
  if (!isOffice) {
    return 'locationText';
  }
  if (PHONE_PATTERN.test(text)) {
    return 'residentPhone';
  }
  return extractDigits(text) ? 'locationText' : 'residentName';
}

const matchesResident = ({ name, phone }, search) =>
  includesFolded(name ?? '', search) ||
  (PHONE_PATTERN.test(search) &&
    extractDigits(phone ?? '').includes(getPhoneKey(search)));

/** One row for each current resident of `unit`, or only for those whom `search` names. */
function ResidentMatches({ unit, search, onSelect }) {
  const { t } = useTranslation();
  const today = useToday();
  const residents = useRecords('residents', {
    filter: { unitId: unit.id },
    sort: ['createdAt', 'id'],
  }).filter(resident => isResidentOn(resident, today));
  const named = residents.filter(resident => matchesResident(resident, search));
  return (named.length > 0 ? named : residents).map(({ id, name, role }) => (
    <ListRow
      key={id}
      isFilled
      title={formatUnitLabel(unit)}
      hint={joinParts(name, t(`unitResidents.roles.${role}`))}
      onPress={() => onSelect(unit.id, id)}
    />
  ));
}

function UnitMatches({ search, onSelect }) {
  const member = useMember();
  const units = useUnitMatches(search);
  return units.map(unit =>
    canReadAllResidents(member) ? (
      <ResidentMatches key={unit.id} {...{ unit, search, onSelect }} />
    ) : (
      <ListRow
        key={unit.id}
        isFilled
        title={formatUnitLabel(unit)}
        onPress={() => onSelect(unit.id)}
      />
    ),
  );
}

/** The units that a resident's report names by its location, or else by its phone. */
function ReportMatches({ values: { locationText, residentPhone }, onSelect }) {
  const location = locationText?.trim() ?? '';
  const hasLocationMatch = useUnitMatches(location).length > 0 && location;
  const search = hasLocationMatch ? location : residentPhone?.trim();
  return search ? <UnitMatches search={search} onSelect={onSelect} /> : null;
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

  function selectUnit(unitId, callerResidentId) {
    const link = { unitId, callerResidentId };
    const [previousValues, nextValues] = [
      form.values,
      { ...form.values, ...link },
    ].map(values => getLinkedValues(store.getState(), values));
    replaceFilledValues(form, previousValues, nextValues);
    Object.entries(link).forEach(entry => form.setValue(...entry));
    form.setValue('callerSearch', undefined);
  }

  function selectMatch(unitId, residentId) {
    selectUnit(unitId, residentId);
    onSelect?.();
  }

  function keepText() {
    form.setValue(getTextFieldName(search, isOffice), search);
    form.setValue('callerSearch', undefined);
    onSelect?.();
  }

  if (unit) {
    return (
      <SelectedUnitField
        {...{ form, unit, label }}
        onClear={() => selectUnit(null)}
      />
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
        {search ? <UnitMatches search={search} onSelect={selectMatch} /> : null}
        {!search && form.values.sourceReportId ? (
          <ReportMatches values={form.values} onSelect={selectMatch} />
        ) : null}
        {search ? (
          <ListRow
            isFilled
            title={t(
              `orders.keepTextAs.${getTextFieldName(search, isOffice)}`,
              { text: search },
            )}
            onPress={keepText}
          />
        ) : null}
      </>
    )
  );
}
