import {
  DEVICE_OBSTACLES,
  recordCheckAttempt,
} from '@estatecrew/domain/checks/attempts.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/forms/TextField.js';
import Row from '../../../components/layout/Row.js';
import PhotoField from '../../../components/photos/PhotoField.js';
import { formatPlace } from '../../../components/records/checks/checkText.js';
import FormSheet from '../../../components/sheets/FormSheet.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import { useCommandForm } from '../../../hooks/forms/useCommandForm.js';
import { showToast } from '../../../store/toasts.js';
import { joinParts } from '../../../utils/text.js';

function ObstacleSheet({ task, obstacle, onDone, onClose }) {
  const { t } = useTranslation();
  const form = useCommandForm(recordCheckAttempt, {
    recordId: task.id,
    draftKey: `checkAttempt:${obstacle}:${task.id}`,
    initialValues: { obstacle, note: null, photoKeys: [] },
    onDone() {
      onClose();
      showToast(t('checks.attemptRecorded'));
      onDone?.();
    },
  });
  return (
    <FormSheet
      title={t(`checks.obstacles.${obstacle}`)}
      subtitle={joinParts(task.deviceCode, formatPlace(task))}
      submitLabel={t('checks.tellManager')}
      form={form}
      onClose={onClose}
    >
      <AppText>{t('checks.obstacleHint')}</AppText>
      <TextField
        form={form}
        name="note"
        label={t('checks.itemNote')}
        isOptional
      />
      <PhotoField form={form} isOptional />
    </FormSheet>
  );
}

/** Records why `task` could not be done. Only a device can be missing. */
export default function ObstacleButtons({ task, onDone }) {
  const { t } = useTranslation();
  const [obstacle, setObstacle] = useState(null);
  return (
    <Row>
      {(task.deviceId ? DEVICE_OBSTACLES : ['no-access']).map(value => (
        <Button
          key={value}
          grow
          variant="pill"
          label={t(`checks.obstacles.${value}`)}
          onPress={() => setObstacle(value)}
        />
      ))}
      {obstacle && (
        <ObstacleSheet
          task={task}
          obstacle={obstacle}
          onDone={onDone}
          onClose={() => setObstacle(null)}
        />
      )}
    </Row>
  );
}
