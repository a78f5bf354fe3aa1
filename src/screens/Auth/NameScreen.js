import { definePersonNameField } from '@estatecrew/domain/accounts/signIn.js';
import { defineObjectField } from '@estatecrew/domain/core/fields.js';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button.js';
import FormError from '../../components/forms/FormError.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { useForm } from '../../hooks/forms/useForm.js';
import { useStoreApi } from '../../store/context.js';
import { saveProfile } from '../../components/account/saveProfile.js';
import AuthButton from './components/AuthButton.js';
import AuthInput from './components/AuthInput.js';
import AuthPage from './components/AuthPage.js';

const schema = defineObjectField({ name: definePersonNameField().required() });

export default function NameScreen() {
  const { t } = useTranslation();
  const store = useStoreApi();
  const form = useForm({
    schema,
    onSubmit: payload => saveProfile(store, payload),
  });
  const signOut = useAction(() => store.getState().signOut());
  return (
    <AuthPage
      title={t('signIn.nameTitle')}
      hint={t('signIn.nameHint')}
      links={
        <Button variant="link" label={t('profile.signOut')} onPress={signOut} />
      }
    >
      <AuthInput
        autoFocus
        form={form}
        name="name"
        label={t('profile.name')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
      />
      {!form.error?.fields && <FormError form={form} />}
      <AuthButton
        label={t('signIn.continue')}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </AuthPage>
  );
}
