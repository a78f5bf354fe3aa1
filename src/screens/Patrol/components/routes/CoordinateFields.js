import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import Button from '../../../../components/ui/Button.js';
import FieldRow from '../../../../components/forms/FieldRow.js';
import FormError from '../../../../components/forms/FormError.js';
import TextField from '../../../../components/forms/TextField.js';
import { useForm } from '../../../../hooks/forms/useForm.js';
import { usePermissionGate } from '../../../../hooks/usePermissionGate.js';
import { usePlatform } from '../../../../store/context.js';
import { readAccurateFix } from '../../utils/accurateFix.js';
import {
  formatCoordinates,
  splitCoordinates,
} from '../../utils/coordinates.js';

/** Edits the texts `lat` and `lng` below the form path `prefix`. */
export default function CoordinateFields({ form, prefix = '' }) {
  const { t } = useTranslation();
  const { locationProvider } = usePlatform();
  const { ensurePermission, permissionSheet } = usePermissionGate('location');
  const setTexts = texts =>
    Object.entries(texts).forEach(([name, text]) =>
      form.setValue(prefix + name, text),
    );
  const positionRequest = useForm({
    async onSubmit() {
      if (await ensurePermission()) {
        setTexts(formatCoordinates(await readAccurateFix(locationProvider)));
      }
    },
  });

  function changeText(name, text) {
    const isPasted =
      text.length > (form.getValue(prefix + name)?.length ?? 0) + 1;
    setTexts((isPasted && splitCoordinates(text)) || { [name]: text });
  }

  return (
    <>
      <FieldRow>
        {['lat', 'lng'].map(name => (
          <TextField
            key={name}
            form={form}
            name={prefix + name}
            label={t(`routes.coordinates.${name}`)}
            // The decimal keypad of iOS has no minus sign.
            keyboardType={
              Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation'
            }
            onChangeText={text => changeText(name, text)}
          />
        ))}
      </FieldRow>
      <Button
        variant="pill"
        tone="blue"
        icon="locate"
        label={t('routes.useMyPosition')}
        isBusy={positionRequest.isSubmitting}
        onPress={positionRequest.submit}
      />
      <FormError form={positionRequest} />
      {permissionSheet}
    </>
  );
}
