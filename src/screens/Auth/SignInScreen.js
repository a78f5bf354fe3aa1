import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Screen from '../../components/Screen.js';
import TextField from '../../components/TextField.js';
import { useForm } from '../../hooks/useForm.js';
import { useStoreApi } from '../../store/context.js';

export default function SignInScreen() {
  const { t } = useTranslation();
  const { getApi, signIn } = useStoreApi().getState();
  const [isPasscodeSent, setIsPasscodeSent] = useState(false);
  const form = useForm({
    async onSubmit(values) {
      if (isPasscodeSent) {
        await signIn(await getApi().post('/auth/verify', values));
      } else {
        await getApi().post('/auth/code', values);
        setIsPasscodeSent(true);
      }
    },
  });
  return (
    <Screen
      title={t('signIn.title')}
      form={form}
      footer={
        <Button
          grow
          label={t(isPasscodeSent ? 'signIn.title' : 'signIn.sendPasscode')}
          onPress={form.submit}
        />
      }
    >
      <TextField form={form} name="email" label={t('signIn.contact')} />
      {isPasscodeSent && (
        <TextField form={form} name="code" label={t('signIn.passcode')} />
      )}
    </Screen>
  );
}
