import { includesFolded } from '@estatecrew/domain/core/text.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COLORS } from '../../constants/theme.js';
import { toggleItem } from '../../utils/lists.js';
import Button from '../ui/Button.js';
import Icon from '../ui/Icon.js';
import ListRow from '../lists/ListRow.js';
import NoMatches from '../lists/NoMatches.js';
import SearchBar from '../lists/SearchBar.js';
import Sheet from './Sheet.js';

const SEARCH_THRESHOLD = 8;
const PAGE_SIZE = 40;

const matchesLabel = ({ label, hint }, search) =>
  includesFolded(`${label} ${hint ?? ''}`, search);

/** Picks among `options` (`{ value, label, hint }`), with search when there are many. An array `value` allows several. */
export default function OptionSheet({
  options,
  value,
  onChange,
  onClose,
  matchesSearch = matchesLabel,
  sortMatches = matches => matches,
  closesOnChange = !Array.isArray(value),
  ...sheetProps
}) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const isMultiple = Array.isArray(value);
  const matches = search.trim()
    ? sortMatches(
        options.filter(option => matchesSearch(option, search.trim())),
        search,
      )
    : options;

  function selectOption(option) {
    if (closesOnChange) {
      onClose();
    }
    onChange(isMultiple ? toggleItem(value, option.value) : option.value);
  }

  return (
    <Sheet
      onClose={onClose}
      footer={
        isMultiple && (
          <Button grow label={t('common.done')} onPress={() => onClose()} />
        )
      }
      {...sheetProps}
    >
      {options.length > SEARCH_THRESHOLD && (
        <SearchBar
          value={search}
          onChange={setSearch}
          placeholder={t('common.search')}
        />
      )}
      {matches.slice(0, rowCount).map(option => {
        const isChecked = isMultiple
          ? value.includes(option.value)
          : option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            isFilled
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isChecked}
            isRepeatable={isMultiple}
            title={option.label}
            hint={option.hint}
            accessory={
              <Icon
                name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isChecked ? COLORS.action : COLORS.mutedIcon}
              />
            }
            onPress={() => selectOption(option)}
          />
        );
      })}
      {matches.length > rowCount && (
        <Button
          variant="link"
          label={t('common.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      {matches.length === 0 && <NoMatches hint={null} />}
    </Sheet>
  );
}
