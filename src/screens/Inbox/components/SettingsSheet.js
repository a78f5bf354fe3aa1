import {
  getMailLanguage,
  MAIL_LANGUAGES,
  setResidentSettings,
} from '@estatecrew/domain/inbox/settings.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipField from '../../../components/forms/ChipField.js';
import TextField from '../../../components/forms/TextField.js';
import ConnectionNote from '../../../components/layout/ConnectionNote.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useProject, useWorkspace } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import { pickChangedFields } from '../../../utils/changedFields.js';

export default function SettingsSheet({ onClose }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const project = useProject();
  const [initialValues] = useState({
    officePhone: project.officePhone ?? '',
    mailLanguage: getMailLanguage(project),
    mailsOrderUpdates: project.mailsOrderUpdates,
  });
  const form = useForm({
    initialValues,
    async onSubmit(values) {
      await workspace.runOnServer(setResidentSettings, {
        recordId: project.id,
        payload: pickChangedFields(values, initialValues),
      });
      showToast(t('projects.saved'));
      onClose();
    },
  });
  const bindField = name => ({
    form,
    name,
    label: t(`posters.settings.${name}`),
  });
  return (
    <FormSheet
      title={t('commands.setResidentSettings')}
      form={form}
      onClose={onClose}
    >
      <ConnectionNote />
      <TextField
        {...bindField('officePhone')}
        inputMode="tel"
        hint={t('posters.settings.officePhoneHint')}
      />
      <ChipField
        {...bindField('mailLanguage')}
        options={MAIL_LANGUAGES.map(value => ({
          value,
          label: t(`languages.${value}`),
        }))}
      />
      <ChipField
        {...bindField('mailsOrderUpdates')}
        options={[
          { value: false, label: t('posters.settings.manual') },
          { value: true, label: t('posters.settings.automatic') },
        ]}
      />
    </FormSheet>
  );
}
