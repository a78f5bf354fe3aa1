import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button.js';
import Screen from '../../components/layout/Screen.js';
import { openScreen } from '../../utils/navigate.js';
import { useMember, useStoreApi } from '../../store/context.js';
import ProjectList from '../../components/account/ProjectList.js';

export default function ProjectsScreen() {
  const { t } = useTranslation();
  const store = useStoreApi();
  useEffect(() => {
    store.getState().refreshProjects();
  }, [store]);
  return (
    <Screen
      title={t('screens.Projects')}
      footer={
        !useMember().isManaged && (
          <Button
            grow
            icon="add"
            label={t('projects.addAnother')}
            onPress={() => openScreen('AddProject')}
          />
        )
      }
    >
      <ProjectList />
    </Screen>
  );
}
