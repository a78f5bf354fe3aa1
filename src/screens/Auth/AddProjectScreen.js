import {
  inviteSchema,
  projectSchema,
  completeRegion,
} from '@estatecrew/domain/projects/settings.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import ConnectionNote from '../../components/layout/ConnectionNote.js';
import ListRow from '../../components/lists/ListRow.js';
import Screen from '../../components/layout/Screen.js';
import SegmentedTabs from '../../components/ui/SegmentedTabs.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import TextField from '../../components/forms/TextField.js';
import { useForm } from '../../hooks/forms/useForm.js';
import { useStoreApi } from '../../store/context.js';
import { showToast } from '../../store/toasts.js';
import { createLocalId } from '../../utils/localIds.js';
import CommunityFields from '../../components/account/CommunityFields.js';
import RegionFields, {
  describeRegion,
} from '../../components/account/RegionFields.js';
import { getDeviceRegion } from './utils/deviceRegion.js';

/** Create Project and Join Project. `children` follow the form. */
export default function AddProjectScreen({ onBack, children }) {
  const { t } = useTranslation();
  const store = useStoreApi();
  const [mode, setMode] = useState('create');
  const [showsRegion, setShowsRegion] = useState(false);
  // A retry after a lost response names the same project.
  const [newProjectId] = useState(createLocalId);

  async function addProject(path, payload) {
    const { getApi, refreshProjects, selectProject, projectId } =
      store.getState();
    const { data } = await getApi().post(path, payload);
    if (data.projectId === projectId) {
      showToast(t('projects.alreadyJoined'), 'amber');
      return;
    }
    await refreshProjects();
    const state = store.getState();
    if (!state.projects?.some(({ id }) => id === data.projectId)) {
      throw state.syncError;
    }
    if (state.projectId !== data.projectId) {
      await selectProject(data.projectId);
    }
  }

  const forms = {
    create: useForm({
      schema: projectSchema,
      initialValues: completeRegion(getDeviceRegion()),
      onSubmit: payload =>
        addProject('/projects', { ...payload, id: newProjectId }),
    }),
    join: useForm({
      schema: inviteSchema,
      onSubmit: payload => addProject('/projects/join', payload),
    }),
  };
  const form = forms[mode];

  return (
    <Screen
      title={t('screens.AddProject')}
      onBack={onBack}
      form={form}
      footer={
        <SubmitButton form={form} label={t(`projects.actions.${mode}`)} />
      }
    >
      <SegmentedTabs
        options={Object.keys(forms).map(value => ({
          value,
          label: t(`projects.modes.${value}`),
        }))}
        value={mode}
        onChange={setMode}
      />
      <ConnectionNote />
      <Card>
        <AppText variant="detail">{t(`projects.hints.${mode}`)}</AppText>
        {mode === 'join' ? (
          <TextField
            form={form}
            name="inviteCode"
            label={t('staff.inviteCode')}
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={form.submit}
          />
        ) : (
          <>
            <CommunityFields form={form} />
            {showsRegion ? (
              <RegionFields form={form} />
            ) : (
              <ListRow
                isFilled
                icon="globe"
                title={t('projects.region')}
                hint={describeRegion(form.values)}
                onPress={() => setShowsRegion(true)}
              />
            )}
          </>
        )}
      </Card>
      {children}
    </Screen>
  );
}
