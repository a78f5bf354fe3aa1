import { buildLabelFilter } from '@estatecrew/domain/checks/labels.js';
import {
  canCompleteTask,
  isTaskOpen,
} from '@estatecrew/domain/checks/rules.js';
import { runQuery } from '@estatecrew/domain/core/query.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setScannedDevice } from '../../../../components/records/checks/labelScans.js';
import Viewfinder from '../../../../components/records/checks/Viewfinder.js';
import Sheet from '../../../../components/sheets/Sheet.js';
import Note from '../../../../components/ui/Note.js';
import { useMember, useRecordMap } from '../../../../store/context.js';

/** Selects the one of `tasks` whose label is scanned. The camera may still see that of `ignoredDeviceId`. */
export default function RoundScanSheet({
  tasks,
  ignoredDeviceId,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const member = useMember();
  const devices = useRecordMap('devices');
  const [errorText, setErrorText] = useState(null);

  function handleScan(text) {
    const filter = buildLabelFilter(text);
    const [device] = runQuery(devices.values(), { filter });
    const task = tasks.find(({ deviceId }) => deviceId === device?.id);
    if (!device) {
      setErrorText(t('scan.unknownLabel'));
    } else if (device.id === ignoredDeviceId) {
      setErrorText(null);
    } else if (task?.doneAt) {
      setErrorText(t('rounds.alreadyChecked', { code: device.code }));
    } else if (!task || !isTaskOpen(task) || !canCompleteTask(task, member)) {
      setErrorText(t('rounds.notInRound', { code: device.code }));
    } else {
      setScannedDevice(device.id);
      onSelect(task);
      onClose();
    }
  }

  return (
    <Sheet
      title={t('rounds.scan')}
      subtitle={t('scan.subtitle')}
      onClose={onClose}
    >
      <Viewfinder onScan={handleScan} />
      {errorText && <Note role="alert" text={errorText} />}
    </Sheet>
  );
}
