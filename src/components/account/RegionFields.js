import {
  COUNTRIES,
  formatCallingCode,
} from '@estatecrew/domain/accounts/phones.js';
import { CURRENCIES } from '@estatecrew/domain/projects/settings.js';
import moment from 'moment-timezone';
import { useTranslation } from 'react-i18next';
import SelectField from '../forms/SelectField.js';

const formatTimeZone = name => name.replace(/_/g, ' ');

const listOptions = (values, formatValue) =>
  values.map(value => ({ value, label: formatValue(value) }));

const TIME_ZONE_OPTIONS = listOptions(moment.tz.names(), formatTimeZone);
const COUNTRY_OPTIONS = listOptions(COUNTRIES, formatCallingCode);
const CURRENCY_OPTIONS = listOptions(CURRENCIES, String);

export const describeRegion = ({ timeZone, currency, country }) =>
  [formatTimeZone(timeZone), currency, formatCallingCode(country)].join(' · ');

export default function RegionFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <SelectField
        form={form}
        name="timeZone"
        label={t('projects.timeZone')}
        hint={t('projects.timeZoneHint')}
        options={TIME_ZONE_OPTIONS}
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
