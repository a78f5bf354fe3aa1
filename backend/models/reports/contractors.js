const compileMilliseconds = interval =>
  `round(date_part('epoch', ${interval}) * 1000)`;

// `counted_from` leaves out the time before the period, and that of the device's earlier faults.
const FAULTS = `(
  SELECT *, greatest(created_at, $startAt, max(ended_at) OVER (
    PARTITION BY device_id ORDER BY created_at, id ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING)) AS counted_from
  FROM (
    SELECT project_id, id, device_id, created_at, coalesce(service_restored_at, completed_at, $now) AS ended_at
    FROM orders
    WHERE project_id = $projectId AND device_id IS NOT NULL AND created_at < $endAt AND status <> 'Cancelled'
      AND (type = 'equipment-repair' OR contractor_id IS NOT NULL)) AS repairs
  WHERE ended_at >= $startAt) AS faults`;

const downtime = {
  table: FAULTS,
  sortColumn: 'created_at',
  figures: {
    faults: {},
    downtimeMs: {
      value: `greatest(0, ${compileMilliseconds('least(ended_at, $endAt) - counted_from')})`,
    },
  },
  dimensions: { device: { key: 'device_id' } },
};

const defineTimeSinceCall = column => ({
  condition: `${column} IS NOT NULL`,
  value: compileMilliseconds(`${column} - contractor_called_at`),
});

const contractors = {
  table: 'orders',
  scope:
    'contractor_called_at >= $startAt AND contractor_called_at < $endAt AND merged_into_id IS NULL',
  sortColumn: 'contractor_called_at',
  figures: {
    calls: {},
    arrivals: { condition: 'contractor_arrived_at IS NOT NULL' },
    restorations: { condition: 'service_restored_at IS NOT NULL' },
    totalArrivalMs: defineTimeSinceCall('contractor_arrived_at'),
    totalRestoreMs: defineTimeSinceCall('service_restored_at'),
  },
  dimensions: { contractor: { key: 'contractor_id' } },
};

export default { downtime, contractors };
