import {
  inviteSchema,
  projectSchema,
  completeRegion,
} from '@estatecrew/domain/projects/settings.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import ConnectionNote from '../../components/ConnectionNote.js';
import ListRow from '../../components/ListRow.js';
import Screen from '../../components/Screen.js';
import SegmentedTabs from '../../components/SegmentedTabs.js';
import SubmitButton from '../../components/SubmitButton.js';
import TextField from '../../components/TextField.js';
import { useForm } from '../../hooks/useForm.js';
import { useStoreApi } from '../../store/context.js';
import { showToast } from '../../store/toasts.js';
import { createLocalId } from '../../utils/localIds.js';
import CommunityFields from '../Staff/CommunityFields.js';
import RegionFields, { describeRegion } from '../Staff/RegionFields.js';
import { getDeviceRegion } from './deviceRegion.js';

/** Create Project and Join Project. `children` follow the form. */
export default function AddProjectScreen({ onBack, children }) {
  const { t } = useTranslation();
  const store = useStoreApi();
  const [mode, setMode] = useState('create');
  const [showsRegion, setShowsRegion] = useState(false);
  // A retry after a lost reply names the same project.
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
