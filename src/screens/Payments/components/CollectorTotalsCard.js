import { isManager } from '@estatecrew/domain/core/roles.js';
import { sumByMethod } from '@estatecrew/domain/payments/handovers.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/ui/Badge.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import Note from '../../../components/ui/Note.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { openRecord } from '../../../utils/navigate.js';
import { useMember, useProject, useRecordMap } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';
import AmountRow from '../../../components/records/fees/AmountRow.js';
import {
  findUnitLabel,
  formatMethod,
  formatReceiptNumber,
  listMethodOptions,
} from '../../../components/records/fees/feeText.js';
import HandoverSheet from './HandoverSheet.js';
import MoneyRow from '../../../components/records/fees/MoneyRow.js';
import PaymentBadge from '../../../components/records/fees/PaymentBadge.js';

const PAGE_SIZE = 30;

/** `entries` come from `listHandoverEntries`. */
export default function CollectorTotalsCard({ collectorId, entries }) {
  const { t } = useTranslation();
  const project = useProject();
  const units = useRecordMap('units');
  const canCount = isManager(useMember());
  const name = useMemberName()(collectorId);
  const [rowCount, setRowCount] = useState(0);
  const [isCounting, setIsCounting] = useState(false);
  const totals = sumByMethod(entries);

  return (
    <Card
      role="group"
      aria-label={name}
      title={name}
      icon="person"
      actions={
        <>
          <Button
            grow
            variant="pill"
            icon={rowCount > 0 ? 'chevron-up' : 'chevron-down'}
            aria-expanded={rowCount > 0}
            label={t('fees.handover.entries', { count: entries.length })}
            onPress={() => setRowCount(rowCount > 0 ? 0 : PAGE_SIZE)}
          />
          {canCount && (
            <Button
              grow
              variant="pill"
              tone="green"
              icon="cash-outline"
              label={t('fees.handover.count')}
              onPress={() => setIsCounting(true)}
            />
          )}
        </>
      }
    >
      {listMethodOptions().map(({ value, label }) => (
        <AmountRow
          key={value}
          isHeading={value === 'cash'}
          label={label}
          value={formatAmount(totals[value], project)}
        />
      ))}
      {entries.some(({ record }) => record.isUnsynced) && (
        <Note text={t('fees.handover.unsynced')} />
      )}
      {entries
        .slice(0, rowCount)
        .map(({ entity, record, field, amountCents }) => (
          <MoneyRow
            key={record.id + field}
            isFilled
            title={
              findUnitLabel({ units }, record.unitId) ??
              formatReceiptNumber(record)
            }
            hint={joinParts(
              formatMethod(record),
              formatDateTime(record.at, project.timeZone),
            )}
            amountCents={amountCents}
            badge={
              field === 'refundHandoverId' ? (
                <Badge
                  isUpperCase
                  tone="red"
                  label={t('fees.fields.refunded')}
                />
              ) : (
                <PaymentBadge payment={record} />
              )
            }
            onPress={() => openRecord(entity, record.id)}
          />
        ))}
      {rowCount > 0 && entries.length > rowCount && (
        <Button
          variant="link"
          label={t('common.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      {isCounting && (
        <HandoverSheet
          collectorId={collectorId}
          name={name}
          expectedCents={totals.cash}
          expectedEntryCount={entries.length}
          onClose={() => setIsCounting(false)}
        />
      )}
    </Card>
  );
}
