import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { getPayer } from '@estatecrew/domain/units/payers.js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import AmountField from '../../../components/forms/AmountField.js';
import Field from '../../../components/forms/Field.js';
import { formatResident } from '../../../components/records/fees/feeText.js';
import { useUnitAccounts } from '../../../components/records/fees/useUnitAccounts.js';
import UnitField from '../../../components/records/units/UnitField.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import ChipGroup from '../../../components/ui/ChipGroup.js';
import { useToday } from '../../../hooks/useToday.js';
import { useProject, useRecordMap } from '../../../store/context.js';
import { formatAmount, formatAmountInput } from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';

/** The units that the text of `line` points to, as ChipGroup options. */
function useSuggestions({ evidence, status }) {
  const units = useRecordMap('units');
  const residents = useRecordMap('residents');
  const unitIds = new Set([
    ...evidence.unitIds,
    ...[...evidence.referenceIds, ...evidence.nameIds].map(
      id => residents.get(id)?.unitId,
    ),
  ]);
  return [...unitIds]
    .filter(id => status === 'unmatched' && units.has(id))
    .map(id => ({ value: id, label: formatUnitLabel(units.get(id)) }));
}

/** The account's debt up to `availableCents`. Without a debt, only the last part takes the remainder. */
const suggestCents = ({ balanceCents }, availableCents, isLast) =>
  isLast && balanceCents <= 0
    ? availableCents
    : Math.min(balanceCents, availableCents);

/**
 * The account, and in a split the amount, of the part `index` in the form that posts `line`.
 * `availableCents` is what the other parts leave.
 */
export default function PartFields({ form, line, index, availableCents }) {
  const { t } = useTranslation();
  const project = useProject();
  const today = useToday();
  const { parts } = form.values;
  const { unitId, residentId, amountCents } = parts[index];
  const path = `parts[${index}]`;
  const accounts = useUnitAccounts(unitId);
  const suggestions = useSuggestions(line);
  const accountOptions = accounts.map(({ id, resident, balanceCents }) => ({
    value: id,
    label: joinParts(
      formatResident(resident, today),
      t('bank.owes', { amount: formatAmount(balanceCents, project) }),
    ),
  }));
  const owner = getPayer(
    accounts.map(({ resident }) => resident),
    line.date,
  );

  const accountId = residentId ?? owner?.id;
  const splitAccount =
    parts.length > 1 && accounts.find(({ id }) => id === accountId);

  // Each choice of an account prefills the amount, unless the user has typed one.
  const prefill = useRef({ accountId: undefined, text: '' });
  useEffect(() => {
    if (!splitAccount || prefill.current.accountId === accountId) {
      return;
    }
    const isTyped = !['', prefill.current.text].includes(amountCents);
    const cents = suggestCents(
      splitAccount,
      availableCents,
      index === parts.length - 1,
    );
    const text = cents > 0 ? formatAmountInput(cents, project) : '';
    prefill.current = { accountId, text };
    if (!isTyped) {
      form.setValue(`${path}.amountCents`, text);
    }
  });

  function selectUnit(id) {
    form.setValue(`${path}.unitId`, id);
    form.setValue(`${path}.residentId`, null);
  }

  return (
    <Card>
      <UnitField
        form={form}
        name={`${path}.unitId`}
        hint={accounts.length === 1 && accountOptions[0].label}
        onSelect={selectUnit}
      />
      {!unitId && suggestions.length > 0 && (
        <Field label={t('bank.suggestions')}>
          <ChipGroup
            label={t('bank.suggestions')}
            options={suggestions}
            onChange={selectUnit}
          />
        </Field>
      )}
      {accounts.length > 1 && (
        <Field label={t('bank.account')}>
          <ChipGroup
            label={t('bank.account')}
            options={accountOptions}
            value={accountId}
            onChange={id => form.setValue(`${path}.residentId`, id)}
          />
        </Field>
      )}
      {parts.length > 1 && (
        <>
          <AmountField form={form} name={`${path}.amountCents`} />
          <Button
            variant="link"
            label={t('bank.removePart')}
            onPress={() =>
              form.setValue(
                'parts',
                parts.filter((_part, each) => each !== index),
              )
            }
          />
        </>
      )}
    </Card>
  );
}
