import { formatUnitLabel } from '@estatecrew/domain/billing/rules.js';
import { charges } from '@estatecrew/domain/charges/charges.js';
import {
  createChargeOverride,
  editChargeOverride,
} from '@estatecrew/domain/charges/overrides.js';
import { createScopeTest } from '@estatecrew/domain/charges/rules.js';
import { toMonth } from '@estatecrew/domain/core/months.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FieldRow from '../../components/forms/FieldRow.js';
import RecordFormScreen from '../../components/forms/RecordFormScreen.js';
import SelectField from '../../components/forms/SelectField.js';
import TextField from '../../components/forms/TextField.js';
import RecordLoader from '../../components/layout/RecordLoader.js';
import UnitField from '../../components/records/units/UnitField.js';
import ConfirmSheet from '../../components/sheets/ConfirmSheet.js';
import Card from '../../components/ui/Card.js';
import Note from '../../components/ui/Note.js';
import { useDispatchEach } from '../../hooks/forms/useDispatchEach.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { useRecord } from '../../store/context.js';
import { parseNumberText, toNumberText } from '../../utils/formNumbers.js';
import { goBack } from '../../utils/navigate.js';
import { joinParts } from '../../utils/text.js';

function OverrideForm({ params: { id, localId, chargeId, unitId } }) {
  const { t } = useTranslation();
  const period = toMonth(useToday());
  const dispatchEach = useDispatchEach();
  const [isRemoving, setIsRemoving] = useState(false);
  const activeCharges = useRecords('charges', charges.buildListQuery({}));
  const form = useRecordForm({
    createCommand: createChargeOverride,
    editCommand: editChargeOverride,
    id,
    localId,
    draftId: id ?? unitId ?? chargeId,
    toValues: fields => ({
      chargeId: fields.chargeId ?? chargeId,
      unitId: fields.unitId ?? unitId,
      quantity: toNumberText(fields.quantity),
      discountPercent: toNumberText(fields.discountPercent),
      fromPeriod: fields.fromPeriod ?? null,
      toPeriod: fields.toPeriod ?? null,
      reason: fields.reason ?? '',
    }),
    toPayload: ({ seenRecord, ...values }) => ({
      ...values,
      quantity: parseNumberText(values.quantity, 'quantity'),
      discountPercent: parseNumberText(
        values.discountPercent,
        'discountPercent',
      ),
    }),
  });
  const charge = useRecord('charges', form.values.chargeId);
  const unit = useRecord('units', form.values.unitId);
  const bindOptional = name => ({
    form,
    name,
    label: t(`charges.fields.${name}`),
    isOptional: true,
  });
  const monthProps = {
    hint: t('fees.bills.periodHint', { example: period }),
    keyboardType: 'numbers-and-punctuation',
  };
  return (
    <RecordFormScreen
      form={form}
      title={t('screens.OverrideForm')}
      subtitle={joinParts(unit && formatUnitLabel(unit), charge?.name)}
      actions={[
        form.record && {
          icon: 'trash-outline',
          label: t('charges.removeOverride'),
          onPress: () => setIsRemoving(true),
        },
      ]}
    >
      <Card>
        {!form.record && (
          <>
            <SelectField
              form={form}
              name="chargeId"
              label={t('screens.Charge')}
              options={activeCharges.map(each => ({
                value: each.id,
                label: each.name,
              }))}
            />
            <UnitField form={form} />
          </>
        )}
        {charge && unit && !createScopeTest(charge)(unit) && (
          <Note text={t('charges.outOfScope')} />
        )}
        <FieldRow>
          <TextField {...bindOptional('quantity')} inputMode="decimal" />
          <TextField {...bindOptional('discountPercent')} inputMode="decimal" />
        </FieldRow>
        <FieldRow>
          <TextField {...bindOptional('fromPeriod')} {...monthProps} />
          <TextField {...bindOptional('toPeriod')} {...monthProps} />
        </FieldRow>
        <TextField
          form={form}
          name="reason"
          label={t('fees.fields.reason')}
          hint={t('charges.hints.reason')}
        />
      </Card>
      {isRemoving && (
        <ConfirmSheet
          isDestructive
          title={t('charges.removeOverride')}
          message={t('charges.removeOverrideMessage')}
          confirmLabel={t('charges.removeOverride')}
          onConfirm={() =>
            dispatchEach(editChargeOverride, [form.record], {
              isArchived: true,
            }).then(goBack)
          }
          onClose={() => setIsRemoving(false)}
        />
      )}
    </RecordFormScreen>
  );
}

export default function OverrideFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      entity="chargeOverrides"
      id={params.id}
      title={t('screens.OverrideForm')}
    >
      {() => <OverrideForm params={params} />}
    </RecordLoader>
  );
}
