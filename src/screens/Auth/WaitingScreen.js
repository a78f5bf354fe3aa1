import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button.js';
import EmptyState from '../../components/lists/EmptyState.js';
import ConnectionNote from '../../components/layout/ConnectionNote.js';
import Screen from '../../components/layout/Screen.js';
import { useStoreApi } from '../../store/context.js';
import { showToast } from '../../store/toasts.js';
import AccountCard from '../../components/account/AccountCard.js';
import ProjectList from '../../components/account/ProjectList.js';
import AddProjectScreen from './AddProjectScreen.js';

const POLL_INTERVAL_MS = 2000;

/** Polls until a manager approves or declines the request to join; the changed list of projects then ends this stage. */
export default function WaitingScreen() {
  const { t } = useTranslation();
  const store = useStoreApi();
  const [isAddingProject, setIsAddingProject] = useState(false);
  const [project] = useState(() => {
    const { projects, projectId } = store.getState();
    return projects.find(({ id }) => id === projectId);
  });

  useEffect(() => {
    let timer = setTimeout(pollProjects, POLL_INTERVAL_MS);
    async function pollProjects() {
      await store.getState().refreshProjects();
      if (store.getState().projects?.every(({ id }) => id !== project.id)) {
        showToast(t('projects.declined', { name: project.name }), 'amber');
      }
      timer &&= setTimeout(pollProjects, POLL_INTERVAL_MS);
    }
    return () => {
      clearTimeout(timer);
      timer = null;
    };
  }, [store, project, t]);

  return isAddingProject ? (
    <AddProjectScreen onBack={() => setIsAddingProject(false)} />
  ) : (
    <Screen title={project.name}>
      <ConnectionNote />
      <EmptyState
        icon="hourglass-outline"
        title={t('projects.waiting')}
        hint={t('projects.waitingHint')}
      >
        <Button
          variant="link"
          label={t('projects.addAnother')}
          onPress={() => setIsAddingProject(true)}
        />
      </EmptyState>
      <ProjectList omitsCurrent />
      <AccountCard />
    </Screen>
  );
}
