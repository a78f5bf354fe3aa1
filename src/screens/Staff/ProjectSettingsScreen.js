import { DUE_HOURS, PRIORITIES } from '@estatecrew/domain/orders/rules.js';
import { updateProject } from '@estatecrew/domain/projects/settings.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import Card from '../../components/ui/Card.js';
import ChipField from '../../components/forms/ChipField.js';
import Field from '../../components/forms/Field.js';
import FieldRow from '../../components/forms/FieldRow.js';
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

const parseInteger = text => Number(text.normalize('NFKC'));

const mapDueHours = ({ dueHours = DUE_HOURS }, convert) =>
  Object.fromEntries(PRIORITIES.map(name => [name, convert(dueHours[name])]));

/** The settings that the user has changed, so that saving after a conflict keeps the other manager's changes. */
function listChanges(project, values) {
  const settings = {
    ...values,
    trackRetentionDays: parseInteger(values.trackRetentionDays),
    visitorRetentionDays: parseInteger(values.visitorRetentionDays),
    dueHours: mapDueHours(values, parseInteger),
  };
  return Object.fromEntries(
    Object.entries(settings).filter(
      ([field, value]) => !shallow(value, project[field]),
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
      visitorRetentionDays: String(project.visitorRetentionDays),
      dueHours: mapDueHours(project, String),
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
      <Card title={t('orders.dueHours.title')} icon="alarm">
        <Field hint={t('orders.dueHours.hint')}>
          <FieldRow>
            {[...PRIORITIES].reverse().map(name => (
              <TextField
                key={name}
                form={form}
                name={`dueHours.${name}`}
                label={t('orders.dueHours.label', {
                  priority: t(`orders.priorities.${name}`),
                })}
                inputMode="numeric"
              />
            ))}
          </FieldRow>
        </Field>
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
      <Card title={t('screens.Logbook')} icon="book">
        <TextField
          form={form}
          name="visitorRetentionDays"
          label={t('logbook.retention')}
          hint={t('logbook.retentionHint')}
          inputMode="numeric"
        />
      </Card>
    </RecordFormScreen>
  );
}
