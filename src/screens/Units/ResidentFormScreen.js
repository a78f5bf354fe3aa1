import {
  canManageFees,
  formatUnitLabel,
} from '@estatecrew/domain/billing/rules.js';
import {
  createResident,
  editResident,
} from '@estatecrew/domain/units/residentCommands.js';
import { RESIDENT_ROLES } from '@estatecrew/domain/units/residents.js';
import { useTranslation } from 'react-i18next';
import ChipField from '../../components/forms/ChipField.js';
import DateField from '../../components/forms/DateField.js';
import RecordFormScreen from '../../components/forms/RecordFormScreen.js';
import TextField from '../../components/forms/TextField.js';
import RecordLoader from '../../components/layout/RecordLoader.js';
import UnitField from '../../components/records/units/UnitField.js';
import Card from '../../components/ui/Card.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';
import { useMember, useRecord } from '../../store/context.js';
import { joinParts } from '../../utils/text.js';
import ContactFields from './components/ContactFields.js';
import OwnerEditQuestion, {
  assertOwnerEditChosen,
} from './components/OwnerEditQuestion.js';

const OWNER_FIELDS = { name: 'name', phone: 'phone', email: 'email' };

function toPayload(values) {
  const { unitId, role, name, phone, email, fromDate, toDate } = values;
  if (values.isPrimary) {
    assertOwnerEditChosen(values, 'name');
  }
  return { unitId, role, name, phone, email, fromDate, toDate };
}

function ResidentForm({ id, unitId, localId }) {
  const { t } = useTranslation();
  const canManage = canManageFees(useMember());
  const form = useRecordForm({
    createCommand: createResident,
    editCommand: editResident,
    id,
    localId,
    draftId: id ?? unitId,
    toValues: fields => ({ unitId, role: 'tenant', ...fields }),
    toPayload,
    savedMessage: t('unitResidents.saved'),
  });
  const { record: resident, values } = form;
  const unit = useRecord('units', values.unitId);
  const command = resident ? editResident : createResident;
  const isPrimary = resident?.isPrimary;
  const getFieldProps = name => ({
    form,
    name,
    label: t(`unitResidents.fields.${name}`),
  });

  return (
    <RecordFormScreen
      title={t(`commands.${command.name}`)}
      subtitle={joinParts(unit && formatUnitLabel(unit), resident?.name)}
      form={form}
    >
      <Card>
        {!resident && !unitId && <UnitField form={form} />}
        {canManage && !isPrimary && (
          <ChipField
            {...getFieldProps('role')}
            hint={t(`unitResidents.roleHints.${values.role}`)}
            options={RESIDENT_ROLES.map(value => ({
              value,
              label: t(`unitResidents.roles.${value}`),
            }))}
          />
        )}
        {canManage && (
          <TextField {...getFieldProps('name')} autoCapitalize="words" />
        )}
        {isPrimary && (
          <OwnerEditQuestion form={form} unit={unit} fields={OWNER_FIELDS} />
        )}
        <ContactFields form={form} />
      </Card>
      {canManage && (
        <Card>
          <DateField {...getFieldProps('fromDate')} isOptional />
          {!isPrimary && (
            <DateField
              {...getFieldProps('toDate')}
              isOptional
              hint={t('unitResidents.toDateHint')}
            />
          )}
        </Card>
      )}
    </RecordFormScreen>
  );
}

export default function ResidentFormScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      entity="residents"
      id={params?.id}
      title={t('screens.ResidentForm')}
    >
      {() => <ResidentForm {...params} />}
    </RecordLoader>
  );
}
