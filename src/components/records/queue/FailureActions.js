import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../ui/Button.js';
import ConfirmSheet from '../../sheets/ConfirmSheet.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useWorkspace } from '../../../store/context.js';
import EditItemSheet, {
  getDraftKey,
  listEditableFields,
} from './EditItemSheet.js';
import { useQueueText } from './useQueueText.js';

const REMEDY_ICONS = {
  reapply: 'refresh',
  resend: 'refresh',
  postAsNote: 'chatbox-outline',
  editAndResend: 'create-outline',
};

/** The buttons of a failed group: its `remedy`, if it has one, and Discard. `isMainAction` draws them full size. */
export default function FailureActions({ causes, remedy, isMainAction }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [item] = causes;
  const { getEditor, getFieldDescriber } = useQueueText();
  const editItem = getEditor(item);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const applyToCauses = (method, argument) =>
    Promise.all(
      causes.map(({ localId }) => workspace[method](localId, argument)),
    );

  async function discardGroup() {
    await workspace.drafts.remove(getDraftKey(item));
    await applyToCauses('discard');
  }

  const applyRemedy = useAction(async () => {
    const edits = remedy === 'editAndResend';
    if (edits && editItem && editItem(item) !== false) {
      return;
    }
    if (edits && listEditableFields(item).length > 0) {
      setOpenSheet('edit');
    } else if (remedy === 'postAsNote') {
      await applyToCauses(remedy, getFieldDescriber(item));
    } else {
      await applyToCauses('resend');
    }
  });

  return (
    <>
      <Button
        grow
        variant={isMainAction ? 'secondary' : 'pill'}
        tone="red"
        icon="trash-outline"
        label={t('sync.discard')}
        onPress={() => setOpenSheet('discard')}
      />
      {remedy && (
        <Button
          grow={2}
          {...(!isMainAction && { variant: 'pill', tone: 'blue' })}
          icon={REMEDY_ICONS[remedy]}
          label={t(`sync.remedies.${remedy}`)}
          onPress={applyRemedy}
        />
      )}
      {openSheet === 'edit' && (
        <EditItemSheet item={item} onClose={closeSheet} />
      )}
      {openSheet === 'discard' && (
        <ConfirmSheet
          isDestructive
          title={t('sync.discardTitle')}
          message={t('sync.discardMessage')}
          confirmLabel={t('sync.discard')}
          onConfirm={discardGroup}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
