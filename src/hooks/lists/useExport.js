import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ExportSheet from '../../components/sheets/ExportSheet.js';
import { useMember } from '../../store/context.js';

/** The header action, for managers and `roles`, that opens ExportSheet with `sheetProps`. Render `exportSheet`. */
export function useExport({ roles = [], ...sheetProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return {
    exportAction: hasAnyRole(useMember(), roles) && {
      icon: 'download-outline',
      label: t('desk.export'),
      onPress: () => setIsOpen(true),
    },
    exportSheet: isOpen && (
      <ExportSheet {...sheetProps} onClose={() => setIsOpen(false)} />
    ),
  };
}
