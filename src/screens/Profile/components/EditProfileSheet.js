import { formatPhone } from '@estatecrew/domain/accounts/phones.js';
import { profileSchema } from '@estatecrew/domain/accounts/profile.js';
import { useTranslation } from 'react-i18next';
import FormSheet from '../../../components/sheets/FormSheet.js';
import TextField from '../../../components/forms/TextField.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useMember, useProject, useStoreApi } from '../../../store/context.js';
import { saveProfile } from '../../../components/account/saveProfile.js';

export default function EditProfileSheet({ onClose }) {
  const { t } = useTranslation();
  const store = useStoreApi();
  const { name, email, phone } = useMember();
  const form = useForm({
    schema: profileSchema,
    initialValues: {
      name,
      country: useProject().country,
      ...(email && { phone: formatPhone(phone) }),
    },
    async onSubmit(payload) {
      await saveProfile(store, payload);
      await store.getState().workspace.synchronize();
      onClose();
    },
  });
  return (
    <FormSheet title={t('profile.edit')} form={form} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('profile.name')}
        autoComplete="name"
      />
      {email && (
        <TextField
          isOptional
          form={form}
          name="phone"
          label={t('profile.phone')}
          hint={t('profile.phoneHint')}
          autoComplete="tel"
          inputMode="tel"
        />
      )}
    </FormSheet>
  );
}
