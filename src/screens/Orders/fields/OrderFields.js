import {
  canReadAllResidents,
  DUE_HOURS,
  ORDER_TYPES,
  PRIORITIES,
} from '@estatecrew/domain/orders/rules.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/ui/Card.js';
import ChipField from '../../../components/forms/ChipField.js';
import PickerField from '../../../components/forms/PickerField.js';
import SelectField from '../../../components/forms/SelectField.js';
import TextField from '../../../components/forms/TextField.js';
import { useAreaOptions } from '../../../hooks/forms/useAreaOptions.js';
import { useContributions } from '../../../hooks/useContributions.js';
import { useMember, useStoreApi } from '../../../store/context.js';
import { getLinkedValues, replaceFilledValues } from '../utils/linkedValues.js';
import CallerField from './CallerField.js';
import ResidentFields from './ResidentFields.js';

/**
 * The fields that New Order and Edit share. `renderRelated(anchor)` follows the unit for the anchor
 * 'unit', and the device and location for 'location'. `children` follow the priority.
 */
export default function OrderFields({
  form,
  dueHours = DUE_HOURS,
  hasPriority = true,
  focusesCaller,
  renderRelated,
  children,
}) {
  const { t } = useTranslation();
  const store = useStoreApi();
  const titleRef = useRef(null);
  const isOffice = canReadAllResidents(useMember());
  const areaOptions = useAreaOptions(form.values.areaId);
  const bindField = name => ({ form, name, label: t(`orders.fields.${name}`) });

  function setLink(name, id) {
    const [previous, next] = [form.values, { ...form.values, [name]: id }].map(
      values => getLinkedValues(store.getState(), values),
    );
    replaceFilledValues(form, previous, { areaId: next.areaId });
    form.setValue(name, id);
  }

  return (
    <>
      <Card>
        <CallerField
          form={form}
          autoFocus={focusesCaller && isOffice}
          onSelect={() =>
            form.values.title || titleRef.current.focus({ preventScroll: true })
          }
        />
        {renderRelated?.('unit')}
        <TextField
          {...bindField('title')}
          ref={titleRef}
          placeholder={t('orders.titlePlaceholder')}
        />
        <PickerField
          {...bindField('type')}
          options={ORDER_TYPES.map(value => ({
            value,
            label: t(`orders.types.${value}`),
          }))}
        />
        {useContributions('orderFields').map(({ name, Component }) => (
          <Component key={name} form={{ ...form, setValue: setLink }} />
        ))}
        <TextField
          {...bindField('locationText')}
          isOptional
          placeholder={t('orders.locationPlaceholder')}
        />
        {renderRelated?.('location')}
        {isOffice && <ResidentFields form={form} />}
        {hasPriority && (
          <ChipField
            {...bindField('priority')}
            hint={t('orders.priorityHint', {
              count: dueHours[form.values.priority],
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
        {!isOffice && <ResidentFields form={form} />}
      </Card>
    </>
  );
}
