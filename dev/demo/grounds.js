import { createCheckTask } from '@estatecrew/domain/checks/taskCommands.js';
import { addDays, toLocalDate } from '@estatecrew/domain/core/time.js';
import { createOrder } from '@estatecrew/domain/orders/commands.js';

/** Gives the groundskeeper a rectification and a check. */
export async function seedGrounds({
  now,
  project,
  users,
  areaIds,
  listRecords,
  runCommand,
}) {
  const assignment = {
    assigneeId: users.groundskeeper.id,
    areaId: areaIds['East garden'],
  };
  const [template] = await listRecords('templates', {
    filter: { name: { contains: 'Grounds' } },
  });
  await runCommand('inspector', now, createOrder, {
    ...assignment,
    type: 'quality-rectify',
    title: 'Hedge overhangs the footpath',
    priority: 'low',
  });
  await runCommand('manager', now, createCheckTask, {
    ...assignment,
    templateId: template.id,
    dueDate: addDays(toLocalDate(now, project.timeZone), 1),
  });
}
