import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { renderStatementPages } from '@estatecrew/domain/ledger/printedPages.js';
import { getTrailingYear } from '@estatecrew/domain/reports/periods.js';
import { useState } from 'react';
import Field, { getInputStyle } from '../../components/forms/Field.js';
import FieldRow from '../../components/forms/FieldRow.js';
import LoadState from '../../components/layout/LoadState.js';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import AmountRow from '../../components/lists/AmountRow.js';
import { formatResident } from '../../components/records/fees/feeText.js';
import { useFormats } from '../../hooks/useFormats.js';
import { useMailAction } from '../../components/records/mail/mailActions.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import Note from '../../components/ui/Note.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { useToday } from '../../hooks/useToday.js';
import { usePlatform, useRecord } from '../../store/context.js';
import { joinParts } from '../../utils/text.js';
import StatementLines from './components/StatementLines.js';
import { useStatement } from './hooks/useStatement.js';

// Fits 2026年12月31日.
const MIN_DATE_WIDTH = 190;
const PAGE_SIZE = 100;

function Statement({ resident, params }) {
  const formats = useFormats();
  const { t, formatAmount } = formats;
  const { DateInput, documentPrinter } = usePlatform();
  const unit = useRecord('units', resident.unitId);
  const today = useToday();
  const [period, setPeriod] = useState({
    from: params.from ?? getTrailingYear(today).from,
    to: params.to ?? today,
  });
  const [lineCount, setLineCount] = useState(PAGE_SIZE);
  const { statement, error, hasUnsynced, reload } = useStatement(
    resident.id,
    period,
  );
  const mail = useMailAction('statement', resident.id, period);
  const printStatement = useAction(() =>
    documentPrinter.printDocument(
      renderStatementPages(formats, [{ statement, unit, resident }]),
    ),
  );

  return (
    <Screen
      title={t('screens.Statement')}
      subtitle={joinParts(
        formatUnitLabel(unit),
        formatResident(resident, today),
      )}
      actions={[resident.email && mail.button]}
      footer={
        <Button
          grow
          icon="share-outline"
          label={t('fees.receipt.print')}
          disabled={!statement}
          onPress={printStatement}
        />
      }
    >
      <Card>
        <FieldRow minFieldWidth={MIN_DATE_WIDTH}>
          {['from', 'to'].map(name => (
            <Field key={name} label={t(`fees.fields.${name}`)}>
              <DateInput
                label={t(`fees.fields.${name}`)}
                value={period[name]}
                onChange={date => setPeriod({ ...period, [name]: date })}
                style={getInputStyle()}
              />
            </Field>
          ))}
        </FieldRow>
      </Card>
      {statement ? (
        <Card>
          {hasUnsynced && <Note text={t('fees.statement.unsynced')} />}
          <AmountRow
            label={t('fees.statement.opening')}
            value={formatAmount(statement.openingCents)}
          />
          {statement.lines.length > 0 ? (
            <StatementLines lines={statement.lines.slice(0, lineCount)} />
          ) : (
            <AppText variant="detail">{t('fees.statement.empty')}</AppText>
          )}
          {statement.lines.length > lineCount && (
            <Button
              variant="link"
              label={t('common.showMore')}
              onPress={() => setLineCount(lineCount + PAGE_SIZE)}
            />
          )}
          <AmountRow
            isHeading
            label={t('fees.statement.closing')}
            value={formatAmount(statement.closingCents)}
          />
          <AppText variant="caption">{t('fees.statement.signHint')}</AppText>
        </Card>
      ) : (
        <LoadState error={error} onRetry={reload} />
      )}
      {mail.sheet}
    </Screen>
  );
}

export default function StatementScreen({ route: { params } }) {
  const { t } = useFormats();
  return (
    <RecordLoader
      entity="residents"
      id={params.id}
      title={t('screens.Statement')}
    >
      {resident => <Statement resident={resident} params={params} />}
    </RecordLoader>
  );
}
