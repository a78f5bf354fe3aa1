import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FieldRow from '../../../components/forms/FieldRow.js';
import SelectField from '../../../components/forms/SelectField.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import { formatList } from '../../../utils/text.js';
import { describeRowError, formatFixedValue } from '../utils/importText.js';
import FixedValueSheet from './FixedValueSheet.js';

// No header is a boolean.
const FIXED_VALUE_OPTION = true;
// The field whose column would resolve a row's error.
const FIELDS_BY_CODE = {
  building_missing: 'building',
  entrance_missing: 'entrance',
};

function findColumnError({ errors, layout }, field) {
  if (errors.some(({ code }) => FIELDS_BY_CODE[code] === field)) {
    return { code: 'column_missing' };
  }
  return errors.find(
    error =>
      error.field === field &&
      (error.code === 'column_missing' ||
        error.rowNumber === layout.headerRowNumber),
  );
}

export default function ColumnsCard({
  importState: { preview, options, changeOptions },
}) {
  const { t } = useTranslation();
  const [fixedField, setFixedField] = useState(null);
  const [showsAllFields, setShowsAllFields] = useState(false);
  const { fields, headers } = preview.layout;
  const { fixedValues = {}, chargeColumns = preview.layout.chargeColumns } =
    options;
  const headersByField = Object.fromEntries(
    fields.map(({ field, header }) => [field, header]),
  );
  const freeHeaders = headers.filter(
    ({ name }) => !Object.values(headersByField).includes(name),
  );
  const unusedNames = freeHeaders
    .map(({ name }) => name)
    .filter(name => !chargeColumns?.includes(name));
  const toOption = ({ name, sample }) => ({
    value: name,
    label: name,
    hint: sample,
  });

  /** Gives `field` a `header`, which any other field loses, or a `fixedValue`, or neither. */
  function changeSource(field, header, fixedValue) {
    const others = Object.entries({
      ...headersByField,
      ...options.columnMapping,
    }).map(([name, current]) => [name, current === header ? null : current]);
    changeOptions({
      columnMapping: { ...Object.fromEntries(others), [field]: header },
      fixedValues: { ...fixedValues, [field]: fixedValue },
      chargeColumns:
        field === 'item'
          ? undefined
          : options.chargeColumns?.filter(name => name !== header),
    });
  }

  const form = {
    getValue: field =>
      fixedValues[field] ? FIXED_VALUE_OPTION : headersByField[field],
    getError(field) {
      const error = findColumnError(preview, field);
      return error && describeRowError(error);
    },
    setValue: (field, header) =>
      header === FIXED_VALUE_OPTION
        ? setFixedField(field)
        : changeSource(field, header),
  };
  const chargeForm = {
    getValue: () => chargeColumns,
    getError: () => undefined,
    setValue: (_name, names) => changeOptions({ chargeColumns: names }),
  };
  // Without a free column, a field that has none has little to offer.
  const shownFields = fields.filter(
    ({ field }) =>
      showsAllFields ||
      unusedNames.length > 0 ||
      form.getValue(field) ||
      form.getError(field),
  );

  return (
    <Card title={t('imports.columns')} icon="swap-horizontal">
      {preview.layout.isRemembered && (
        <AppText variant="detail">{t('imports.rememberedColumns')}</AppText>
      )}
      <FieldRow>
        {shownFields.map(({ field, titleKey, header, choices, isRequired }) => (
          <SelectField
            key={field}
            form={form}
            name={field}
            label={t(titleKey)}
            placeholder={
              !isRequired && !form.getError(field) && t('imports.notImported')
            }
            hint={
              fixedValues[field]
                ? t('imports.fixedValue')
                : headers.find(({ name }) => name === header)?.sample
            }
            options={[
              ...(form.getValue(field)
                ? [{ value: null, label: t('imports.notImported') }]
                : []),
              {
                value: FIXED_VALUE_OPTION,
                label:
                  formatFixedValue(fixedValues[field], choices) ??
                  t('imports.fixedValue'),
                hint: t('imports.fixedValueHint'),
              },
              ...headers.map(toOption),
            ]}
          />
        ))}
      </FieldRow>
      {chargeColumns && !form.getValue('item') && (
        <SelectField
          form={chargeForm}
          label={t('imports.chargeColumns')}
          hint={t('imports.chargeColumnsHint')}
          options={freeHeaders.map(toOption)}
        />
      )}
      {shownFields.length < fields.length && (
        <Button
          variant="link"
          label={t('imports.showAllFields')}
          onPress={() => setShowsAllFields(true)}
        />
      )}
      {unusedNames.length > 0 && (
        <AppText variant="detail" numberOfLines={3}>
          {t('imports.unusedColumns', { names: formatList(unusedNames) })}
        </AppText>
      )}
      {fixedField && (
        <FixedValueSheet
          layout={preview.layout}
          field={fixedField}
          value={fixedValues[fixedField]}
          onChange={text => changeSource(fixedField, null, text)}
          onClose={() => setFixedField(null)}
        />
      )}
    </Card>
  );
}
