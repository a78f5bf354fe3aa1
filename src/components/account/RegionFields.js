import {
  COUNTRIES,
  formatCallingCode,
} from '@estatecrew/domain/accounts/phones.js';
import { includesFolded } from '@estatecrew/domain/core/text.js';
import { CURRENCIES } from '@estatecrew/domain/projects/settings.js';
import { useTranslation } from 'react-i18next';
import {
  formatTimeZone,
  getOffsetMinutes,
  getZoneSearchText,
  resolveZoneAlias,
  TIME_ZONES,
} from '../../utils/timeZoneNames.js';
import SelectField from '../forms/SelectField.js';

const listOptions = (values, formatValue) =>
  values.map(value => ({ value, label: formatValue(value) }));

const COUNTRY_OPTIONS = listOptions(COUNTRIES, formatCallingCode);
const CURRENCY_OPTIONS = listOptions(CURRENCIES, String);

/** `selectedZone`, then the other zones by offset. */
function listZoneOptions(selectedZone) {
  const others = TIME_ZONES.filter(id => id !== resolveZoneAlias(selectedZone));
  return listOptions(
    [
      selectedZone,
      ...others.sort(
        (first, second) => getOffsetMinutes(first) - getOffsetMinutes(second),
      ),
    ],
    formatTimeZone,
  );
}

const matchesZone = ({ value, label }, search) =>
  includesFolded(`${label} ${getZoneSearchText(value)}`, search);

export const describeRegion = ({ timeZone, currency, country }) =>
  [formatTimeZone(timeZone), currency, formatCallingCode(country)].join(' · ');

export default function RegionFields({ form }) {
  const { t } = useTranslation();
  const { timeZone } = form.values;
  return (
    <>
      <SelectField
        form={form}
        name="timeZone"
        label={t('projects.timeZone')}
        hint={t('projects.timeZoneHint')}
        options={listOptions([timeZone], formatTimeZone)}
        listSheetOptions={() => listZoneOptions(timeZone)}
        matchesSearch={matchesZone}
      />
      <SelectField
        form={form}
        name="currency"
        label={t('projects.currency')}
        hint={t('projects.currencyHint')}
        options={CURRENCY_OPTIONS}
      />
      <SelectField
        form={form}
        name="country"
        label={t('projects.country')}
        hint={t('projects.countryHint')}
        options={COUNTRY_OPTIONS}
      />
    </>
  );
}
