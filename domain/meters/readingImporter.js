import { formatUnitLabel } from '../billing/rules.js';
import { defineDateField, defineObjectField } from '../core/fields.js';
import { createIdSequence } from '../core/ids.js';
import { foldText } from '../core/text.js';
import { fromLocalTime, getEarliest, toLocalDate } from '../core/time.js';
import { groupByKey, pickChanges, rejectRow } from '../imports/changes.js';
import { defineColumns } from '../imports/columns.js';
import { createDateParser } from '../imports/dates.js';
import { getToday } from '../ledger/entries.js';
import { findByValues, groupByField, loadByIds } from '../ledger/lookups.js';
import {
  ADDRESS_COLUMNS,
  completeAddress,
  rejectUnknownUnit,
} from '../units/importer.js';
import {
  createValueParser,
  loadImportState,
  METER_COLUMNS,
} from './importColumns.js';
import { auditMeter, hasSerialNo } from './meterCommands.js';
import { assertFit, openChain } from './readingChain.js';
import {
  ACTIVE_METER_FILTER,
  compareReadings,
  defineValueField,
  getRoundStart,
  isAccepted,
} from './rules.js';

const schema = defineObjectField({
  value: defineValueField(),
  date: defineDateField(),
});

const columns = defineColumns(schema, {
  ...ADDRESS_COLUMNS,
  ...METER_COLUMNS,
  value: {
    titleKey: 'meters.fields.value',
    aliases:
      'new reading|current reading|present reading|meter reading|closing reading|this month|current|本期读数|本月读数|本次读数|当前读数|抄表读数|止数|止码',
    excludedHeader: /prev|last|initial|opening|date|上[期月次]|日期/i,
    createParser: createValueParser,
    isKey: true,
  },
  date: {
    titleKey: 'meters.fields.date',
    aliases: 'reading date|date read|read on|抄表日期|抄表时间|日期',
    excludedHeader: /prev|last|上[期月次]/i,
    createParser: createDateParser,
  },
});

/** Lists the active meters of the row's unit or, if it names none, those with its serial number. */
function listCandidates(row, { directory, metersByUnit, metersBySerialNo }) {
  const { room, serialNo } = row.values;
  return room
    ? directory.listUnits(row).flatMap(({ id }) => metersByUnit.get(id) ?? [])
    : (metersBySerialNo.get(foldText(serialNo ?? '')) ?? []);
}

function findMeter(row, state) {
  const { room, serialNo } = row.values;
  if (room && !state.directory.findUnit(row)) {
    rejectUnknownUnit(row.values);
  }
  const chargeIds = state.listCharges(row.values).map(({ id }) => id);
  const [meter, otherMeter] = listCandidates(row, state).filter(
    each =>
      chargeIds.includes(each.chargeId) &&
      (!serialNo || hasSerialNo(each, serialNo)),
  );
  if (!meter || otherMeter) {
    rejectRow(
      meter ? 'meter_ambiguous' : 'meter_not_found',
      serialNo ? 'serialNo' : 'room',
    );
  }
  return meter;
}

/**
 * The stored reading that a row repeats or corrects: that of its day. A row without
 * a date also repeats any recent reading with its value, so a file imports once.
 */
function findReading(context, readings, { date, value }) {
  const { project } = context;
  const today = getToday(context);
  const stored = readings
    .filter(({ status }) => status !== 'discarded')
    .sort(compareReadings);
  const ofDay = stored.filter(
    ({ at }) => toLocalDate(at, project.timeZone) === (date ?? today),
  );
  const isRecent = ({ at }) => at >= getRoundStart(today, project);
  return (
    (date ? ofDay : stored).find(
      each => each.value === value && (date || isRecent(each)),
    ) ?? ofDay.filter(each => isAccepted(each) && !each.nextSerialNo).pop()
  );
}

export const readingImporter = {
  columns,
  keyField: 'value',
  previewFields: ['serialNo', 'value'],
  adaptTable: table => ({
    ...table,
    // A serial number alone names a meter.
    columns: columns.map(column =>
      column.field === 'room' && table.indexes.has('serialNo')
        ? { ...column, isKey: false }
        : column,
    ),
    finishRow: row =>
      row.values.value === null && row.errors.length === 0
        ? { ...row, skipReason: 'notRead' }
        : row,
  }),
  completeValues: values => (values.room ? completeAddress(values) : values),
  formatLabel: formatUnitLabel,
  getNote: (_values, { isJump }) => (isJump ? 'jump' : undefined),

  *loadState(context, { rows }) {
    const earliestDate = rows
      .flatMap(({ values }) => values.date ?? [])
      .reduce(getEarliest, getToday(context));
    const meters = [];
    yield* context.records.forEachBatch(
      'meters',
      { filter: ACTIVE_METER_FILTER, limit: 2000 },
      function* collectMeters(batch) {
        meters.push(...batch);
      },
    );
    return {
      ...(yield* loadImportState(context)),
      earliestAt: getRoundStart(earliestDate, context.project),
      metersByUnit: groupByField(meters, 'unitId'),
      metersBySerialNo: groupByKey(meters, each => foldText(each.serialNo)),
      // By meter: a preview cannot read again what an earlier batch wrote.
      chains: new Map(),
    };
  },
  *loadMatcher(context, rows, state) {
    const meters = rows
      .filter(({ isSummary }) => !isSummary)
      .flatMap(row => listCandidates(row, state));
    const listValues = field => meters.map(meter => meter[field]);
    const units = yield* loadByIds(context, 'units', listValues('unitId'));
    const readingsByMeter = groupByField(
      yield* findByValues(
        context,
        'meterReadings',
        'meterId',
        listValues('id'),
        { at: { gte: state.earliestAt } },
      ),
      'meterId',
    );
    const createReadingId = createIdSequence(context.createId());
    return row => {
      if (row.isSummary) {
        return {};
      }
      const meter = findMeter(row, state);
      const readings = readingsByMeter.get(meter.id) ?? [];
      if (!state.chains.has(meter.id)) {
        state.chains.set(meter.id, openChain(context, meter, readings));
      }
      const record = findReading(context, readings, row.values);
      return {
        key:
          record?.id ?? `${meter.id} ${row.values.date ?? getToday(context)}`,
        id: createReadingId(),
        label: `${formatUnitLabel(units.get(meter.unitId))} · ${meter.name}`,
        chain: state.chains.get(meter.id),
        meter,
        record,
      };
    };
  },
  createRecord(context, values, { id, chain }) {
    const today = getToday(context);
    const date = values.date ?? today;
    if (date > today) {
      rejectRow('paid_in_future', 'date');
    }
    const draft = chain.draftReading({
      id,
      value: values.value,
      at:
        date === today
          ? context.at
          : fromLocalTime(date, '12:00', context.project.timeZone),
    });
    assertFit(draft, 'value');
    return chain.addReading(draft);
  },
  listChanges: (_context, values, { record }) =>
    pickChanges(record, values, ['value']),
  *updateRecord(context, changes, { record, chain, meter }) {
    chain.correctReading(record, changes);
    yield* auditMeter(context, 'readingCorrected', meter, {
      previousValue: record.value,
      ...changes,
    });
  },
};
