import { addMonths, getMonthEnd } from '@estatecrew/domain/core/months.js';
import { isManager } from '@estatecrew/domain/core/roles.js';
import { updateProject } from '@estatecrew/domain/projects/settings.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionNote from '../../../components/layout/ConnectionNote.js';
import Row from '../../../components/layout/Row.js';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import Button from '../../../components/ui/Button.js';
import Note from '../../../components/ui/Note.js';
import { useServerCommand } from '../../../hooks/forms/useServerCommand.js';
import { useMember, useProject } from '../../../store/context.js';
import { formatMonth } from '../../../utils/dates.js';
import { openScreen } from '../../../utils/navigate.js';
import BalancesReport from './BalancesReport.js';
import MonthStepper from './MonthStepper.js';
import ServerReasonSheet from '../../../components/sheets/ServerReasonSheet.js';

export default function ClosingStep({ header, status, onPeriodChange }) {
  const { t } = useTranslation();
  const project = useProject();
  const canReopen = isManager(useMember());
  const sendUpdate = useServerCommand(updateProject);
  // It keeps the version that the user saw, so that a colleague's closing meanwhile is a conflict.
  const [sheet, setSheet] = useState(null);
  const { period, isDone, hasEnded, openLineCount, unbilledPeriods } = status;
  const month = formatMonth(period);
  const dates = { from: `${period}-01`, to: getMonthEnd(period) };
  const openSheet = name => setSheet({ name, version: project.version });
  const closeSheet = () => setSheet(null);
  const saveClosing = payload =>
    sendUpdate({ recordId: project.id, version: sheet.version, payload });
  return (
    <>
      <BalancesReport {...dates}>
        {header}
        <Row isSpread wraps>
          <MonthStepper period={period} onChange={onPeriodChange} />
          <Row wraps>
            <Button
              variant="link"
              label={t('balances.otherDates')}
              onPress={() => openScreen('Balances', dates)}
            />
            {isDone && canReopen && (
              <Button
                variant="secondary"
                icon="lock-open-outline"
                label={t('monthEnd.closing.reopen')}
                onPress={() => openSheet('reopen')}
              />
            )}
            {!isDone && hasEnded && (
              <Button
                icon="lock-closed-outline"
                label={t('monthEnd.closing.close')}
                onPress={() => openSheet('close')}
              />
            )}
          </Row>
        </Row>
      </BalancesReport>
      {sheet?.name === 'close' && (
        <ConfirmSheet
          title={t('monthEnd.closing.title', { month })}
          message={t('monthEnd.closing.message', { month })}
          confirmLabel={t('monthEnd.closing.close')}
          onConfirm={() => saveClosing({ closedThroughPeriod: period })}
          onClose={closeSheet}
        >
          {unbilledPeriods.length > 0 && (
            <Note
              text={t('monthEnd.closing.unbilledMonths', {
                months: unbilledPeriods
                  .map(each => formatMonth(each))
                  .join(t('common.listSeparator')),
              })}
            />
          )}
          {openLineCount > 0 && (
            <Note
              text={t('monthEnd.closing.openLines', { count: openLineCount })}
            />
          )}
          <ConnectionNote />
        </ConfirmSheet>
      )}
      {sheet?.name === 'reopen' && (
        <ServerReasonSheet
          title={t('monthEnd.closing.reopen')}
          message={t('monthEnd.closing.reopenMessage', { month })}
          onSubmit={reopeningReason =>
            saveClosing({
              closedThroughPeriod: addMonths(period, -1),
              reopeningReason,
            })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
