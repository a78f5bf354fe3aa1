import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import Button from '../../components/ui/Button.js';
import FormError from '../../components/forms/FormError.js';
import Note from '../../components/ui/Note.js';
import { useAppStore, usePlatform } from '../../store/context.js';
import LanguageSheet from '../../components/account/LanguageSheet.js';
import PrivacySheet from '../../components/account/PrivacySheet.js';
import AuthButton from './components/AuthButton.js';
import AuthInput from './components/AuthInput.js';
import AuthPage from './components/AuthPage.js';
import LockNote from './components/LockNote.js';
import PasscodeBoxes from './components/PasscodeBoxes.js';
import ServerSheet from './components/ServerSheet.js';
import { isPhoneText, useSignIn } from './hooks/useSignIn.js';

const SHEETS = {
  language: LanguageSheet,
  privacy: PrivacySheet,
  server: ServerSheet,
};

export default function SignInScreen() {
  const { t } = useTranslation();
  const { canChangeServer } = usePlatform();
  const isSessionExpired = useAppStore(state => state.isSessionExpired);
  const serverUrl = useAppStore(state => state.settings.serverUrl);
  const { form, delivery, lock, clearLock, resendPasscode } = useSignIn();
  const [sheetName, setSheetName] = useState(null);
  const OpenSheet = SHEETS[sheetName];

  // Store listings and Health Connect link to the notice, also for someone who is signed out.
  useEffect(() => {
    Linking.getInitialURL().then(
      url => url?.endsWith('/privacy') && setSheetName('privacy'),
    );
  }, []);

  const renderLink = (name, label) => (
    <Button variant="link" label={label} onPress={() => setSheetName(name)} />
  );

  return (
    <AuthPage
      title={t('signIn.title')}
      hint={t(`signIn.hints.${delivery ?? (serverUrl ? 'start' : 'server')}`)}
      links={
        <>
          {renderLink('language', t('profile.language'))}
          {renderLink('privacy', t('screens.Privacy'))}
          {canChangeServer &&
            Boolean(serverUrl) &&
            renderLink('server', t('signIn.server'))}
        </>
      }
    >
      {isSessionExpired && <Note text={t('signIn.sessionExpired')} />}
      {serverUrl ? (
        <>
          <AuthInput
            form={form}
            name="contact"
            label={t('signIn.contact')}
            icon={
              isPhoneText(form.values.contact) ? 'call-outline' : 'mail-outline'
            }
            autoCapitalize="none"
            autoComplete="username"
            inputMode="email"
          />
          {delivery && <PasscodeBoxes form={form} name="code" />}
          {lock && <LockNote endsAt={lock.endsAt} onEnd={clearLock} />}
          {!form.error?.fields && form.error?.status !== 429 && (
            <FormError form={form} />
          )}
          <AuthButton
            label={t(delivery ? 'signIn.title' : 'signIn.sendPasscode')}
            isBusy={form.isSubmitting}
            disabled={lock?.path === (delivery ? '/auth/verify' : '/auth/code')}
            onPress={form.submit}
          />
        </>
      ) : (
        <AuthButton
          label={t('signIn.server')}
          onPress={() => setSheetName('server')}
        />
      )}
      {delivery && delivery !== 'manager' && (
        <Button
          variant="link"
          label={t('signIn.resend')}
          disabled={Boolean(lock)}
          onPress={resendPasscode}
        />
      )}
      {OpenSheet && <OpenSheet onClose={() => setSheetName(null)} />}
    </AuthPage>
  );
}
