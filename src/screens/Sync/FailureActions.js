import { commands } from '@estatecrew/domain/registry.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import ConfirmSheet from '../../components/ConfirmSheet.js';
import { useAction } from '../../hooks/useAction.js';
import { useMember, useRecord, useWorkspace } from '../../store/context.js';
import EditItemSheet, { listEditableFields } from './EditItemSheet.js';
import { useQueueWording } from './useQueueWording.js';

const REMEDY_ICONS = {
  reapply: 'refresh',
  resend: 'refresh',
  postAsNote: 'chatbox-outline',
  editAndResend: 'create-outline',
};

/** The buttons of a failed group: the remedy that can still succeed, and Discard. */
export default function FailureActions({ group: { status, causes, items } }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [item] = causes;
  const member = useMember();
  const record = useRecord(item.entity, item.recordId);
  const editItem = useQueueWording().getEditor(item);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const applyToCauses = method =>
    Promise.all(causes.map(({ localId }) => workspace[method](localId)));

  function chooseRemedy() {
    const isAllowed = workspace.canReapply(item);
    if (status === 'conflict' && isAllowed) {
      return 'reapply';
    }
    const hasNote = ({ op, payload }) => commands[op].toNote?.(payload);
    if (!isAllowed && record && items.some(hasNote)) {
      return 'postAsNote';
    }
    if (status === 'conflict') {
      return null;
    }
    return editItem || listEditableFields(item).length > 0
      ? 'editAndResend'
      : 'resend';
  }

  const remedy = member && chooseRemedy();
  const applyRemedy = useAction(async () => {
    if (remedy !== 'editAndResend') {
      await applyToCauses(remedy === 'postAsNote' ? remedy : 'resend');
    } else if (!editItem || editItem(item) === false) {
      setOpenSheet('edit');
    }
  });

  return (
    <>
      <Button
        grow
        variant="pill"
        tone="red"
        icon="trash-outline"
        label={t('sync.discard')}
        onPress={() => setOpenSheet('discard')}
      />
      {remedy && (
        <Button
          grow={2}
          variant="pill"
          tone="blue"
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
          onConfirm={() => applyToCauses('discard')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
