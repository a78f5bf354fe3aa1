import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import IconButton from '../../components/ui/IconButton.js';
import ListRow from '../../components/lists/ListRow.js';
import Screen from '../../components/layout/Screen.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { useContributions } from '../../hooks/useContributions.js';
import { openScreen } from '../../utils/navigate.js';
import {
  useAppStore,
  useMember,
  useProject,
  useStoreApi,
} from '../../store/context.js';
import { showToast } from '../../store/toasts.js';
import { formatDateTime } from '../../utils/dates.js';
import MemberSummary from '../../components/account/MemberSummary.js';
import AccountCard from '../../components/account/AccountCard.js';
import EditProfileSheet from './components/EditProfileSheet.js';

function LastSyncRow() {
  const { t } = useTranslation();
  const store = useStoreApi();
  const lastSyncAt = useAppStore(state => state.lastSyncAt);
  const syncNow = useAction(async () => {
    await store.getState().synchronize();
    const { syncError } = store.getState();
    if (syncError) {
      throw syncError;
    }
    showToast(t('profile.synced'));
  });
  return (
    <ListRow
      wraps
      icon="sync"
      tone="green"
      title={t('profile.lastSync')}
      hint={formatDateTime(lastSyncAt, useProject().timeZone)}
      accessory={
        <Button variant="pill" label={t('profile.syncNow')} onPress={syncNow} />
      }
    />
  );
}

export default function ProfileScreen() {
  const { t } = useTranslation();
  const project = useProject();
  const member = useMember();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Screen title={t('screens.Profile')} subtitle={project.name}>
      <Card>
        <MemberSummary
          member={member}
          accessory={
            !member.isManaged && (
              <IconButton
                variant="outlined"
                icon="create-outline"
                label={t('profile.edit')}
                onPress={() => setIsEditing(true)}
              />
            )
          }
        />
      </Card>
      <Card>
        <ListRow
          icon="swap-horizontal"
          title={t('home.switchProject')}
          hint={project.name}
          onPress={() => openScreen('Projects')}
        />
        <LastSyncRow />
      </Card>
      {useContributions('profileSections').map(({ name, Component }) => (
        <Component key={name} />
      ))}
      <AccountCard onOpenPrivacy={() => openScreen('Privacy')} />
      {isEditing && <EditProfileSheet onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
