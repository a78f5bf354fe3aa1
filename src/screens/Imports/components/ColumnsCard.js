import { DATE_ORDERS } from '@estatecrew/domain/imports/rules.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import ChipGroup from '../../../components/ui/ChipGroup.js';
import FieldRow from '../../../components/forms/FieldRow.js';
import Note from '../../../components/ui/Note.js';
import SelectField from '../../../components/forms/SelectField.js';
import { formatList } from '../../../utils/text.js';
import { describeRowError, getFieldLabel } from '../utils/importText.js';

export default function ColumnsCard({
  importState: { preview, options, changeOptions },
}) {
  const { t } = useTranslation();
  const { fields, headers, headerRowNumber } = preview.layout;
  const headersByField = Object.fromEntries(
    fields.map(({ field, header }) => [field, header]),
  );
  const unusedNames = headers
    .map(({ name }) => name)
    .filter(name => !Object.values(headersByField).includes(name));
  const needsDateOrder =
    options.dateOrder ||
    preview.errors.some(({ code }) => code === 'date_order_ambiguous');

  const form = {
    getValue: field => headersByField[field],
    getError(field) {
      const error = preview.errors.find(
        each =>
          each.field === field &&
          (each.code === 'column_missing' ||
            each.rowNumber === headerRowNumber),
      );
      return error && describeRowError(error);
    },
    setValue(field, header) {
      // A column feeds one field, so choosing it takes it from any other.
      const others = Object.entries({
        ...headersByField,
        ...options.columnMapping,
      }).map(([name, current]) => [name, current === header ? null : current]);
      changeOptions({
        columnMapping: { ...Object.fromEntries(others), [field]: header },
      });
    },
  };

  return (
    <Card title={t('imports.columns')} icon="swap-horizontal">
      <FieldRow>
        {fields.map(({ field, header, isRequired }) => (
          <SelectField
            key={field}
            form={form}
            name={field}
            label={getFieldLabel(field)}
            placeholder={isRequired ? undefined : t('imports.notImported')}
            hint={headers.find(({ name }) => name === header)?.sample}
            options={[
              ...(header
                ? [{ value: null, label: t('imports.notImported') }]
                : []),
              ...headers.map(({ name, sample }) => ({
                value: name,
                label: name,
                hint: sample,
              })),
            ]}
          />
        ))}
      </FieldRow>
      {unusedNames.length > 0 && (
        <AppText variant="detail" numberOfLines={3}>
          {t('imports.unusedColumns', {
            names: formatList(unusedNames),
          })}
        </AppText>
      )}
      {needsDateOrder && (
        <Note text={t('imports.dateOrderQuestion')}>
          <ChipGroup
            label={t('imports.dateOrder')}
            options={DATE_ORDERS.map(value => ({
              value,
              label: t(`imports.dateOrders.${value}`),
            }))}
            value={options.dateOrder}
            onChange={dateOrder => changeOptions({ dateOrder })}
          />
        </Note>
      )}
    </Card>
  );
}
