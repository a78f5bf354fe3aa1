export { refuseRollback as down } from './support/recordTable.js';

export const up = knex =>
  knex.raw(`
    ALTER TABLE devices ADD fault_reported_at timestamptz;
    UPDATE devices SET fault_reported_at = faults.created_at
    FROM (SELECT project_id, device_id, min(created_at) AS created_at FROM orders
          WHERE closed_at IS NULL AND status <> 'Completed' AND type <> 'complaint'
          GROUP BY project_id, device_id) AS faults
    WHERE (devices.project_id, devices.id) = (faults.project_id, faults.device_id);
  `);
