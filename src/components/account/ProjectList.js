import { useTranslation } from 'react-i18next';
import Badge from '../ui/Badge.js';
import Card from '../ui/Card.js';
import ListRow from '../lists/ListRow.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { openScreen } from '../../utils/navigate.js';
import { useAppStore, useStoreApi } from '../../store/context.js';
import { formatRoles } from '../../utils/roleNames.js';

/** The user's projects. Choosing one opens it. */
export default function ProjectList({ omitsCurrent }) {
  const { t } = useTranslation();
  const projectId = useAppStore(state => state.projectId);
  const projects = (useAppStore(state => state.projects) ?? []).filter(
    ({ id }) => !omitsCurrent || id !== projectId,
  );
  const selectProject = useAction(useStoreApi().getState().selectProject);
  return (
    projects.length > 0 && (
      <Card title={omitsCurrent && t('projects.others')} icon="business">
        {projects.map(({ id, name, status, roles }) => (
          <ListRow
            key={id}
            wraps
            icon={status === 'active' ? 'business' : 'hourglass'}
            tone={status === 'active' ? 'blue' : 'amber'}
            title={name}
            hint={
              status === 'active' ? formatRoles(roles) : t('projects.waiting')
            }
            accessory={
              id === projectId ? (
                <Badge
                  tone="green"
                  icon="checkmark"
                  label={t('projects.current')}
                />
              ) : null
            }
            onPress={() =>
              id === projectId ? openScreen('Home') : selectProject(id)
            }
          />
        ))}
      </Card>
    )
  );
}
