import { createFieldError } from '@estatecrew/domain/core/errors.js';
import { useTranslation } from 'react-i18next';
import FormSheet from '../../../components/sheets/FormSheet.js';
import TextField from '../../../components/forms/TextField.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { usePlatform, useStoreApi } from '../../../store/context.js';
import { parseServerAddress } from '../utils/serverAddress.js';

export default function ServerSheet({ onClose }) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { settings, saveSettings, getApi } = useStoreApi().getState();
  const form = useForm({
    initialValues: { address: settings.serverUrl ?? '' },
    async onSubmit({ address }) {
      const serverUrl = parseServerAddress(address, platform);
      await getApi()
        .request({ baseURL: serverUrl, url: '/health' })
        .catch(({ message }) => {
          throw createFieldError('server_not_found', 'address', message);
        });
      await saveSettings({ serverUrl });
      onClose();
    },
  });
  return (
    <FormSheet title={t('signIn.server')} form={form} onClose={onClose}>
      <TextField
        form={form}
        name="address"
        label={t('signIn.address')}
        hint={t('signIn.hints.server')}
        placeholder="https://crew.example.com"
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
