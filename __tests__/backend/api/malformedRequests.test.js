import { describe, it } from 'node:test';
import { expect } from 'expect';
import fc from 'fast-check';
import { setIn } from 'formik';
import pino from 'pino';
import { OPERATIONS } from '../../openapi/operations.js';
import {
  textArbitrary,
  valueArbitrary,
} from '../../support/malformedValues.js';
import { ROUTE_CASES, setUpRouteSuite } from '../../support/routes/index.js';
import {
  listFieldPaths,
  prepareRequest,
  runDueJobs,
  sendRequest,
} from '../../support/routes/requests.js';

const SEED = Number(process.env.PROPERTY_SEED ?? 8);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 15);
const HEADER_OVERFLOW_STATUS = 431;

// JSON.stringify cannot write this value, so a placeholder stands for it until the body is text.
const NESTED_JSON = '['.repeat(50_000) + ']'.repeat(50_000);
const NESTED_PLACEHOLDER = 'NESTED_JSON';

const RAW_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"a":1e999}',
  '\ufeff{}',
  NESTED_JSON,
  `{"a":"${'x'.repeat(600_000)}"}`,
];
const HEADER_NAMES = [
  'Authorization',
  'X-Project-Id',
  'Idempotency-Key',
  'Content-Type',
  'Content-Encoding',
  'Accept-Encoding',
  'Accept-Language',
  'X-Forwarded-For',
];
const HEADER_VALUES = [
  'Bearer',
  'gzip',
  'br',
  '*;q=x',
  'ÿ',
  'application/json; charset=utf-7',
  'multipart/form-data',
  'multipart/form-data; boundary=b',
  'x'.repeat(300),
  'x'.repeat(20_000),
];

const toText = value =>
  typeof value === 'string' ? value : (JSON.stringify(value) ?? '');

/** Lists the paths that a yup description allows, with index 0 in each list that `value` has. */
function listSchemaPaths({ fields, innerType }, value) {
  const children = fields ?? (innerType ? { 0: innerType } : {});
  return Object.entries(children).flatMap(([key, child]) => [
    key,
    ...(value?.[key] ? listSchemaPaths(child, value[key]) : []).map(
      path => `${key}.${path}`,
    ),
  ]);
}

const cursorArbitrary = fc
  .constantFrom(1, 2, 2, 3, 7)
  .chain(length =>
    fc.array(valueArbitrary, { minLength: length, maxLength: length }),
  )
  .map(values => Buffer.from(JSON.stringify(values)).toString('base64url'));

/** Generates `[path, value]`: a part of the valid `request`, and what replaces it. */
function createEditArbitrary(request, { query, body, form }) {
  const choices = [];
  function addChoice(weight, prefix, names, values) {
    if (names.length > 0) {
      const paths = fc
        .constantFrom(...new Set(names))
        .map(name => prefix + name);
      choices.push({ weight, arbitrary: fc.tuple(paths, values) });
    }
  }
  const texts = valueArbitrary.map(toText);
  addChoice(
    2,
    'headers.',
    HEADER_NAMES,
    fc.oneof(fc.constantFrom(...HEADER_VALUES), fc.string()),
  );
  addChoice(
    1,
    'params.',
    request.path.match(/(?<=:)\w+/g) ?? [],
    fc.oneof(
      fc.constant('%E0%A4%A'),
      textArbitrary.map(text => `x${encodeURIComponent(text.toWellFormed())}`),
    ),
  );
  if (query) {
    const names = Object.keys(query.fields);
    addChoice(8, 'query.', names, texts);
    addChoice(
      3,
      'query.',
      names.filter(name => name === 'cursor'),
      cursorArbitrary,
    );
    // A repeated parameter reaches the server as a list.
    addChoice(
      1,
      '',
      ['query'],
      fc
        .constantFrom(...names)
        .map(
          name => `${new URLSearchParams(request.query)}&${name}=1&${name}=2`,
        ),
    );
  }
  if (form) {
    addChoice(
      6,
      'body.',
      Object.keys(form.fields).flatMap(name => [name, `["${name}[a]"]`]),
      texts,
    );
    addChoice(
      6,
      '',
      ['file'],
      fc.oneof(
        fc.uint8Array(),
        textArbitrary.map(text => `PK\x03\x04${text}`),
        textArbitrary.map(text => `${request.file}${text}`),
      ),
    );
  }
  if (body) {
    const paths = [
      'id',
      'version',
      ...listFieldPaths(request.body),
      ...listSchemaPaths(body.describe(), request.body),
    ];
    addChoice(20, 'body.', paths, valueArbitrary);
    addChoice(1, '', ['body'], fc.constantFrom(...RAW_BODIES));
    addChoice(
      1,
      '',
      ['body'],
      fc
        .constantFrom(...paths)
        .map(path =>
          JSON.stringify(setIn(request.body, path, NESTED_PLACEHOLDER)).replace(
            `"${NESTED_PLACEHOLDER}"`,
            NESTED_JSON,
          ),
        ),
    );
  }
  return fc.oneof(...choices);
}

