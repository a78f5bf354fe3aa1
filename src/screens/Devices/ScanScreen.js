import { buildLabelFilter } from '@estatecrew/domain/checks/labels.js';
import { createFieldError } from '@estatecrew/domain/core/errors.js';
import {
  defineObjectField,
  defineStringField,
} from '@estatecrew/domain/core/fields.js';
import { runQuery } from '@estatecrew/domain/core/query.js';
import { parseLabelText } from '@estatecrew/domain/patrol/labels.js';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import Note from '../../components/ui/Note.js';
import Row from '../../components/layout/Row.js';
import Screen from '../../components/layout/Screen.js';
import TextField from '../../components/forms/TextField.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { useForm } from '../../hooks/forms/useForm.js';
import { openRecord, openScreen } from '../../utils/navigate.js';
import { useAppStore, useRecordMap } from '../../store/context.js';
import { selectActiveRun } from '../../store/patrolSelectors.js';
import { describeError } from '../../utils/errorText.js';
import { useRecordCheckIn } from '../../hooks/useRecordCheckIn.js';
import { setScannedDevice } from '../../components/records/checks/labelScans.js';
import Viewfinder from '../../components/records/checks/Viewfinder.js';

const codeSchema = defineObjectField({ code: defineStringField().required() });

/** Checks in at a checkpoint's label, and gives any other text to `openDevice`. */
function LabelReader({ openDevice }) {
  const { t } = useTranslation();
  const run = useAppStore(selectActiveRun);
  const { recordScan } = useRecordCheckIn(run);
  const [errorText, setErrorText] = useState(null);
  const handleScan = useAction(async text => {
    if (parseLabelText(text)) {
      await recordScan(text).then(
        () => openRecord('patrolRuns', run.id),
        error => setErrorText(describeError(error)),
      );
    } else if (!openDevice(text, { isScanned: true })) {
      setErrorText(t('scan.unknownLabel'));
    }
  });
  return (
    <>
      <Viewfinder onScan={handleScan} />
      {errorText && <Note role="alert" text={errorText} />}
    </>
  );
}

export default function ScanScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const devices = useRecordMap('devices');

  /** Returns whether `text` is the label or the code of a device. */
  function openDevice(text, { isScanned } = {}) {
    const [device] = runQuery(devices.values(), {
      filter: buildLabelFilter(text),
    });
    if (device) {
      setScannedDevice(isScanned ? device.id : null);
      openRecord('devices', device.id);
    }
    return Boolean(device);
  }

  const form = useForm({
    schema: codeSchema,
    initialValues: { code: '' },
    onSubmit({ code }) {
      if (!openDevice(code)) {
        throw createFieldError(
          'device_code_unknown',
          'code',
          `no device has code ${code}`,
        );
      }
      form.setValue('code', '');
    },
  });

  return (
    <Screen title={t('screens.Scan')} subtitle={t('scan.subtitle')}>
      {isFocused && <LabelReader openDevice={openDevice} />}
      <Card>
        <TextField
          form={form}
          name="code"
          label={t('scan.code')}
          hint={t('scan.codeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <Row>
          <Button
            grow
            variant="secondary"
            label={t('scan.allDevices')}
            onPress={() => openScreen('Devices')}
          />
          <Button
            grow
            icon="arrow-forward"
            label={t('scan.open')}
            onPress={form.submit}
          />
        </Row>
      </Card>
    </Screen>
  );
}
