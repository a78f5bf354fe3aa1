import { CHECK_KINDS } from '@estatecrew/domain/checks/rules.js';
import {
  assertHasSubject,
  createCheckTask,
} from '@estatecrew/domain/checks/taskCommands.js';
import { isManager } from '@estatecrew/domain/core/roles.js';
import { useTranslation } from 'react-i18next';
import Card from '../../components/ui/Card.js';
import DateField from '../../components/forms/DateField.js';
import Screen from '../../components/layout/Screen.js';
import SelectField from '../../components/forms/SelectField.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import TextField from '../../components/forms/TextField.js';
import { useAreaOptions } from '../../hooks/forms/useAreaOptions.js';
import { useForm } from '../../hooks/forms/useForm.js';
import { useToday } from '../../hooks/useToday.js';
import { goBack, replaceScreen } from '../../utils/navigate.js';
import { useMember, useRecordMap, useWorkspace } from '../../store/context.js';
import { showToast } from '../../store/toasts.js';
import DeviceField from '../../components/records/checks/DeviceField.js';
import CheckAssigneeField from '../../components/records/checks/CheckAssigneeField.js';
import { useTemplateOptions } from '../../components/records/checks/useTemplateOptions.js';

/** A manager creates a task for anyone; others start an unscheduled check of their own. */
export default function NewCheckScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const canAssign = isManager(useMember());
  const today = useToday();
  const templates = useRecordMap('templates');
  const templateOptions = useTemplateOptions(
    params.kind ? [params.kind] : CHECK_KINDS,
  );
  const areaOptions = useAreaOptions();
  const form = useForm({
    initialValues: {
      templateId:
        templateOptions.length === 1 ? templateOptions[0].value : null,
      deviceId: params.deviceId ?? null,
      dueDate: today,
    },
    async onSubmit(values) {
      const template = templates.get(values.templateId);
      assertHasSubject(template?.kind, values);
      const { id } = await workspace.dispatch(createCheckTask, {
        payload: { ...values, templateVersion: template?.version },
      });
      if (canAssign) {
        showToast(t('checks.created'));
        goBack();
      } else {
        replaceScreen('CheckTask', { id });
      }
    },
  });
  const bindField = name => ({ form, name, label: t(`checks.fields.${name}`) });
  const kind = templates.get(form.values.templateId)?.kind;
  return (
    <Screen
      title={t('screens.NewCheck')}
      form={form}
      footer={
        <SubmitButton
          form={form}
          icon={canAssign ? 'checkmark' : 'play'}
          label={canAssign ? t('common.save') : t('checks.start')}
        />
      }
    >
      <Card>
        <SelectField {...bindField('templateId')} options={templateOptions} />
        <DeviceField form={form} isOptional={kind !== 'maintenance'} />
        {areaOptions.length > 0 && (
          <SelectField
            {...bindField('areaId')}
            isOptional
            options={areaOptions}
          />
        )}
        {kind !== 'maintenance' && !form.values.deviceId && (
          <TextField
            {...bindField('locationText')}
            isOptional={Boolean(form.values.areaId)}
          />
        )}
        {canAssign && (
          <>
            <CheckAssigneeField form={form} kind={kind} />
            <DateField {...bindField('dueDate')} minimumDate={today} />
          </>
        )}
      </Card>
    </Screen>
  );
}
