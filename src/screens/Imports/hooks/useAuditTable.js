import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { defineInstantValue } from '../../../components/table/columnValues.js';
import { useProject } from '../../../store/context.js';
import {
  describeAuditAction,
  describeAuditDetails,
  formatActor,
} from '../utils/auditText.js';

/** The audit log's RecordTable props. */
export function useAuditTable() {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const columns = useMemo(
    () => [
      {
        name: 'action',
        label: t('desk.board.subject'),
        width: 280,
        grow: 12,
        getText: describeAuditAction,
        getHint: describeAuditDetails,
      },
      {
        name: 'actor',
        label: t('desk.board.people'),
        width: 130,
        getText: formatActor,
      },
      {
        name: 'time',
        label: t('desk.board.time'),
        width: 150,
        ...defineInstantValue('createdAt', timeZone),
      },
    ],
    [t, timeZone],
  );
  return { label: t('screens.AuditLog'), columns };
}
