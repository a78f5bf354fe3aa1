import { SKIPPED_VALUE } from '@estatecrew/domain/imports/rules.js';
import { useTranslation } from 'react-i18next';
import FieldRow from '../../../components/forms/FieldRow.js';
import SelectField from '../../../components/forms/SelectField.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import { listChoiceOptions } from '../utils/importText.js';

/** Asks once what each unknown text of `column`, a field of the layout, means. */
export default function UnknownValuesCard({
  column: { field, header, choices, isRequired },
  importState: { preview, options, changeOptions },
}) {
  const { t } = useTranslation();
  const unknownValues = preview.layout.unknownValues.filter(
    each => each.field === field,
  );
  if (unknownValues.length === 0) {
    return null;
  }
  const meanings = new Map(Object.entries(options.valueMapping?.[field] ?? {}));
  const getMeaning = text =>
    meanings.get(text) ?? unknownValues.find(each => each.text === text).value;
  const form = {
    getValue: getMeaning,
    getError: text =>
      getMeaning(text) === undefined && t('imports.unknown.missing'),
    setValue: (text, value) =>
      changeOptions({
        valueMapping: {
          ...options.valueMapping,
          [field]: Object.fromEntries(meanings.set(text, value)),
        },
      }),
  };
  const choiceOptions = [
    ...listChoiceOptions(choices),
    ...(isRequired ? [] : [{ value: '', label: t('imports.unknown.empty') }]),
    { value: SKIPPED_VALUE, label: t('imports.unknown.skip') },
  ];
  return (
    <Card title={t('imports.unknown.title', { header })} icon="help-circle">
      <AppText variant="detail">{t('imports.unknown.hint')}</AppText>
      <FieldRow>
        {unknownValues.map(({ text, rowCount }) => (
          <SelectField
            key={text}
            form={form}
            name={text}
            label={t('imports.unknown.value', { text, count: rowCount })}
            options={choiceOptions}
          />
        ))}
      </FieldRow>
      <Button
        variant="link"
        label={t('imports.unknown.ignoreColumn')}
        onPress={() =>
          changeOptions({
            columnMapping: { ...options.columnMapping, [field]: null },
          })
        }
      />
    </Card>
  );
}
