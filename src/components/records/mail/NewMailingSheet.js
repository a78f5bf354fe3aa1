import { addMonths, toMonth } from '@estatecrew/domain/core/months.js';
import { useTranslation } from 'react-i18next';
import ChipField from '../../forms/ChipField.js';
import PickerField from '../../forms/PickerField.js';
import SelectField from '../../forms/SelectField.js';
import MailSheet from './MailSheet.js';
import { useBuildingOptions } from '../units/useBuildingOptions.js';
import { useToday } from '../../../hooks/useToday.js';
import { formatMonth } from '../../../utils/dates.js';

const KINDS = ['bill', 'statement', 'demand'];
const MONTH_OFFSETS = [2, 1, 0, -1, -2, -3];

export default function NewMailingSheet({ kind = KINDS[0], onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const buildingOptions = useBuildingOptions();
  const periods = MONTH_OFFSETS.map(offset => addMonths(today, offset));
  return (
    <MailSheet
      title={t('mail.new')}
      selection={{ kind, period: toMonth(today), buildings: [] }}
      onClose={onClose}
      renderFields={form => (
        <>
          <ChipField
            form={form}
            name="kind"
            label={t('mail.fields.kind')}
            hint={t(`mail.scopeHints.${form.values.kind}`)}
            options={KINDS.map(value => ({
              value,
              label: t(`mail.kinds.${value}`),
            }))}
          />
          <SelectField
            form={form}
            name="buildings"
            label={t('notices.fields.buildings')}
            placeholder={t('notices.allBuildings')}
            options={buildingOptions}
          />
          {form.values.kind === 'bill' && (
            <PickerField
              form={form}
              name="period"
              label={t('fees.fields.period')}
              options={periods.map(value => ({
                value,
                label: formatMonth(value),
              }))}
            />
          )}
        </>
      )}
    />
  );
}
