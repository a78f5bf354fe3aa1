import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/lists/EmptyState.js';
import Screen from '../../components/layout/Screen.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import { useForm } from '../../hooks/forms/useForm.js';
import { useAppStore, useStoreApi } from '../../store/context.js';
import QueueItemList from '../../components/records/queue/QueueItemList.js';

export default function RemovedScreen() {
  const { t } = useTranslation();
  const store = useStoreApi();
  const projectName = useAppStore(
    ({ projects, projectId }) =>
      projects?.find(({ id }) => id === projectId)?.name,
  );
  const form = useForm({
    async onSubmit() {
      await store.getState().refreshProjects();
      if (store.getState().isRemoved) {
        throw store.getState().syncError;
      }
    },
  });
  return (
    <Screen
      title={projectName ?? t('app.name')}
      form={form}
      footer={<SubmitButton form={form} label={t('signIn.continue')} />}
    >
      <EmptyState
        icon="lock-closed-outline"
        title={t('projects.removed')}
        hint={t('projects.removedHint')}
      />
      <QueueItemList />
    </Screen>
  );
}
