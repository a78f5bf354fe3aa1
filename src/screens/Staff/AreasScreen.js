import { createArea, updateArea } from '@estatecrew/domain/projects/areas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/ui/Card.js';
import EmptyState from '../../components/lists/EmptyState.js';
import FormSheet from '../../components/sheets/FormSheet.js';
import IconButton from '../../components/ui/IconButton.js';
import ListRow from '../../components/lists/ListRow.js';
import ListScreen from '../../components/lists/ListScreen.js';
import Row from '../../components/layout/Row.js';
import TextField from '../../components/forms/TextField.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { useCommandForm } from '../../hooks/forms/useCommandForm.js';
import { useListState } from '../../hooks/lists/useListState.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useProject, useWorkspace } from '../../store/context.js';
import { useAreaTable } from './hooks/useAreaTable.js';

const collator = new Intl.Collator(undefined, { numeric: true });

const compareAreas = (first, second) =>
  Boolean(first.archivedAt) - Boolean(second.archivedAt) ||
  collator.compare(first.name, second.name);

function AreaSheet({ area, onClose }) {
  const { t } = useTranslation();
  const form = useCommandForm(area.id ? updateArea : createArea, {
    recordId: area.id,
    initialValues: { name: area.name ?? '' },
    onDone: onClose,
  });
  return (
    <FormSheet
      title={t(area.id ? 'areas.edit' : 'areas.add')}
      form={form}
      onClose={onClose}
    >
      <TextField
        autoFocus
        form={form}
        name="name"
        label={t('areas.name')}
        hint={t('areas.nameHint')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export default function AreasScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const areas = [...useRecords('areas')].sort(compareAreas);
  const [editedArea, setEditedArea] = useState(null);
  const toggleArchived = useAction(({ id, archivedAt }) =>
    workspace.dispatch(updateArea, {
      recordId: id,
      payload: { isArchived: !archivedAt },
    }),
  );

  const renderArea = ({ item: area }) => (
    <Card>
      <ListRow
        title={area.name}
        hint={area.archivedAt && t('areas.archived')}
        accessory={
          <Row>
            <IconButton
              variant="outlined"
              icon="create-outline"
              label={t('areas.rename', { name: area.name })}
              onPress={() => setEditedArea(area)}
            />
            <IconButton
              variant="outlined"
              icon={area.archivedAt ? 'arrow-undo-outline' : 'archive-outline'}
              label={t(area.archivedAt ? 'areas.restore' : 'areas.archive', {
                name: area.name,
              })}
              onPress={() => toggleArchived(area)}
            />
          </Row>
        }
      />
    </Card>
  );

  return (
    <ListScreen
      title={t('screens.Areas')}
      subtitle={useProject().name}
      addAction={{ label: t('areas.add'), onPress: () => setEditedArea({}) }}
      list={useListState({})}
      table={{ ...useAreaTable(), onOpen: setEditedArea }}
      data={areas}
      renderItem={renderArea}
      empty={
        <EmptyState
          icon="layers-outline"
          title={t('areas.empty')}
          hint={t('areas.emptyHint')}
        />
      }
    >
      {editedArea && (
        <AreaSheet area={editedArea} onClose={() => setEditedArea(null)} />
      )}
    </ListScreen>
  );
}
