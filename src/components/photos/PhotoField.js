import { MAX_PHOTO_COUNT } from '@estatecrew/domain/core/fields.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.js';
import { describeError } from '../../utils/errorText.js';
import Button from '../ui/Button.js';
import Field from '../forms/Field.js';
import PhotoGrid from './PhotoGrid.js';
import Row from '../layout/Row.js';

/** Edits a list of photo keys. `name` must end in `photoKeys`, which is how the queue finds them. */
export default function PhotoField({
  form,
  name = 'photoKeys',
  maxCount = MAX_PHOTO_COUNT,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { pickPhotos, permissionSheet } = usePhotoPicker();
  const [isPicking, setIsPicking] = useState(false);
  const [pickError, setPickError] = useState(null);
  const photoKeys = form.getValue(name) ?? [];

  async function addPhotos(source) {
    setPickError(null);
    setIsPicking(true);
    try {
      await form.waitForInput(
        pickPhotos(source, maxCount - photoKeys.length).then(addedKeys =>
          form.setValue(name, [...photoKeys, ...addedKeys]),
        ),
      );
    } catch (error) {
      setPickError(error);
    }
    setIsPicking(false);
  }

  return (
    <Field
      label={t('photos.label')}
      {...fieldProps}
      error={pickError ? describeError(pickError) : form.getError(name)}
    >
      <PhotoGrid
        photoKeys={photoKeys}
        onRemove={removedKey =>
          form.setValue(
            name,
            photoKeys.filter(key => key !== removedKey),
          )
        }
      />
      {photoKeys.length < maxCount && (
        <Row>
          <Button
            grow
            variant="pill"
            tone="blue"
            icon="camera-outline"
            label={t('photos.take')}
            disabled={isPicking}
            onPress={() => addPhotos('camera')}
          />
          <Button
            grow
            variant="pill"
            tone="blue"
            icon="images-outline"
            label={t('photos.choose')}
            disabled={isPicking}
            onPress={() => addPhotos('library')}
          />
        </Row>
      )}
      {permissionSheet}
    </Field>
  );
}
