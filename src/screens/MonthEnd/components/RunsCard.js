import { undoBillingRun } from '@estatecrew/domain/charges/runs.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/lists/ListRow.js';
import { useFormats } from '../../../hooks/useFormats.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import { useServerCommand } from '../../../hooks/forms/useServerCommand.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { joinParts } from '../../../utils/text.js';
import ServerReasonSheet from '../../../components/sheets/ServerReasonSheet.js';

/** The `runs` of one period, each with Undo until it is undone. */
export default function RunsCard({ runs }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const getMemberName = useMemberName();
  const undoRun = useServerCommand(undoBillingRun);
  const [recordId, setRecordId] = useState(null);
  return (
    <Card title={t('monthEnd.billing.runs')} icon="receipt">
      {runs.map(
        ({
          id,
          createdCount,
          totalCents,
          createdAt,
          actorId,
          undoneAt,
          voidedCount,
          keptCount,
        }) => (
          <ListRow
            key={id}
            wraps
            title={joinParts(
              t('fees.bills.count', { count: createdCount }),
              formats.formatAmount(totalCents),
            )}
            hint={joinParts(
              formats.formatDateTime(createdAt),
              getMemberName(actorId),
              undoneAt &&
                t('monthEnd.billing.undone', { voidedCount, keptCount }),
            )}
            accessory={
              !undoneAt && (
                <Button
                  variant="pill"
                  icon="arrow-undo-outline"
                  label={t('commands.undoBillingRun')}
                  onPress={() => setRecordId(id)}
                />
              )
            }
          />
        ),
      )}
      {recordId && (
        <ServerReasonSheet
          title={t('commands.undoBillingRun')}
          message={t('monthEnd.billing.undoMessage')}
          onSubmit={reason => undoRun({ recordId, payload: { reason } })}
          onClose={() => setRecordId(null)}
        />
      )}
    </Card>
  );
}
