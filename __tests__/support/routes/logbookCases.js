import { CLERKS, GUARDS, MANAGER, MEMBERS } from './callers.js';
import { NOW } from './fixture.js';
import { defineCase } from './requests.js';

const LOGBOOK_CALLERS = [...CLERKS, 'security'];
const ADDRESSED_NOTE = {
  kind: 'note',
  text: 'Keep the ramp clear',
  addressedRoles: ['grounds'],
};

const prepareEntry =
  (request, fields = { kind: 'parcel', text: 'Box' }) =>
  async ({ secondGuard, manager }) => ({
    target: await (fields.addressedRoles ? manager : secondGuard).post(
      '/log-entries',
      fields,
    ),
    ...request,
  });

const prepareAcknowledgement =
  request =>
  async ({ guard }) => ({
    target: await guard.post('/log-acknowledgements', { lastSerial: 0 }),
    ...request,
  });

const defineReadCases = (path, callers, prepareTarget) => [
  defineCase(`GET ${path}/:id`, callers, prepareTarget()),
  ...[path, `/sync with a record of ${path}`].map(title =>
    defineCase(
      `GET ${title}`,
      callers,
      prepareTarget({ query: { limit: 200 } }),
      {
        isListing: true,
      },
    ),
  ),
];

export const LOGBOOK_CASES = [
  ...defineReadCases('/log-entries', LOGBOOK_CALLERS, prepareEntry),
  ...defineReadCases('/log-acknowledgements', GUARDS, prepareAcknowledgement),
  defineCase(
    'GET /sync with an addressed note',
    [...LOGBOOK_CALLERS, 'grounds'],
    prepareEntry({}, ADDRESSED_NOTE),
    { isListing: true },
  ),
  defineCase('POST /log-entries', LOGBOOK_CALLERS, async ({ create }) => ({
    body: {
      kind: 'key',
      text: 'Roof key',
      personName: 'Summit Lifts',
      unitId: (await create('/units')).id,
      dueAt: NOW,
    },
  })),
  defineCase('POST /log-entries with addressedRoles', MANAGER, () => ({
    body: ADDRESSED_NOTE,
  })),
  ...['close', 'corrections'].map(action =>
    defineCase(
      `POST /log-entries/:id/${action}`,
      LOGBOOK_CALLERS,
      prepareEntry({ body: { text: 'Mr Kim' } }),
    ),
  ),
  defineCase(
    'POST /log-entries/:id/corrections of an addressed note',
    MANAGER,
    prepareEntry({ body: { text: 'And the gate' } }, ADDRESSED_NOTE),
  ),
  defineCase('GET /exports/log-entries', MANAGER),
  defineCase('POST /log-acknowledgements', MEMBERS, () => ({
    body: { lastSerial: 1 },
  })),
];
