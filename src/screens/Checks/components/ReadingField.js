import {
  formatReading,
  getReadingKey,
  keepLatestReadings,
  listQuantities,
  listReadings,
} from '@estatecrew/domain/checks/answers.js';
import { toLocalDate } from '@estatecrew/domain/core/time.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../hooks/useRecords.js';
import { useProject, useRecord } from '../../../store/context.js';
import { formatDate } from '../../../utils/dates.js';
import { describeError } from '../../../utils/errorText.js';
import { joinParts } from '../../../utils/text.js';
import { describeLimits } from '../../../components/records/checks/checkText.js';
import DecimalField from './DecimalField.js';

/** A device carries its latest readings, since the task that took one may have left the cache. */
function usePreviousReading({ deviceId, areaId, items }, item) {
  const key = getReadingKey(
    listQuantities(items).find(({ id }) => id === item.id),
  );
  const storedReadings = useRecord('devices', deviceId)?.lastReadings;
  const doneTasks = useRecords('checkTasks', {
    filter: { deviceId, areaId: deviceId ? undefined : areaId, status: 'done' },
  });
  return useMemo(
    () =>
      keepLatestReadings([
        ...(storedReadings ?? []),
        ...doneTasks.flatMap(listReadings),
      ]).find(reading => getReadingKey(reading) === key),
    [storedReadings, doneTasks, key],
  );
}

export default function ReadingField({
  task,
  item,
  label,
  errorCode,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const previous = usePreviousReading(task, item);
  return (
    <DecimalField
      {...fieldProps}
      inputLabel={label}
      error={errorCode && describeError({ code: errorCode })}
      hint={joinParts(
        describeLimits(item),
        previous &&
          t('checks.previousReading', {
            reading: formatReading(previous.value, item.unit),
            date: formatDate(toLocalDate(previous.at, timeZone)),
          }),
      )}
    />
  );
}
