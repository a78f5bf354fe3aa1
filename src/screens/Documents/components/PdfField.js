import { DomainError } from '@estatecrew/domain/core/errors.js';
import { MAX_UPLOAD_BYTES } from '@estatecrew/domain/core/media.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Field from '../../../components/forms/Field.js';
import ListRow from '../../../components/lists/ListRow.js';
import Button from '../../../components/ui/Button.js';
import IconButton from '../../../components/ui/IconButton.js';
import { usePlatform } from '../../../store/context.js';
import { describeError } from '../../../utils/errorText.js';
import { createLocalId } from '../../../utils/localIds.js';

/** Edits `pdf`, which is null or `{ name, fileKeys }` with one key. */
export default function PdfField({ form }) {
  const { t } = useTranslation();
  const { filePicker, photoStore } = usePlatform();
  const [pickError, setPickError] = useState(null);
  const { pdf } = form.values;

  async function storePdf() {
    const picked = await filePicker.pickPdf();
    if (picked?.size > MAX_UPLOAD_BYTES) {
      throw new DomainError(
        'pdf_too_large',
        `size ${picked.size} exceeds ${MAX_UPLOAD_BYTES}`,
      );
    }
    if (picked) {
      const key = createLocalId();
      await photoStore.save(key, picked.file);
      form.setValue('pdf', { name: picked.name, fileKeys: [key] });
      form.clearError('fileKeys');
    }
  }

  function choosePdf() {
    setPickError(null);
    form.waitForInput(storePdf()).catch(setPickError);
  }

  return (
    <Field
      label={t('documents.pdf')}
      hint={t('documents.filesHint')}
      error={
        pickError
          ? describeError(pickError)
          : form.values.photoKeys.length === 0 && form.getError('fileKeys')
      }
    >
      {pdf ? (
        <ListRow
          isFilled
          icon="document-text-outline"
          tone="red"
          title={pdf.name ?? t('documents.pdf')}
          accessory={
            <IconButton
              icon="close-circle"
              label={t('documents.removePdf')}
              onPress={() => form.setValue('pdf', null)}
            />
          }
        />
      ) : (
        <Button
          variant="pill"
          tone="blue"
          icon="document-attach-outline"
          label={t('documents.choosePdf')}
          onPress={choosePdf}
        />
      )}
    </Field>
  );
}
