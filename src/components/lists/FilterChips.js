import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../utils/text.js';
import Row from '../layout/Row.js';
import FilterSheet, { listFilterLabels } from '../sheets/FilterSheet.js';
import OptionSheet from '../sheets/OptionSheet.js';
import Chip from '../ui/Chip.js';

/** Shows the choice among `filters`, which are one list of options or the dates, and opens its sheet. */
function MenuChip({ label, filters, values, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [{ name, options, isDate }] = filters;
  const choice = joinParts(...listFilterLabels(filters, values));
  const onClose = () => setIsOpen(false);
  return (
    <>
      <Chip
        label={choice || label}
        aria-label={`${label}: ${choice || t('common.all')}`}
        aria-haspopup="dialog"
        trailingIcon="chevron-down"
        isSelected={Boolean(choice)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isDate && (
        <FilterSheet {...{ filters, values, onChange, onClose }} />
      )}
      {isOpen && !isDate && (
        <OptionSheet
          title={label}
          options={[{ label: t('common.all') }, ...options]}
          value={values[name]}
          onChange={value => onChange({ [name]: value })}
          onClose={onClose}
        />
      )}
    </>
  );
}

/** FilterSheet's `filters` as chips, for a wide screen. */
export default function FilterChips({ filters, ...chipProps }) {
  const { t } = useTranslation();
  const dateFilters = filters.filter(({ isDate }) => isDate);
  const chips = [
    ...filters
      .filter(({ options }) => options.length > 0)
      .map(filter => ({ label: filter.label, filters: [filter] })),
    dateFilters.length > 0 && {
      label: t('desk.table.dates'),
      filters: dateFilters,
    },
  ].filter(Boolean);
  return (
    chips.length > 0 && (
      <Row wraps gap={6} role="group" aria-label={t('common.filters')}>
        {chips.map(chip => (
          <MenuChip key={chip.label} {...chip} {...chipProps} />
        ))}
      </Row>
    )
  );
}
