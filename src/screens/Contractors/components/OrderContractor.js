import {
  canCallContractor,
  canRecordStep,
  STEP_FIELDS,
} from '@estatecrew/domain/contractors/calls.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/layout/Row.js';
import FactList from '../../../components/lists/FactList.js';
import Button from '../../../components/ui/Button.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import { useMember, useProject, useRecord } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import { openRecord } from '../../../utils/navigate.js';
import CallSheet from './CallSheet.js';
import StepSheet from './StepSheet.js';

const TIME_FIELDS = { called: 'contractorCalledAt', ...STEP_FIELDS };

/** The contractor of the order or of its device, with the times of the call and its next steps. */
export default function OrderContractor({ order }) {
  const { t } = useTranslation();
  const member = useMember();
  const { timeZone } = useProject();
  const device = useRecord('devices', order.deviceId);
  const calledContractor = useRecord('contractors', order.contractorId);
  const contractorToCall = useRecord('contractors', device?.contractorId);
  const contractor = calledContractor ?? contractorToCall;
  const [openSheet, setOpenSheet] = useState(null);
  if (!contractor) {
    return null;
  }
  const steps =
    calledContractor && !order.closedAt && canRecordStep(order, member)
      ? Object.keys(STEP_FIELDS).filter(step => !order[STEP_FIELDS[step]])
      : [];
  const isWaiting =
    calledContractor === contractorToCall && order.holdReason === 'contractor';
  const canCall =
    contractorToCall && !isWaiting && canCallContractor(order, member);
  const sheetProps = { order, onClose: () => setOpenSheet(null) };
  return (
    <>
      <InfoRow
        icon="construct-outline"
        text={contractor.name}
        onPress={() => openRecord('contractors', contractor.id)}
      />
      <FactList
        facts={Object.entries(TIME_FIELDS).map(([step, field]) => [
          t(`contractors.steps.${step}`),
          order[field] && formatDateTime(order[field], timeZone),
        ])}
      />
      {(canCall || steps.length > 0) && (
        <Row wraps>
          {steps.map(step => (
            <Button
              key={step}
              grow
              variant="pill"
              label={t(`contractors.steps.${step}`)}
              onPress={() => setOpenSheet(step)}
            />
          ))}
          {canCall && (
            <Button
              grow
              variant="pill"
              tone="green"
              icon="call-outline"
              label={
                calledContractor
                  ? t('contractors.callAgain')
                  : t('contractors.callContractor')
              }
              onPress={() => setOpenSheet('call')}
            />
          )}
        </Row>
      )}
      {openSheet === 'call' && (
        <CallSheet
          {...sheetProps}
          contractor={contractorToCall ?? contractor}
        />
      )}
      {STEP_FIELDS[openSheet] && (
        <StepSheet {...sheetProps} contractor={contractor} step={openSheet} />
      )}
    </>
  );
}
