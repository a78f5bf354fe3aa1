import { MAX_PART_COUNT } from '@estatecrew/domain/bank/commands.js';
import {
  getUnpostedCents,
  isLineOpen,
} from '@estatecrew/domain/bank/entities.js';
import { createFieldError } from '@estatecrew/domain/core/errors.js';
import { sumCents } from '@estatecrew/domain/money/money.js';
import { useTranslation } from 'react-i18next';
import SubmitButton from '../../components/forms/SubmitButton.js';
import ConnectionNote from '../../components/layout/ConnectionNote.js';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import AmountRow from '../../components/lists/AmountRow.js';
import Button from '../../components/ui/Button.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { useForm } from '../../hooks/forms/useForm.js';
import { useProject } from '../../store/context.js';
import { formatDate } from '../../utils/dates.js';
import {
  formatAmount,
  parseAmountField,
  tryParsing,
} from '../../utils/money.js';
import { joinParts } from '../../utils/text.js';
import LineSummary from './components/LineSummary.js';
import PartFields from './components/PartFields.js';
import { useBankActions } from './hooks/useBankActions.js';

const createPart = ({ unitId = null, residentId = null }) => ({
  unitId,
  residentId,
  amountCents: '',
});

function parsePartAmount({ amountCents }, index, { currency }) {
  const name = `parts[${index}].amountCents`;
  return parseAmountField({ [name]: amountCents }, name, { currency });
}

const parseParts = (parts, line, project) =>
  parts.map((part, index) => {
    if (!part.unitId) {
      const path = `parts[${index}].unitId`;
      throw createFieldError('required', path, `${path} is required`);
    }
    return {
      ...part,
      amountCents:
        parts.length > 1
          ? parsePartAmount(part, index, project)
          : getUnpostedCents(line),
    };
  });

function OpenLine({ line, screenProps }) {
  const { t } = useTranslation();
  const project = useProject();
  const { postLines, setIgnored } = useBankActions();
  const ignoreLine = useAction(() => setIgnored([line], true));
  const form = useForm({
    draftKey: `bankLine:${line.id}`,
    initialValues: { parts: [createPart(line)] },
    toPayload: ({ parts }) => ({
      id: line.id,
      parts: parseParts(parts, line, project),
    }),
    onSubmit: request => postLines([request]),
  });
  const { parts } = form.values;
  const amounts = parts.map(
    (part, index) =>
      tryParsing(() => parsePartAmount(part, index, project)) ?? 0,
  );
  const unassignedCents =
    getUnpostedCents(line) - sumCents(amounts, cents => cents);
  return (
    <Screen
      {...screenProps}
      form={form}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            label={t('bank.statuses.ignored')}
            onPress={ignoreLine}
          />
          <SubmitButton form={form} icon="checkmark" label={t('bank.post')} />
        </>
      }
    >
      <ConnectionNote />
      <LineSummary line={line} />
      {parts.map((_part, index) => (
        <PartFields
          key={index}
          form={form}
          line={line}
          index={index}
          availableCents={unassignedCents + amounts[index]}
        />
      ))}
      {parts.length > 1 && (
        <AmountRow
          label={t('bank.unassigned')}
          value={formatAmount(unassignedCents, project)}
        />
      )}
      {parts.length < MAX_PART_COUNT && (
        <Button
          variant="link"
          icon="git-branch-outline"
          label={t('bank.addPart')}
          onPress={() => form.setValue('parts', [...parts, createPart({})])}
        />
      )}
    </Screen>
  );
}

function ClosedLine({ line, screenProps }) {
  const { t } = useTranslation();
  const { setIgnored } = useBankActions();
  const reopenLine = useAction(() => setIgnored([line], false));
  return (
    <Screen
      {...screenProps}
      footer={
        line.status === 'ignored' && (
          <Button
            grow
            icon="refresh"
            label={t('bank.reopen')}
            onPress={reopenLine}
          />
        )
      }
    >
      <LineSummary line={line} />
    </Screen>
  );
}

export default function BankLineScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      entity="bankLines"
      id={params.id}
      title={t('screens.BankLine')}
    >
      {line => {
        const Line = isLineOpen(line) ? OpenLine : ClosedLine;
        return (
          <Line
            key={line.id}
            line={line}
            screenProps={{
              title: line.payerName ?? t('screens.BankLine'),
              subtitle: joinParts(
                formatDate(line.date),
                t(`bank.statuses.${line.status}`),
              ),
            }}
          />
        );
      }}
    </RecordLoader>
  );
}
