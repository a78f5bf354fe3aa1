import { DATE_ORDERS } from '@estatecrew/domain/imports/rules.js';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/forms/Field.js';
import FormError from '../../../components/forms/FormError.js';
import SelectField from '../../../components/forms/SelectField.js';
import ListRow from '../../../components/lists/ListRow.js';
import Card from '../../../components/ui/Card.js';
import ChipGroup from '../../../components/ui/ChipGroup.js';
import IconButton from '../../../components/ui/IconButton.js';
import Note from '../../../components/ui/Note.js';
import { COLORS } from '../../../constants/theme.js';

function FileOptions({ importState }) {
  const { t } = useTranslation();
  const { preview, options, changeOptions, selectTable } = importState;
  const { sheetName, sheetNames, headerRowNumber, firstRows } = preview.layout;
  const needsDateOrder =
    options.dateOrder ||
    preview.layout.dateOrder ||
    preview.errors.some(({ code }) => code === 'date_order_ambiguous');
  const { fixedValues } = options;
  const needsDirection =
    fixedValues?.direction ||
    preview.errors.some(({ code }) => code === 'sign_ambiguous');
  return (
    <>
      {sheetNames.length > 1 && (
        <Field label={t('imports.sheet')}>
          <ChipGroup
            label={t('imports.sheet')}
            options={sheetNames.map(name => ({ value: name, label: name }))}
            value={sheetName}
            onChange={name => selectTable({ sheetName: name })}
          />
        </Field>
      )}
      <SelectField
        form={{
          getValue: () => headerRowNumber,
          getError: () => undefined,
          setValue: (_name, rowNumber) =>
            selectTable({ sheetName, headerRowNumber: rowNumber }),
        }}
        label={t('imports.headerRow')}
        options={[
          ...firstRows.map(({ rowNumber, text }) => ({
            value: rowNumber,
            label: t('imports.row', { rowNumber }),
            hint: text,
          })),
          { value: 0, label: t('imports.noHeaderRow') },
        ]}
      />
      {preview.clearableCount > 0 && (
        <Field
          label={t('imports.emptyCells.label')}
          hint={t('imports.emptyCells.hint', { count: preview.clearableCount })}
        >
          <ChipGroup
            label={t('imports.emptyCells.label')}
            options={[
              { value: false, label: t('imports.emptyCells.keep') },
              { value: true, label: t('imports.emptyCells.clear') },
            ]}
            value={options.clearsEmptyCells ?? false}
            onChange={clearsEmptyCells => changeOptions({ clearsEmptyCells })}
          />
        </Field>
      )}
      {needsDirection && (
        <Note text={t('imports.signQuestion')}>
          <ChipGroup
            label={t('bank.columns.direction')}
            options={['in', 'out'].map(value => ({
              value,
              label: t(`bank.directions.${value}`),
            }))}
            value={fixedValues?.direction}
            onChange={direction =>
              changeOptions({ fixedValues: { ...fixedValues, direction } })
            }
          />
        </Note>
      )}
      {needsDateOrder && (
        <Note text={t('imports.dateOrderQuestion')}>
          <ChipGroup
            label={t('imports.dateOrder')}
            options={DATE_ORDERS.map(value => ({
              value,
              label: t(`imports.dateOrders.${value}`),
            }))}
            value={options.dateOrder ?? preview.layout.dateOrder}
            onChange={dateOrder => changeOptions({ dateOrder })}
          />
        </Note>
      )}
    </>
  );
}

export default function FileCard({ importState }) {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        icon="document-text"
        tone="green"
        title={importState.source.name}
        accessory={
          <IconButton
            icon="close"
            color={COLORS.title}
            label={t('imports.removeFile')}
            disabled={importState.progress?.isSaving}
            onPress={importState.resetImport}
          />
        }
      />
      {importState.preview ? (
        <FileOptions importState={importState} />
      ) : (
        <FormError form={importState} />
      )}
    </Card>
  );
}
