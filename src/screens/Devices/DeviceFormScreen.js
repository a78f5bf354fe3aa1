import {
  createDevice,
  editDevice,
} from '@estatecrew/domain/checks/deviceCommands.js';
import { toLocalDate } from '@estatecrew/domain/core/time.js';
import { useTranslation } from 'react-i18next';
import Card from '../../components/ui/Card.js';
import ChipGroup from '../../components/ui/ChipGroup.js';
import DateField from '../../components/forms/DateField.js';
import RecordFormScreen from '../../components/forms/RecordFormScreen.js';
import SelectField from '../../components/forms/SelectField.js';
import TextField from '../../components/forms/TextField.js';
import { useAreaOptions } from '../../hooks/forms/useAreaOptions.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';
import { useToday } from '../../hooks/useToday.js';
import { useProject } from '../../store/context.js';
import CheckAssigneeField from '../../components/records/checks/CheckAssigneeField.js';
import { parseNumberText, toNumberText } from '../../utils/formNumbers.js';
import { useTemplateOptions } from '../../components/records/checks/useTemplateOptions.js';
import { useContractorOptions } from '../../components/records/checks/useContractorOptions.js';
import { useCategoryOptions } from '../../components/records/checks/deviceOptions.js';

const MAX_SUGGESTION_COUNT = 8;
const PLAIN_FIELDS = [
  'code',
  'name',
  'category',
  'locationText',
  'areaId',
  'contractorId',
  'make',
  'model',
  'serialNo',
  'warrantyEndsOn',
  'maintTemplateId',
  'maintAssigneeId',
];

function toValues(device, timeZone) {
  const { lastMaintAt = null } = device;
  return {
    ...Object.fromEntries(
      PLAIN_FIELDS.map(field => [field, device[field] ?? null]),
    ),
    maintIntervalDays: toNumberText(device.maintIntervalDays),
    // A rejected payload holds a typed date; only the record holds an instant.
    lastMaintAt: lastMaintAt?.includes('T')
      ? toLocalDate(lastMaintAt, timeZone)
      : lastMaintAt,
  };
}

const toPayload = values => ({
  ...values,
  maintIntervalDays: parseNumberText(
    values.maintIntervalDays,
    'maintIntervalDays',
  ),
});

export default function DeviceFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const categories = useCategoryOptions().slice(0, MAX_SUGGESTION_COUNT);
  const form = useRecordForm({
    createCommand: createDevice,
    editCommand: editDevice,
    id: params.id,
    localId: params.localId,
    toValues: device => toValues(device, timeZone),
    toPayload,
  });
  const areaOptions = useAreaOptions(form.values.areaId);
  const contractorOptions = useContractorOptions(form.values.contractorId);
  const bindField = name => ({
    form,
    name,
    label: t(`devices.fields.${name}`),
  });
  return (
    <RecordFormScreen
      form={form}
      title={form.record ? t('devices.edit') : t('devices.new')}
    >
      <Card>
        <TextField
          {...bindField('code')}
          autoCapitalize="characters"
          autoCorrect={false}
          hint={t('devices.codeHint')}
        />
        <TextField {...bindField('name')} />
        <TextField {...bindField('category')} isOptional />
        {categories.length > 0 && (
          <ChipGroup
            label={t('devices.categorySuggestions')}
            options={categories}
            value={form.values.category}
            onChange={category => form.setValue('category', category)}
          />
        )}
        {areaOptions.length > 0 && (
          <SelectField
            {...bindField('areaId')}
            isOptional
            options={areaOptions}
          />
        )}
        <TextField {...bindField('locationText')} isOptional />
      </Card>
      <Card title={t('checks.kinds.maintenance')} icon="build">
        <TextField
          {...bindField('maintIntervalDays')}
          isOptional
          inputMode="numeric"
          hint={t('devices.intervalHint')}
        />
        <DateField
          {...bindField('lastMaintAt')}
          isOptional
          maximumDate={useToday()}
          hint={t('devices.lastMaintenanceHint')}
        />
        <SelectField
          {...bindField('maintTemplateId')}
          isOptional
          placeholder={t('devices.defaultTemplate')}
          options={useTemplateOptions(['maintenance'])}
        />
        <CheckAssigneeField
          {...bindField('maintAssigneeId')}
          kind="maintenance"
        />
        {contractorOptions.length > 0 && (
          <SelectField
            {...bindField('contractorId')}
            isOptional
            options={contractorOptions}
          />
        )}
      </Card>
      <Card title={t('devices.nameplate')} icon="pricetag">
        <TextField {...bindField('make')} isOptional />
        <TextField {...bindField('model')} isOptional />
        <TextField
          {...bindField('serialNo')}
          isOptional
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DateField {...bindField('warrantyEndsOn')} isOptional />
      </Card>
    </RecordFormScreen>
  );
}
