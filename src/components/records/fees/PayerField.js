import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday.js';
import ChipField from '../../forms/ChipField.js';
import { formatResident } from './feeText.js';

/** Picks one of `accounts` into the form's `residentId`. It is hidden while there is no choice. */
export default function PayerField({ accounts, ...props }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    accounts.length > 1 && (
      <ChipField
        name="residentId"
        label={t('fees.fields.payer')}
        options={accounts.map(({ id, resident }) => ({
          value: id,
          label: formatResident(resident, today),
        }))}
        {...props}
      />
    )
  );
}
