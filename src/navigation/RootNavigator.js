import { useTranslation } from 'react-i18next';
import LoadState from '../components/LoadState.js';
import Screen from '../components/Screen.js';
import SignInScreen from '../screens/Auth/SignInScreen.js';
import { useAppStore, useStoreApi } from '../store/context.js';
import ProjectNavigator from './ProjectNavigator.js';

function selectStage({ isStarted, session, hasWorkingSet }) {
  if (isStarted && !session) {
    return 'signIn';
  }
  return isStarted && hasWorkingSet ? 'project' : 'loading';
}

export default function RootNavigator() {
  const { t } = useTranslation();
  const { start, synchronize } = useStoreApi().getState();
  const stage = useAppStore(selectStage);
  const startError = useAppStore(state => state.startError);
  const syncError = useAppStore(state =>
    stage === 'loading' ? state.syncError : null,
  );
  if (stage === 'loading') {
    return (
      <Screen title={t('app.name')}>
        <LoadState
          error={startError ?? syncError}
          onRetry={startError ? start : synchronize}
        />
      </Screen>
    );
  }
  return stage === 'signIn' ? <SignInScreen /> : <ProjectNavigator />;
}
