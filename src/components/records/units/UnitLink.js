import {
  canReadFees,
  formatUnitLabel,
} from '@estatecrew/domain/billing/rules.js';
import InfoRow from '../../ui/InfoRow.js';
import { openRecord } from '../../../utils/navigate.js';
import { useMember, useRecord } from '../../../store/context.js';

/** The unit's label, which opens it for members who may read its bills. */
export default function UnitLink({ unitId }) {
  const unit = useRecord('units', unitId);
  const canOpen = canReadFees(useMember());
  return (
    <InfoRow
      icon="business-outline"
      text={unit && formatUnitLabel(unit)}
      onPress={canOpen ? () => openRecord('units', unitId) : undefined}
    />
  );
}
