const defineInterval = (column, thresholds) => ({
  key: `($intervalDates::date[])[width_bucket(${column}, ${thresholds})]`,
});
export const defineInstantInterval = column =>
  defineInterval(column, '$intervalStarts::timestamptz[]');
export const defineDateInterval = column =>
  defineInterval(column, '$intervalDates::date[]');

/** The figures of an on-time rate. `rated` records are either on time or late. */
export const defineTimeliness = (onTime, late) => ({
  onTime: { condition: onTime },
  late: { condition: late },
  rated: { condition: `(${onTime}) OR (${late})` },
});
