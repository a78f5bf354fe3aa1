import { addMonths } from '@estatecrew/domain/core/months.js';
import { getLatest } from '@estatecrew/domain/core/time.js';
import { useTranslation } from 'react-i18next';
import FieldRow from '../../../components/forms/FieldRow.js';
import TextField from '../../../components/forms/TextField.js';
import Row from '../../../components/layout/Row.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';

/** The dated rates of a charge's form. */
export default function RateFields({ form, period }) {
  const { t } = useTranslation();
  const { rates, basis, measureUnit } = form.values;
  const latestPeriod = rates
    .map(({ fromPeriod }) => fromPeriod)
    .filter(text => /^\d{4}-\d\d$/.test(text))
    .reduce(getLatest, period);
  return (
    <Card title={t('charges.fields.rates')} icon="pricetag">
      {rates.map((_rate, index) => (
        <FieldRow key={index}>
          <TextField
            form={form}
            name={`rates[${index}].rateCents`}
            label={t(`charges.rateLabels.${basis}`, {
              unit: measureUnit || t('charges.defaultUnit'),
            })}
            inputMode="decimal"
          />
          <TextField
            form={form}
            name={`rates[${index}].fromPeriod`}
            label={t('charges.fields.fromPeriod')}
            placeholder={period}
            keyboardType="numbers-and-punctuation"
          />
        </FieldRow>
      ))}
      <AppText variant="caption">{t('charges.hints.rates')}</AppText>
      <Row wraps>
        <Button
          variant="pill"
          icon="add"
          label={t('charges.addRate')}
          onPress={() =>
            form.setValue('rates', [
              ...rates,
              { fromPeriod: addMonths(latestPeriod, 1), rateCents: '' },
            ])
          }
        />
        {rates.length > 1 && (
          <Button
            variant="link"
            label={t('charges.removeRate')}
            onPress={() => form.setValue('rates', rates.slice(0, -1))}
          />
        )}
      </Row>
    </Card>
  );
}
