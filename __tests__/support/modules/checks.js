import { addMilliseconds, DAY_MS } from '@estatecrew/domain/core/time.js';
import { createTestClient } from '../apiClient.js';

export const PUMP = {
  code: 'PUMP-002',
  name: 'Booster pump 2',
  category: 'Water pump',
  locationText: 'Tower 1, pump room B2',
};

export const getDaysAgo = ({ clock }, dayCount) =>
  addMilliseconds(clock.getNow(), -dayCount * DAY_MS);

/** Creates a template of `kind` with a pass/fail item and a reading allowed from 0.3 to 0.6. */
export const createTemplate = (manager, kind = 'equipment-inspection') =>
  manager.post('/templates', {
    kind,
    name: 'Short check',
    items: [
      { label: 'No leaks', answer: 'passfail' },
      { label: 'Pressure', answer: 'number', min: 0.3, max: 0.6, unit: 'MPa' },
    ],
  });

export async function createTask(manager, { kind, ...fields } = {}) {
  const template = await createTemplate(manager, kind);
  return manager.post('/check-tasks', { templateId: template.id, ...fields });
}

/** A passing answer for each item, merged with the entry of `overrides` at the item's index. */
export const buildAnswers = ({ items }, overrides = {}) =>
  items.map(({ id, answer, min, max }, index) => ({
    itemId: id,
    value: answer === 'number' ? String(min ?? max ?? 1) : 'pass',
    ...overrides[index],
  }));

/** Resolves to the `{ status, body }` of completing `task`. */
export const requestCompletion = (client, task, overrides, fields) =>
  client.request('POST', `/check-tasks/${task.id}/complete`, {
    version: task.version,
    answers: buildAnswers(task, overrides),
    ...fields,
  });

export const editRecord = (client, path, { id, version }, fields) =>
  client.patch(`${path}/${id}`, { version, ...fields });

/** Creates pumps with the codes PUMP-1 to PUMP-`count`. */
export const createDevices = (manager, count, fields) =>
  Promise.all(
    Array.from({ length: count }, (_value, index) =>
      manager.post('/devices', {
        ...PUMP,
        code: `PUMP-${index + 1}`,
        ...fields,
      }),
    ),
  );

/** Creates a daily schedule for the category of PUMP. */
export async function createSchedule(manager, fields) {
  const template = await createTemplate(manager);
  return manager.post('/check-schedules', {
    templateId: template.id,
    frequency: 'daily',
    scope: 'category',
    category: 'water PUMP',
    ...fields,
  });
}

/** Sets the clock to `now`, and returns `client` with a token that is valid then. */
export async function signInAt({ server, manager }, now, client = manager) {
  server.clock.setNow(now, { isFrozen: true });
  const accessToken = await server.services.tokens.issueToken(client.id);
  return createTestClient({ ...client, accessToken });
}
