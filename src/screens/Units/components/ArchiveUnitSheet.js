import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { editUnit } from '@estatecrew/domain/units/units.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import { useWorkspace } from '../../../store/context.js';

/** Archives `unit`, or restores it if it was archived when the sheet opened. */
export default function ArchiveUnitSheet({ unit, onClose }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [action] = useState(unit.archivedAt ? 'restore' : 'archive');
  return (
    <ConfirmSheet
      isDestructive={action === 'archive'}
      title={t(`unitArchive.${action}.title`, { label: formatUnitLabel(unit) })}
      message={t(`unitArchive.${action}.message`)}
      confirmLabel={t(`unitArchive.${action}.action`)}
      onConfirm={() =>
        workspace.dispatch(editUnit, {
          recordId: unit.id,
          payload: { isArchived: action === 'archive' },
        })
      }
      onClose={onClose}
    />
  );
}
