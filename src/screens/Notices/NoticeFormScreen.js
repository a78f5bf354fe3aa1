import {
  createNotice,
  editNotice,
} from '@estatecrew/domain/notices/notices.js';
import { useTranslation } from 'react-i18next';
import ChipField from '../../components/forms/ChipField.js';
import DateField from '../../components/forms/DateField.js';
import Field from '../../components/forms/Field.js';
import FieldRow from '../../components/forms/FieldRow.js';
import RecordFormScreen from '../../components/forms/RecordFormScreen.js';
import SelectField from '../../components/forms/SelectField.js';
import TextField from '../../components/forms/TextField.js';
import RecipientNote from '../../components/records/mail/RecipientNote.js';
import { useRecipientCounts } from '../../components/records/mail/useRecipientCounts.js';
import { useBuildingOptions } from '../../components/records/units/useBuildingOptions.js';
import Card from '../../components/ui/Card.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';
import { useToday } from '../../hooks/useToday.js';

const NoticeRecipients = ({ buildings }) => (
  <RecipientNote counts={useRecipientCounts({ kind: 'notice', buildings })} />
);

/** Edits the notice `id`, or posts one. */
export default function NoticeFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const today = useToday();
  const buildingOptions = useBuildingOptions();
  const form = useRecordForm({
    createCommand: createNotice,
    editCommand: editNotice,
    id: params.id,
    localId: params.localId,
    toValues: ({
      title = '',
      text = '',
      buildings = [],
      fromDate = today,
      toDate = null,
      sendsMail = false,
    }) => ({ title, text, buildings, fromDate, toDate, sendsMail }),
    toPayload: values => values,
  });
  const bindField = name => ({
    form,
    name,
    label: t(`notices.fields.${name}`),
  });
  const { buildings, sendsMail } = form.values;
  // A building of the notice may have been renamed since.
  const formerOptions = buildings
    .filter(name => !buildingOptions.some(({ value }) => value === name))
    .map(value => ({ value, label: value }));
  return (
    <RecordFormScreen
      form={form}
      title={
        form.record ? t('commands.editNotice') : t('commands.createNotice')
      }
      submitLabel={form.record ? undefined : t('notices.post')}
    >
      <Card>
        <TextField {...bindField('title')} />
        <TextField {...bindField('text')} multiline />
        {buildingOptions.length > 0 && (
          <SelectField
            {...bindField('buildings')}
            placeholder={t('notices.allBuildings')}
            options={[...formerOptions, ...buildingOptions]}
          />
        )}
        <Field hint={t('notices.datesHint')}>
          <FieldRow hasDates>
            <DateField {...bindField('fromDate')} />
            <DateField {...bindField('toDate')} isOptional />
          </FieldRow>
        </Field>
      </Card>
      {!params.id && buildingOptions.length > 0 && (
        <Card>
          <ChipField
            {...bindField('sendsMail')}
            options={[
              { value: false, label: t('notices.mailLater') },
              { value: true, label: t('notices.mailNow') },
            ]}
          />
          {sendsMail && <NoticeRecipients buildings={buildings} />}
        </Card>
      )}
    </RecordFormScreen>
  );
}
