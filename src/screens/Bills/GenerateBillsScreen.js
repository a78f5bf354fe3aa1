import {
  generateBills,
  MAX_RATE_CENTS_PER_M2,
} from '@estatecrew/domain/billing/generation.js';
import { getDecimalCount } from '@estatecrew/domain/money/money.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/ui/Card.js';
import ChipField from '../../components/forms/ChipField.js';
import ConnectionNote from '../../components/layout/ConnectionNote.js';
import DraftNote from '../../components/forms/DraftNote.js';
import Screen from '../../components/layout/Screen.js';
import SelectField from '../../components/forms/SelectField.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import { useForm } from '../../hooks/forms/useForm.js';
import { useProject, useWorkspace } from '../../store/context.js';
import { parseAmountField } from '../../utils/money.js';
import AmountField from '../../components/forms/AmountField.js';
import ChargeFields from './components/ChargeFields.js';
import CollectorField from './components/CollectorField.js';
import GenerationPreviewSheet from './components/GenerationPreviewSheet.js';
import { useBuildingOptions } from '../../components/records/units/useBuildingOptions.js';
import { useInitialCharge } from './hooks/useInitialCharge.js';

const BASES = ['fixed', 'area'];

function parsePrice(values, { currency }) {
  if (values.basis === 'fixed') {
    return {
      amountCents: parseAmountField(values, 'amountCents', { currency }),
    };
  }
  // A rate has two decimals more than the currency.
  const rate = parseAmountField(values, 'rateCentsPerM2', {
    currency,
    decimalCount: getDecimalCount(currency) + 2,
    max: MAX_RATE_CENTS_PER_M2 * 100,
  });
  return { rateCentsPerM2: rate / 100 };
}

export default function GenerateBillsScreen() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const project = useProject();
  const [preview, setPreview] = useState(null);
  const form = useForm({
    schema: generateBills.schema,
    draftKey: 'generateBills',
    initialValues: {
      ...useInitialCharge(),
      basis: 'fixed',
      buildings: [],
    },
    toPayload: values => ({
      period: values.period,
      item: values.item,
      dueDate: values.dueDate,
      buildings: values.buildings.length > 0 ? values.buildings : undefined,
      collectorId: values.collectorId ?? undefined,
      ...parsePrice(values, project),
    }),
    async onSubmit(payload) {
      const summary = await workspace.runOnServer(generateBills, {
        payload: { ...payload, dryRun: true },
      });
      setPreview({ payload, summary });
    },
  });
  return (
    <Screen
      title={t('screens.GenerateBills')}
      form={form}
      footer={
        <SubmitButton
          form={form}
          icon="eye-outline"
          label={t('fees.generation.preview')}
        />
      }
    >
      <ConnectionNote />
      <DraftNote form={form} />
      <Card>
        <ChargeFields form={form} />
        <ChipField
          form={form}
          name="basis"
          label={t('fees.fields.basis')}
          options={BASES.map(value => ({
            value,
            label: t(`fees.generation.bases.${value}`),
          }))}
        />
        {form.values.basis === 'fixed' ? (
          <AmountField form={form} />
        ) : (
          <AmountField
            form={form}
            name="rateCentsPerM2"
            label={t('fees.fields.rate')}
          />
        )}
      </Card>
      <Card>
        <SelectField
          form={form}
          name="buildings"
          label={t('fees.fields.buildings')}
          placeholder={t('fees.generation.allBuildings')}
          options={useBuildingOptions()}
        />
        <CollectorField
          form={form}
          placeholder={t('fees.generation.usualCollector')}
        />
      </Card>
      {preview && (
        <GenerationPreviewSheet {...preview} onClose={() => setPreview(null)} />
      )}
    </Screen>
  );
}