function expectNoServerError({ status, body }) {
  expect(status).toBeLessThan(500);
  if (status >= 400 && status !== HEADER_OVERFLOW_STATUS) {
    expect(body.error).toMatchObject({
      code: expect.any(String),
      message: expect.any(String),
    });
  }
}

describe('malformed requests', () => {
  const errorLines = [];
  const suite = setUpRouteSuite({
    logger: pino({ level: 'error' }, { write: line => errorLines.push(line) }),
  });

  const assertProperty = (arbitrary, predicate, options) =>
    fc.assert(fc.asyncProperty(arbitrary, predicate), {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
      endOnFailure: true,
      ...options,
    });

  async function sendEditedRequests(operation, routeCase, options) {
    let fixture;
    let request;
    let fingerprints;
    async function prepareRun() {
      fixture = await suite.getFixture(routeCase);
      request = await prepareRequest(routeCase, fixture);
      await runDueJobs(fixture);
      fingerprints = await suite.readFingerprints();
    }
    await prepareRun();

    await assertProperty(
      createEditArbitrary(request, operation),
      async edit => {
        const client = fixture.callers[routeCase.allowedCallers[0]];
        const response = await sendRequest(client, setIn(request, ...edit));
        expect(errorLines.splice(0)).toEqual([]);
        expectNoServerError(response);
        if (request.method !== 'GET' && response.status >= 400) {
          expect(await suite.readFingerprints()).toEqual(fingerprints);
        } else if (request.method !== 'GET') {
          await prepareRun();
        }
      },
      options,
    );
  }

  OPERATIONS.forEach(operation => {
    it(`${operation.route} gives no 5xx, and writes nothing when it rejects`, async () => {
      const routeCases = ROUTE_CASES.filter(
        ({ route, allowedCallers }) =>
          route === operation.route && allowedCallers.length > 0,
      ).filter(({ method }, index) => method !== 'GET' || index === 0);
      for (const routeCase of routeCases) {
        const isExpensive =
          routeCase.isIsolated || operation.form || routeCases.length > 2;
        await sendEditedRequests(operation, routeCase, {
          seed: SEED + ROUTE_CASES.indexOf(routeCase),
          numRuns: Math.ceil(RUN_COUNT / (isExpensive ? 3 : 1)),
        });
      }
    });
  });

  it('GET /sync gives no 5xx for its own cursor with values replaced', async () => {
    const { manager, create } = await suite.getFixture({ isIsolated: true });
    await Promise.all(['/orders', '/bills'].map(path => create(path)));
    const { cursor } = await manager.get('/sync');
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    const replacements = fc.oneof(
      valueArbitrary,
      fc.constantFrom('orders:open', 'orders:closed'),
    );
    await assertProperty(
      fc.tuple(
        ...values.map(value =>
          fc.oneof(
            { weight: value === null ? 1 : 6, arbitrary: fc.constant(value) },
            replacements,
          ),
        ),
      ),
      async edited => {
        const text = Buffer.from(JSON.stringify(edited)).toString('base64url');
        expectNoServerError(
          await manager.request('GET', `/sync?cursor=${text}`),
        );
      },
      { numRuns: 10 * RUN_COUNT },
    );
  });

  it('still syncs, exports, reports and runs its jobs on what it has accepted', async () => {
    const { fixture } = suite;
    await fixture.manager.get('/sync');
    for (const routeCase of ROUTE_CASES.filter(({ route }) =>
      /^GET \/(exports|reports)/.test(route),
    )) {
      const { status } = await sendRequest(
        fixture.manager,
        await prepareRequest(routeCase, fixture),
      );
      expect([routeCase.title, status]).toEqual([routeCase.title, 200]);
    }
    expect(errorLines).toEqual([]);
  });
});
