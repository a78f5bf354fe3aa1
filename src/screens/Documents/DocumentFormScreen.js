import { MAX_PHOTO_COUNT } from '@estatecrew/domain/core/fields.js';
import {
  createDocument,
  editDocument,
} from '@estatecrew/domain/documents/commands.js';
import { isForStaff } from '@estatecrew/domain/documents/rules.js';
import { useTranslation } from 'react-i18next';
import DateField from '../../components/forms/DateField.js';
import RecordFormScreen from '../../components/forms/RecordFormScreen.js';
import SelectField from '../../components/forms/SelectField.js';
import TextField from '../../components/forms/TextField.js';
import PhotoField from '../../components/photos/PhotoField.js';
import { useDeviceOptions } from '../../components/records/checks/deviceOptions.js';
import { useContractorOptions } from '../../components/records/checks/useContractorOptions.js';
import Card from '../../components/ui/Card.js';
import InfoRow from '../../components/ui/InfoRow.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';
import { useRecord } from '../../store/context.js';
import PdfField from './components/PdfField.js';

function toValues({
  title = '',
  deviceId = null,
  contractorId = null,
  expiresOn = null,
  renewsId = null,
  fileKeys = [],
  photoKeys = [],
}) {
  const pdfKeys = fileKeys.filter(key => !photoKeys.includes(key));
  const pdf = pdfKeys.length > 0 ? { fileKeys: pdfKeys } : null;
  return { title, deviceId, contractorId, expiresOn, renewsId, photoKeys, pdf };
}

const toPayload = ({ pdf, ...values }) => ({
  ...values,
  fileKeys: [...(pdf?.fileKeys ?? []), ...values.photoKeys],
});

/** Edits the document `id`, renews `renewsId`, or adds one, for `deviceId` or `contractorId` if given. */
export default function DocumentFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const { id, localId, renewsId } = params;
  const { title, deviceId, contractorId } =
    useRecord('documents', renewsId) ?? params;
  const form = useRecordForm({
    createCommand: createDocument,
    editCommand: editDocument,
    id,
    localId,
    draftId: id ?? `new:${renewsId ?? deviceId ?? contractorId ?? ''}`,
    toValues: fields =>
      toValues({ title, deviceId, contractorId, renewsId, ...fields }),
    toPayload,
  });
  const bindField = name => ({
    form,
    name,
    label: t(`documents.fields.${name}`),
  });
  const ownerOptions = {
    deviceId: useDeviceOptions([form.values.deviceId]),
    contractorId: useContractorOptions(form.values.contractorId),
  };
  const newTitle = renewsId ? t('documents.renewTitle') : t('documents.new');
  return (
    <RecordFormScreen
      form={form}
      title={form.record ? t('documents.edit') : newTitle}
    >
      <Card>
        <TextField {...bindField('title')} />
        <DateField
          {...bindField('expiresOn')}
          isOptional
          hint={t('documents.expiryHint')}
        />
        {!form.record && (
          <>
            <PdfField form={form} />
            <PhotoField
              form={form}
              maxCount={MAX_PHOTO_COUNT - (form.values.pdf ? 1 : 0)}
            />
          </>
        )}
      </Card>
      <Card>
        {Object.entries(ownerOptions).map(
          ([name, options]) =>
            options.length > 0 && (
              <SelectField
                key={name}
                {...bindField(name)}
                isOptional
                options={options}
              />
            ),
        )}
        <InfoRow
          icon="eye-outline"
          text={
            isForStaff(form.values)
              ? t('documents.forStaff')
              : t('documents.forManagers')
          }
        />
      </Card>
    </RecordFormScreen>
  );
}
