import { MANAGER, TECHNICIANS } from './callers.js';
import { defineRecord } from './readCases.js';
import { defineCase } from './requests.js';

async function createRound({ create, manager }) {
  const { id } = await create('/check-schedules', { frequency: 'daily' });
  return (await manager.get(`/check-rounds?scheduleId=${id}`))[0];
}

export const EQUIPMENT_CASES = [
  ...defineRecord('/check-rounds', 'a round', TECHNICIANS, createRound),
  defineCase('POST /check-rounds/:id/assign', MANAGER, async fixture => ({
    target: await createRound(fixture),
    body: { assigneeId: fixture.secondTechnician.id },
  })),
  defineCase(
    'POST /check-tasks/:id/attempts',
    TECHNICIANS,
    async ({ create }) => ({
      target: await create('/check-tasks'),
      body: { obstacle: 'no-access', note: 'Locked' },
    }),
  ),
  defineCase(
    'POST /devices/:id/review-maintenance',
    MANAGER,
    async ({ create }) => ({
      target: await create('/devices'),
    }),
  ),
];
