import { FREQUENCIES } from '@estatecrew/domain/checks/recurrence.js';
import {
  createCheckSchedule,
  editCheckSchedule,
  FREQUENCY_FIELDS,
  SCHEDULED_KINDS,
  SCOPES,
} from '@estatecrew/domain/checks/schedules.js';
import { useTranslation } from 'react-i18next';
import Card from '../../components/ui/Card.js';
import ChipField from '../../components/forms/ChipField.js';
import RecordFormScreen from '../../components/forms/RecordFormScreen.js';
import SelectField from '../../components/forms/SelectField.js';
import TextField from '../../components/forms/TextField.js';
import { useAreaOptions } from '../../hooks/forms/useAreaOptions.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';
import Note from '../../components/ui/Note.js';
import { useEmptySchedules } from './hooks/useEmptySchedules.js';
import { useRecordMap } from '../../store/context.js';
import {
  useCategoryOptions,
  useDeviceOptions,
} from '../../components/records/checks/deviceOptions.js';
import CheckAssigneeField from '../../components/records/checks/CheckAssigneeField.js';
import {
  formatMonthName,
  formatRecurrence,
  formatWeekday,
} from '../../components/records/checks/checkText.js';
import { parseNumberText, toNumberText } from '../../utils/formNumbers.js';
import { useTemplateOptions } from '../../components/records/checks/useTemplateOptions.js';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const MONTHS = Array.from({ length: 12 }, (_value, index) => index + 1);

const toValues = schedule => ({
  frequency: 'weekly',
  scope: 'devices',
  deviceIds: [],
  ...schedule,
  weekday: schedule.weekday ?? 1,
  dayOfMonth: toNumberText(schedule.dayOfMonth ?? 1),
  month: schedule.month ?? 1,
  windowDays: toNumberText(schedule.windowDays ?? 1),
});

function toPayload(values) {
  const isUsed = name => FREQUENCY_FIELDS[values.frequency].includes(name);
  return {
    ...values,
    weekday: isUsed('weekday') ? values.weekday : null,
    month: isUsed('month') ? values.month : null,
    dayOfMonth: isUsed('dayOfMonth')
      ? parseNumberText(values.dayOfMonth, 'dayOfMonth')
      : null,
    windowDays: parseNumberText(values.windowDays, 'windowDays'),
  };
}

export default function ScheduleFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const form = useRecordForm({
    createCommand: createCheckSchedule,
    editCommand: editCheckSchedule,
    id: params.id,
    localId: params.localId,
    toValues,
    toPayload,
  });
  const { templateId, frequency, scope, deviceIds, category, areaId } =
    form.values;
  const templates = useRecordMap('templates');
  const bindField = name => ({
    form,
    name,
    label: t(`schedules.fields.${name}`),
  });
  const scopeFields = {
    devices: {
      ...bindField('deviceIds'),
      options: useDeviceOptions(deviceIds),
    },
    category: {
      ...bindField('category'),
      options: useCategoryOptions(),
      hint: t('schedules.categoryHint'),
    },
    area: { ...bindField('areaId'), options: useAreaOptions(areaId) },
  };
  const scopeField = scopeFields[scope];
  const [emptySchedule] = useEmptySchedules({ id: params.id ?? null });

  function setDefaultScope(selectedId) {
    if (deviceIds.length === 0 && !category && !areaId) {
      const { kind } = templates.get(selectedId);
      form.setValue('scope', kind === 'quality' ? 'area' : 'devices');
    }
  }

  return (
    <RecordFormScreen
      form={form}
      title={form.record ? t('schedules.edit') : t('schedules.new')}
    >
      {emptySchedule && (
        <Note
          tone="red"
          text={t(`schedules.emptyScopes.${emptySchedule.scope}`)}
        />
      )}
      <Card>
        <SelectField
          form={form}
          name="templateId"
          label={t('checks.fields.templateId')}
          options={useTemplateOptions(SCHEDULED_KINDS)}
          onSelect={setDefaultScope}
        />
        <ChipField
          {...bindField('scope')}
          options={SCOPES.map(value => ({
            value,
            label: t(`schedules.scopes.${value}`),
          }))}
        />
        <SelectField
          key={scope}
          {...scopeField}
          hint={
            scopeField.options.length > 0
              ? scopeField.hint
              : t(`schedules.noOptions.${scope}`)
          }
        />
        <CheckAssigneeField
          form={form}
          kind={templates.get(templateId)?.kind}
          hint={t('schedules.assigneeHint')}
        />
      </Card>
      <Card>
        <ChipField
          {...bindField('frequency')}
          options={FREQUENCIES.map(value => ({
            value,
            label: t(`schedules.frequencies.${value}`),
          }))}
        />
        {frequency === 'weekly' && (
          <ChipField
            {...bindField('weekday')}
            options={WEEKDAYS.map(value => ({
              value,
              label: formatWeekday(value),
            }))}
          />
        )}
        {FREQUENCY_FIELDS[frequency].includes('month') && (
          <ChipField
            {...bindField('month')}
            hint={formatRecurrence(form.values)}
            options={MONTHS.map(value => ({
              value,
              label: formatMonthName(value),
            }))}
          />
        )}
        {FREQUENCY_FIELDS[frequency].includes('dayOfMonth') && (
          <TextField
            {...bindField('dayOfMonth')}
            inputMode="numeric"
            hint={t('schedules.dayOfMonthHint')}
          />
        )}
        <TextField
          {...bindField('windowDays')}
          inputMode="numeric"
          hint={t('schedules.windowHint')}
        />
      </Card>
    </RecordFormScreen>
  );
}
