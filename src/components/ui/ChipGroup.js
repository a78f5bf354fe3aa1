import { toggleItem } from '../../utils/lists.js';
import Row from '../layout/Row.js';
import Chip from './Chip.js';

/** `options` are `{ value, label }`. An array `value` allows several choices. */
export default function ChipGroup({ label, options, value, onChange }) {
  const isMultiple = Array.isArray(value);
  return (
    <Row wraps role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map(option => {
        const isChecked = isMultiple
          ? value.includes(option.value)
          : value === option.value;
        return (
          <Chip
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isChecked}
            onPress={() =>
              onChange(
                isMultiple ? toggleItem(value, option.value) : option.value,
              )
            }
            label={option.label}
            icon={isChecked && 'checkmark'}
            isSelected={isChecked}
          />
        );
      })}
    </Row>
  );
}
