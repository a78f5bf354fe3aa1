import { MAX_SELECTED_COUNT } from '@estatecrew/domain/billing/collectors.js';
import { t } from 'i18next';
import { formatMemberName } from '../../../hooks/useMemberName.js';
import AssignCollectorSheet from './AssignCollectorSheet.js';

/** The RecordTable column of a bill's or unit's collector. */
export const createCollectorColumn = members => ({
  name: 'collector',
  width: 130,
  getText: ({ collectorId }) =>
    collectorId && formatMemberName(members.get(collectorId)),
});

/** The bulk action that assigns a collector. `idsProp` is `billIds` or `unitIds`, and `getId(row)` gives one of them. */
export const createAssignAction = (idsProp, getId = ({ id }) => id) => ({
  label: t('commands.assignCollector'),
  icon: 'person-add-outline',
  tone: 'violet',
  maxCount: MAX_SELECTED_COUNT,
  renderSheet: ({ records, onDone, onClose }) => (
    <AssignCollectorSheet
      {...{ [idsProp]: [...new Set(records.map(getId))] }}
      onAssigned={onDone}
      onClose={onClose}
    />
  ),
});
