import { t } from 'i18next';
import { openScreen } from '../../../utils/navigate.js';
import { getMeterTitle } from './meterText.js';

const describeFields = (record, names) =>
  Object.fromEntries(
    names
      .filter(name => (record[name] ?? null) !== null)
      .map(name => [t(`meters.fields.${name}`), String(record[name])]),
  );

const listLines = payload =>
  Object.entries(
    describeFields(payload, [
      'value',
      'nextValue',
      'finalValue',
      'serialNo',
      'initialValue',
    ]),
  ).map(fact => fact.join(': '));

export const QUEUE_DESCRIPTIONS = [
  {
    entity: 'meters',
    describeItem: ({ payload, seenRecord }, { records }) => ({
      subtitle: getMeterTitle(records, seenRecord ?? payload),
      lines: listLines(payload),
    }),
    describeRecord: meter => ({
      ...describeFields(meter, ['serialNo', 'initialValue']),
      [t('meters.states.archived')]: t(`booleans.${Boolean(meter.archivedAt)}`),
    }),
    editItem: ({ op, localId }) =>
      ['createMeter', 'editMeter'].includes(op) &&
      openScreen('MeterForm', { localId }),
  },
  {
    entity: 'meterReadings',
    describeItem: ({ payload, seenRecord }, { records }) => ({
      subtitle: getMeterTitle(records, records.meters.get(seenRecord.meterId)),
      lines: listLines({ value: seenRecord.value, ...payload }),
    }),
    describeRecord: reading => ({
      ...describeFields(reading, ['value', 'nextValue']),
      [t('meters.fields.status')]: t(`meters.statuses.${reading.status}`),
    }),
  },
];
