import { isManager, ROLES } from '@estatecrew/domain/core/roles.js';
import { createLogEntry } from '@estatecrew/domain/logbook/commands.js';
import {
  DEFAULT_KEY_HOURS,
  isNoteOrIncident,
  LOG_KINDS,
} from '@estatecrew/domain/logbook/rules.js';
import { useTranslation } from 'react-i18next';
import ChipField from '../../components/forms/ChipField.js';
import DateField from '../../components/forms/DateField.js';
import Field from '../../components/forms/Field.js';
import FieldRow from '../../components/forms/FieldRow.js';
import RecordFormScreen from '../../components/forms/RecordFormScreen.js';
import TextField from '../../components/forms/TextField.js';
import PhotoField from '../../components/photos/PhotoField.js';
import Card from '../../components/ui/Card.js';
import InfoRow from '../../components/ui/InfoRow.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';
import { useToday } from '../../hooks/useToday.js';
import {
  useMember,
  useProject,
  useRecordMap,
  useWorkspace,
} from '../../store/context.js';
import UnitSearchField from './components/UnitSearchField.js';
import { toEntryPayload, toEntryValues } from './utils/entryForm.js';
import { listKindOptions } from './utils/entryText.js';

function NameField({ form, ...props }) {
  const { t } = useTranslation();
  const { kind } = form.values;
  return (
    <TextField
      {...props}
      form={form}
      name="personName"
      label={t(`logbook.nameLabels.${kind}`)}
      isOptional={kind !== 'visitor'}
      autoCapitalize="words"
      autoComplete="off"
    />
  );
}

function DetailsField({ form, ...props }) {
  const { t } = useTranslation();
  const { kind } = form.values;
  return (
    <TextField
      {...props}
      form={form}
      name="text"
      label={t(`logbook.textLabels.${kind}`)}
      isOptional={
        ['visitor', 'parcel'].includes(kind) && !form.getError('text')
      }
      multiline={isNoteOrIncident(form.values)}
      autoComplete="off"
    />
  );
}

function DueFields({ form }) {
  const { t } = useTranslation();
  return (
    <Field hint={t('logbook.dueHint', { hours: DEFAULT_KEY_HOURS })}>
      <FieldRow hasDates>
        <TextField
          form={form}
          name="dueTime"
          label={t('logbook.dueTime')}
          placeholder="17:00"
          keyboardType="numbers-and-punctuation"
        />
        <DateField
          form={form}
          name="dueDate"
          label={t('logbook.dueDate')}
          isOptional
          minimumDate={useToday()}
        />
      </FieldRow>
    </Field>
  );
}

function RolesField({ form }) {
  const { t } = useTranslation();
  return (
    isManager(useMember()) && (
      <ChipField
        form={form}
        name="addressedRoles"
        label={t('logbook.addressTo')}
        hint={t('logbook.addressHint')}
        isOptional
        options={ROLES.map(value => ({ value, label: t(`roles.${value}`) }))}
      />
    )
  );
}

// The first field of a kind takes the focus.
const FIELDS_BY_KIND = {
  visitor: [NameField, UnitSearchField, DetailsField],
  parcel: [UnitSearchField, NameField, DetailsField],
  key: [DetailsField, NameField, DueFields, UnitSearchField],
  incident: [DetailsField, UnitSearchField],
  note: [DetailsField, RolesField, UnitSearchField],
};

/** Logs an entry that starts as `kind`, or edits the rejected entry `localId`. */
export default function NewLogEntryScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const { getNow } = useWorkspace();
  const { timeZone, visitorRetentionDays } = useProject();
  const hasUnits = useRecordMap('units').size > 0;
  const hasKind = LOG_KINDS.includes(params.kind);
  const form = useRecordForm({
    createCommand: createLogEntry,
    localId: params.localId,
    draftId: hasKind ? params.kind : 'new',
    toValues: fields =>
      toEntryValues(
        { kind: hasKind ? params.kind : 'note', ...fields },
        timeZone,
      ),
    toPayload: values => toEntryPayload(values, timeZone, getNow()),
    savedMessage: t('logbook.logged'),
  });
  const { kind } = form.values;
  return (
    <RecordFormScreen form={form} title={t(`logbook.newTitles.${kind}`)}>
      <Card>
        {!hasKind && (
          <ChipField
            form={form}
            name="kind"
            label={t('logbook.columns.kind')}
            options={listKindOptions()}
          />
        )}
        {FIELDS_BY_KIND[kind]
          .filter(EntryField => hasUnits || EntryField !== UnitSearchField)
          .map((EntryField, index) => (
            <EntryField
              key={kind + index}
              form={form}
              autoFocus={index === 0}
            />
          ))}
        <PhotoField form={form} isOptional />
        <InfoRow
          icon="shield-checkmark-outline"
          text={
            kind === 'visitor' &&
            t('logbook.erasure', { count: visitorRetentionDays })
          }
        />
      </Card>
    </RecordFormScreen>
  );
}
