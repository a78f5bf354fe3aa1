import {
  DUE_HOURS,
  ORDER_TYPES,
  PRIORITIES,
} from '@estatecrew/domain/orders/rules.js';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/ui/Card.js';
import ChipField from '../../../components/forms/ChipField.js';
import PickerField from '../../../components/forms/PickerField.js';
import SelectField from '../../../components/forms/SelectField.js';
import TextField from '../../../components/forms/TextField.js';
import { useAreaOptions } from '../../../hooks/forms/useAreaOptions.js';
import { useContributions } from '../../../hooks/useContributions.js';

/** The fields that New Order and Edit share. `children` end the first card, and `locationNote` follows the location. */
export default function OrderFields({
  form,
  hasPriority = true,
  locationNote,
  children,
}) {
  const { t } = useTranslation();
  const areaOptions = useAreaOptions(form.values.areaId);
  const bindField = name => ({ form, name, label: t(`orders.fields.${name}`) });
  const addedFields = useContributions('orderFields');
  const renderField = ({ name, Component }) => (
    <Component key={name} form={form} />
  );
  return (
    <>
      <Card>
        <PickerField
          {...bindField('type')}
          options={ORDER_TYPES.map(value => ({
            value,
            label: t(`orders.types.${value}`),
          }))}
        />
        <TextField
          {...bindField('title')}
          placeholder={t('orders.titlePlaceholder')}
        />
        {addedFields.filter(field => field.precedesLocation).map(renderField)}
        <TextField
          {...bindField('locationText')}
          isOptional
          placeholder={t('orders.locationPlaceholder')}
        />
        {locationNote}
        {hasPriority && (
          <ChipField
            {...bindField('priority')}
            hint={t('orders.priorityHint', {
              hours: DUE_HOURS[form.values.priority],
            })}
            options={PRIORITIES.map(value => ({
              value,
              label: t(`orders.priorities.${value}`),
            }))}
          />
        )}
        {children}
      </Card>
      <Card title={t('orders.sections.details')} icon="document-text">
        <TextField {...bindField('description')} isOptional multiline />
        {areaOptions.length > 0 && (
          <SelectField
            {...bindField('areaId')}
            isOptional
            options={areaOptions}
          />
        )}
        {addedFields.filter(field => !field.precedesLocation).map(renderField)}
        <TextField
          {...bindField('residentName')}
          isOptional
          autoCapitalize="words"
          autoComplete="off"
        />
        <TextField
          {...bindField('residentPhone')}
          isOptional
          inputMode="tel"
          autoComplete="off"
        />
      </Card>
    </>
  );
}
