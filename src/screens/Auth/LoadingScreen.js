import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button.js';
import LoadState from '../../components/layout/LoadState.js';
import Screen from '../../components/layout/Screen.js';
import { useAppStore, useStoreApi } from '../../store/context.js';
import ProjectList from '../../components/account/ProjectList.js';
import SignOutSheet from '../../components/account/SignOutSheet.js';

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
