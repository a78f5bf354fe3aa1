import { isUuid } from '@estatecrew/domain/core/ids.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreApi } from '../../store/context.js';
import ChoiceText from '../ui/ChoiceText.js';
import Field, { getInputStyle } from './Field.js';
import OptionSheet from '../sheets/OptionSheet.js';
import Touchable from '../ui/Touchable.js';

/** Options for the selected record ids that `options` lacks, so that the user sees them and can clear them. */
function useMissingOptions(selectedValues, options) {
  const { t } = useTranslation();
  const store = useStoreApi();
  const findName = id =>
    Object.values(store.getState().records)
      .find(recordMap => recordMap.has(id))
      ?.get(id).name;
  return selectedValues
    .filter(id => isUuid(id) && !options.some(({ value }) => value === id))
    .map(id => ({
      value: id,
      label: findName(id)
        ? t('options.namedUnavailable', { name: findName(id) })
        : t('options.unavailable'),
    }));
}

/**
 * Picks one or several records in an OptionSheet. `onSelect` follows each change.
 * With `listSheetOptions()`, which runs when the sheet opens, `options` need only name the selection.
 */
export default function SelectField({
  form,
  name,
  options: availableOptions,
  listSheetOptions,
  matchesSearch,
  sortMatches,
  placeholder,
  onSelect,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [sheetOptions, setSheetOptions] = useState(null);
  const { label, isOptional } = fieldProps;
  const value = form.getValue(name) ?? null;
  const error = form.getError(name);
  const selectedValues = [value].flat();
  const options = useMissingOptions(selectedValues, availableOptions).concat(
    availableOptions,
  );
  const selection = options
    .filter(option => selectedValues.includes(option.value))
    .map(option => option.label)
    .join(t('common.listSeparator'));
  const text = selection || placeholder || t('common.choose');
  return (
    <Field {...fieldProps} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => {
          setSheetOptions(listSheetOptions?.());
          setIsOpen(true);
        }}
        style={getInputStyle(error)}
      >
        <ChoiceText
          text={text}
          isPlaceholder={!selection}
          icon="chevron-down"
        />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={
            sheetOptions ??
            (isOptional && selection && !Array.isArray(value)
              ? [{ value: null, label: t('common.none') }, ...options]
              : options)
          }
          matchesSearch={matchesSearch}
          sortMatches={sortMatches}
          value={value}
          onChange={selected => {
            form.setValue(name, selected);
            onSelect?.(selected);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
