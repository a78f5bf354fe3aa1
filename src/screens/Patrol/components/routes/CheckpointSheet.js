import { checkpointSchema } from '@estatecrew/domain/patrol/routeCommands.js';
import { DEFAULT_RADIUS_M } from '@estatecrew/domain/patrol/rules.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/ui/Button.js';
import ChipField from '../../../../components/forms/ChipField.js';
import Sheet from '../../../../components/sheets/Sheet.js';
import TextField from '../../../../components/forms/TextField.js';
import { useForm } from '../../../../hooks/forms/useForm.js';
import { parseNumberText } from '../../../../utils/formNumbers.js';
import CoordinateFields from './CoordinateFields.js';
import {
  formatCoordinates,
  parseCoordinates,
} from '../../utils/coordinates.js';

/** Edits `checkpoint`, which is new unless `onRemove` is given. */
export default function CheckpointSheet({
  checkpoint,
  onSave,
  onRemove,
  onClose,
}) {
  const { t } = useTranslation();
  const form = useForm({
    schema: checkpointSchema,
    initialValues: {
      name: '',
      isIndoor: false,
      ...checkpoint,
      ...('lat' in checkpoint && formatCoordinates(checkpoint)),
      radiusM: String(checkpoint.radiusM ?? DEFAULT_RADIUS_M),
    },
    toPayload: values => ({
      ...values,
      ...parseCoordinates(values),
      radiusM: parseNumberText(values.radiusM, 'radiusM') ?? DEFAULT_RADIUS_M,
    }),
    onSubmit: onSave,
  });
  return (
    <Sheet
      title={onRemove ? t('routes.editCheckpoint') : t('routes.addCheckpoint')}
      form={form}
      onClose={onClose}
      footer={
        <>
          {onRemove && (
            <Button
              grow
              variant="secondary"
              tone="red"
              icon="trash-outline"
              label={t('routes.remove')}
              onPress={onRemove}
            />
          )}
          <Button grow={2} label={t('common.done')} onPress={form.submit} />
        </>
      }
    >
      <TextField form={form} name="name" label={t('routes.checkpointName')} />
      <CoordinateFields form={form} />
      <TextField
        form={form}
        name="radiusM"
        label={t('routes.radius')}
        inputMode="numeric"
      />
      <ChipField
        form={form}
        name="isIndoor"
        label={t('routes.method')}
        options={[
          { value: false, label: t('routes.outdoor') },
          { value: true, label: t('routes.indoor') },
        ]}
      />
    </Sheet>
  );
}
