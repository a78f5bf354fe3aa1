import { updateProject } from '@estatecrew/domain/projects/settings.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/ui/Card.js';
import ChipField from '../../components/forms/ChipField.js';
import ConnectionNote from '../../components/layout/ConnectionNote.js';
import RecordFormScreen from '../../components/forms/RecordFormScreen.js';
import TextField from '../../components/forms/TextField.js';
import { useForm } from '../../hooks/forms/useForm.js';
import { goBack } from '../../utils/navigate.js';
import { useProject } from '../../store/context.js';
import { showToast } from '../../store/toasts.js';
import CommunityFields from '../../components/account/CommunityFields.js';
import RegionFields from '../../components/account/RegionFields.js';
import { useServerEdit } from './hooks/useServerEdit.js';

/** The settings that the user has changed, so that saving after a conflict keeps the other manager's changes. */
function listChanges(project, values) {
  const trackRetentionDays = Number(
    values.trackRetentionDays.normalize('NFKC'),
  );
  return Object.fromEntries(
    Object.entries({ ...values, trackRetentionDays }).filter(
      ([field, value]) => value !== project[field],
    ),
  );
}

export default function ProjectSettingsScreen() {
  const { t } = useTranslation();
  const [project] = useState(useProject());
  const saveEdit = useServerEdit(updateProject, project);
  const form = useForm({
    initialValues: {
      ...project,
      trackRetentionDays: String(project.trackRetentionDays),
    },
    async onSubmit(values) {
      await saveEdit(listChanges(project, values));
      showToast(t('projects.saved'));
      goBack();
    },
  });
  return (
    <RecordFormScreen
      title={t('screens.ProjectSettings')}
      subtitle={project.name}
      form={form}
    >
      <ConnectionNote />
      <Card title={t('projects.community')} icon="business">
        <CommunityFields form={form} />
        <TextField
          form={form}
          name="orderPrefix"
          label={t('projects.orderPrefix')}
          hint={t('projects.orderPrefixHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <Card title={t('projects.region')} icon="globe">
        <RegionFields form={form} />
      </Card>
      <Card title={t('projects.patrols')} icon="walk">
        <TextField
          form={form}
          name="trackRetentionDays"
          label={t('projects.trackRetention')}
          hint={t('projects.trackRetentionHint')}
          inputMode="numeric"
        />
        <ChipField
          form={form}
          name="usesGcj02"
          label={t('projects.map')}
          hint={t('projects.mapHint')}
          options={[
            { value: false, label: t('projects.mapStandard') },
            { value: true, label: t('projects.mapChina') },
          ]}
        />
      </Card>
    </RecordFormScreen>
  );
}
