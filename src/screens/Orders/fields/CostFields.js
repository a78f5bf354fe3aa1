import { createFieldError } from '@estatecrew/domain/core/errors.js';
import { MAX_COST_LINE_COUNT } from '@estatecrew/domain/orders/costs.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChipField from '../../../components/forms/ChipField.js';
import Field from '../../../components/forms/Field.js';
import TextField from '../../../components/forms/TextField.js';
import Row from '../../../components/layout/Row.js';
import UnitField from '../../../components/records/units/UnitField.js';
import Button from '../../../components/ui/Button.js';
import IconButton from '../../../components/ui/IconButton.js';
import { useProject } from '../../../store/context.js';
import {
  formatAmountInput,
  parseAmountField,
  tryParsing,
} from '../../../utils/money.js';
import { CostTotal } from '../components/CostLines.js';
import SignatureField from './SignatureField.js';

/** The initial values of CostFields. After a rejection they are those of the earlier completion. */
export const getCostValues = (
  { costLines, isChargeable, signature },
  project,
) => ({
  costLines: costLines.map(({ label, amountCents }) => ({
    label,
    amountCents: formatAmountInput(amountCents, project),
  })),
  isChargeable,
  signature,
});

const parseCostLines = ({ costLines }, { currency }) =>
  costLines.flatMap(({ label, amountCents }, index) => {
    const path = `costLines[${index}]`;
    if (!label.trim() && !amountCents.trim()) {
      return [];
    }
    if (!label.trim()) {
      throw createFieldError(
        'required',
        `${path}.label`,
        `${path} needs a label`,
      );
    }
    const name = `${path}.amountCents`;
    return {
      label,
      amountCents: parseAmountField({ [name]: amountCents }, name, {
        currency,
        allowsZero: true,
      }),
    };
  });

/** The costs of a `complete` payload. Empty lines are left out. */
export function toCostFields(values, project) {
  const costLines = parseCostLines(values, project);
  const isChargeable = values.isChargeable && values.costLines.length > 0;
  if (isChargeable && !values.signature) {
    throw createFieldError(
      'signature_required',
      'signature',
      'isChargeable needs a signature',
    );
  }
  return { costLines, isChargeable };
}

/** The parts and labour of a completion, who pays for them, and the resident's signature. */
export default function CostFields({ form, order }) {
  const { t } = useTranslation();
  const project = useProject();
  const { costLines, isChargeable } = form.values;
  const parsedLines = tryParsing(() => parseCostLines(form.values, project));

  // A signature is valid only for the lines that the resident saw.
  function setLineValue(path, value) {
    form.setValue(path, value);
    form.setValue('signature', null);
    form.clearError('costLines');
  }

  const lineForm = { ...form, setValue: setLineValue };
  const renderLine = (_line, index) => (
    <Row key={index} gap={6} style={styles.line}>
      <View style={styles.label}>
        <TextField
          form={lineForm}
          name={`costLines[${index}].label`}
          aria-label={`${t('orders.costs.label')} ${index + 1}`}
          placeholder={t('orders.costs.label')}
        />
      </View>
      <View style={styles.amount}>
        <TextField
          form={lineForm}
          name={`costLines[${index}].amountCents`}
          aria-label={`${t('orders.costs.amount')} ${index + 1}`}
          placeholder={t('orders.costs.amount')}
          inputMode="decimal"
          autoComplete="off"
        />
      </View>
      <IconButton
        icon="trash-outline"
        label={t('orders.costs.removeLine', { number: index + 1 })}
        onPress={() =>
          setLineValue(
            'costLines',
            costLines.filter((_other, otherIndex) => otherIndex !== index),
          )
        }
      />
    </Row>
  );
  return (
    <>
      <Field
        label={costLines.length > 0 && t('orders.costs.title')}
        error={form.getError('costLines')}
      >
        {costLines.map(renderLine)}
        {costLines.length < MAX_COST_LINE_COUNT && (
          <Button
            variant="pill"
            icon="add"
            label={t('orders.costs.addLine')}
            onPress={() =>
              form.setValue('costLines', [
                ...costLines,
                { label: '', amountCents: '' },
              ])
            }
          />
        )}
      </Field>
      {costLines.length > 0 && (
        <>
          <ChipField
            form={form}
            name="isChargeable"
            label={t('orders.costs.payer')}
            hint={order.repeatOfId && t('orders.costs.repeatHint')}
            options={[
              { value: false, label: t('orders.costs.free') },
              { value: true, label: t('orders.costs.chargeable') },
            ]}
          />
          {isChargeable && !order.unitId && <UnitField form={form} />}
          {parsedLines && (
            <CostTotal costLines={parsedLines} isChargeable={isChargeable} />
          )}
          {isChargeable && <SignatureField form={form} />}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  label: { flex: 3 },
  amount: { flex: 2 },
});
