import { createFieldError } from '@estatecrew/domain/core/errors.js';
import { createReportLink } from '@estatecrew/domain/inbox/reportLinks.js';
import { useTranslation } from 'react-i18next';
import ChipField from '../../../components/forms/ChipField.js';
import SelectField from '../../../components/forms/SelectField.js';
import ConnectionNote from '../../../components/layout/ConnectionNote.js';
import { useDeviceOptions } from '../../../components/records/checks/deviceOptions.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import { useAreaOptions } from '../../../hooks/forms/useAreaOptions.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useWorkspace } from '../../../store/context.js';
import { openRecord } from '../../../utils/navigate.js';

function toPayload({ scope, ...values }) {
  if (scope === 'community') {
    return {};
  }
  if (!values[scope]) {
    throw createFieldError('required', scope, `${scope} is required`);
  }
  return { [scope]: values[scope] };
}

export default function NewPosterSheet({ onClose }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const optionsByScope = {
    community: null,
    areaId: useAreaOptions(),
    deviceId: useDeviceOptions([]),
  };
  const form = useForm({
    initialValues: { scope: 'community', areaId: null, deviceId: null },
    toPayload,
    async onSubmit(payload) {
      const { id } = await workspace.runOnServer(createReportLink, { payload });
      onClose();
      openRecord('reportLinks', id);
    },
  });
  const { scope } = form.values;
  return (
    <FormSheet
      title={t('commands.createReportLink')}
      submitLabel={t('posters.create')}
      form={{ ...form, hasUnsavedInput: false }}
      onClose={onClose}
    >
      <ConnectionNote />
      <ChipField
        form={form}
        name="scope"
        label={t('posters.fields.subject')}
        options={Object.keys(optionsByScope)
          .filter(value => optionsByScope[value]?.length !== 0)
          .map(value => ({ value, label: t(`posters.scopes.${value}`) }))}
      />
      {optionsByScope[scope] && (
        <SelectField
          form={form}
          name={scope}
          label={t(`posters.scopes.${scope}`)}
          options={optionsByScope[scope]}
        />
      )}
    </FormSheet>
  );
}
