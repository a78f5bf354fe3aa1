import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PaymentSheet from '../../../components/records/payments/PaymentSheet.js';
import { useUnitAccounts } from '../../../components/records/fees/useUnitAccounts.js';
import { useUnitOptionProps } from '../../../components/records/units/useUnitOptionProps.js';
import OptionSheet from '../../../components/sheets/OptionSheet.js';
import { useRecord } from '../../../store/context.js';

/** Starts with the owner's account, unless only another resident owes. */
function UnitPaymentSheet({ unit, onClose }) {
  const debtorIds = useUnitAccounts(unit.id)
    .filter(({ balanceCents }) => balanceCents > 0)
    .map(({ id }) => id);
  const [residentId] = useState(
    debtorIds.includes(unit.ownerId)
      ? unit.ownerId
      : (debtorIds[0] ?? unit.ownerId),
  );
  return <PaymentSheet unit={unit} residentId={residentId} onClose={onClose} />;
}

/** Asks for a unit, then takes its payment. */
export default function TakePaymentSheet({ onClose }) {
  const { t } = useTranslation();
  const [unitId, setUnitId] = useState(null);
  const unit = useRecord('units', unitId);
  const optionProps = useUnitOptionProps();
  return unit ? (
    <UnitPaymentSheet unit={unit} onClose={onClose} />
  ) : (
    <OptionSheet
      {...optionProps}
      title={t('desk.home.takePayment')}
      subtitle={t('desk.home.chooseUnit')}
      closesOnChange={false}
      onChange={setUnitId}
      onClose={onClose}
    />
  );
}
