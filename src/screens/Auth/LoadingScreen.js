import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import LoadState from '../../components/LoadState.js';
import Screen from '../../components/Screen.js';
import { useAppStore, useStoreApi } from '../../store/context.js';
import ProjectList from '../Profile/ProjectList.js';
import SignOutSheet from '../Profile/SignOutSheet.js';

/** Shown until the device's storage is open and the project has had its first sync. */
export default function LoadingScreen() {
  const { t } = useTranslation();
  const { start, synchronize } = useStoreApi().getState();
  const error = useAppStore(state => state.startError ?? state.syncError);
  const isSignedIn = useAppStore(state => Boolean(state.session));
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen title={t('app.name')}>
      <LoadState error={error} onRetry={() => start().then(synchronize)} />
      {error && isSignedIn && (
        <>
          <ProjectList omitsCurrent />
          <Button
            variant="link"
            label={t('profile.signOut')}
            onPress={() => setIsSigningOut(true)}
          />
        </>
      )}
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
