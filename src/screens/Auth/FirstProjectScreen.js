import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import Screen from '../../components/layout/Screen.js';
import { useAppStore } from '../../store/context.js';
import AccountCard from '../../components/account/AccountCard.js';
import AddProjectScreen from './AddProjectScreen.js';

/** For a user without a project. A managed account can neither create nor join one. */
export default function FirstProjectScreen() {
  const { t } = useTranslation();
  const isManaged = useAppStore(state => state.session?.user.managedProjectId);
  return isManaged ? (
    <Screen title={t('app.name')}>
      <EmptyState
        icon="business-outline"
        title={t('projects.none')}
        hint={t('projects.noneHint')}
      />
      <AccountCard />
    </Screen>
  ) : (
    <AddProjectScreen>
      <AccountCard />
    </AddProjectScreen>
  );
}
