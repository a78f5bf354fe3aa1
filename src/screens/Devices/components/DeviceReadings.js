import {
  getReadingKey,
  keepLatestReadings,
  listReadings,
} from '@estatecrew/domain/checks/answers.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/ui/Card.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useRecord } from '../../../store/context.js';
import ReadingChart from './ReadingChart.js';

function DeviceReadings({ deviceId }) {
  const { t } = useTranslation();
  const taskReadings = useRecords('checkTasks', {
    filter: { deviceId, status: 'done' },
    sort: ['doneAt', 'id'],
  }).flatMap(listReadings);
  const storedReadings = useRecord('devices', deviceId)?.lastReadings ?? [];
  const taskKeys = new Set(taskReadings.map(getReadingKey));
  const readings = [
    ...taskReadings,
    ...keepLatestReadings(storedReadings).filter(
      reading => !taskKeys.has(getReadingKey(reading)),
    ),
  ];
  const keys = readings.map(getReadingKey);
  return (
    readings.length > 0 && (
      <Card title={t('devices.readings')} icon="analytics">
        {[...new Set(keys)].map(key => (
          <ReadingChart
            key={key}
            readings={readings.filter((_reading, index) => keys[index] === key)}
          />
        ))}
      </Card>
    )
  );
}

export default memo(DeviceReadings);
