// Driven by the registries and the demo community, so it covers each new list, filter and report.
import { after, before, describe, it } from 'node:test';
import { canRead } from '@estatecrew/domain/core/entity.js';
import { runQuery } from '@estatecrew/domain/core/query.js';
import { addDays, toLocalDate } from '@estatecrew/domain/core/time.js';
import { entities } from '@estatecrew/domain/registry.js';
import { REPORTS } from '@estatecrew/domain/reports/catalog.js';
import { entitySheets } from '@estatecrew/domain/spreadsheets/registry.js';
import { expect } from 'expect';
import { parseListParameters } from '../../../backend/controllers/recordController.js';
import { FILE_WRITERS } from '../../../backend/services/spreadsheets/exportFiles.js';
import { createRecordTable } from '../../../backend/services/spreadsheets/exportTables.js';
import { seedDemoCommunity } from '../../../dev/demo/index.js';
import { createTestClient } from '../../support/apiClient.js';
import { startTestServer } from '../../support/server.js';

const SEARCHES = ['1', 'tower 1', 'PUMP', 'an', 'no such text'];
const MAX_VALUE_COUNT = 3;

describe('exports of the demo community', () => {
  let server, manager, access, now, today;
  before(async () => {
    server = await startTestServer();
    now = server.clock.getNow();
    server.clock.setNow(now, { isFrozen: true });
    await seedDemoCommunity(server);
    const [project] = await server.models.find('projects', {
      sort: ['createdAt'],
    });
    const [member] = await server.models.find('members', {
      filter: { projectId: project.id, id: project.createdBy },
    });
    access = { project, member };
    today = toLocalDate(now, project.timeZone);
    manager = createTestClient({
      url: server.url,
      projectId: project.id,
      accessToken: await server.services.tokens.issueToken(member.id),
    });
    // A read runs the due jobs.
    await manager.get('/exports/units');
  });
  after(() => server.close());

  const readExport = async (path, parameters) =>
    String(await manager.get(`${path}?${new URLSearchParams(parameters)}`));

  async function formatRecords(entity, records) {
    const table = createRecordTable(server, access, {
      entity,
      recordPages: [records],
      language: 'en',
    });
    let text = '';
    for await (const chunk of FILE_WRITERS.csv(table)) {
      text += chunk;
    }
    return text;
  }

  /** Runs the list's query in memory, as its screen does. */
  const selectRecords = (entity, records, parameters) =>
    runQuery(
      records,
      entity.buildListQuery(parseListParameters(entity, parameters), {
        ...access,
        now,
      }),
    );

  /** Each value of an enum parameter. For another, a few that select some of `records`. */
  function listValues(entity, records, name) {
    const schema = entity.listSchema.fields[name];
    const { oneOf } = schema.describe();
    if (oneOf.length > 0 || name === 'search') {
      return name === 'search' ? SEARCHES : oneOf;
    }
    const candidates = new Set([
      addDays(today, -3),
      ...records.map(record => record[name]),
      ...records.slice(0, 50).flatMap(record => Object.values(record).flat()),
    ]);
    const values = [];
    for (const value of candidates) {
      if (
        values.length < MAX_VALUE_COUNT &&
        typeof value === 'string' &&
        schema.isValidSync(value, { disableStackTrace: true }) &&
        selectRecords(entity, records, { [name]: value }).length > 0
      ) {
        values.push(value);
      }
    }
    return values;
  }

  for (const sheet of Object.values(entitySheets).filter(
    each => each.exportColumns,
  )) {
    const entity = entities[sheet.entity];
    it(`${entity.name} equal their list under each filter`, async () => {
      const records = (
        await server.models.find(entity.name, {
          filter: { projectId: access.project.id },
        })
      ).filter(record => canRead(entity, record, access.member));
      const filters = Object.keys(entity.listSchema.fields).flatMap(name =>
        listValues(entity, records, name).map(value => ({ [name]: value })),
      );
      const combinedFilter = Object.assign({}, ...filters);
      expect(records).not.toEqual([]);
      for (const parameters of [{}, ...filters, combinedFilter]) {
        expect({
          parameters,
          text: await readExport(`/exports${entity.path}`, parameters),
        }).toEqual({
          parameters,
          text: await formatRecords(
            entity,
            selectRecords(entity, records, parameters),
          ),
        });
      }
    });
  }

  for (const [name, { entity, figures }] of Object.entries(REPORTS)) {
    it(`the ${name} report exports the records behind each figure`, async () => {
      for (const figure of Object.keys(figures)) {
        const parameters = { figure, from: addDays(today, -10), to: today };
        const records = [];
        let cursor = '';
        do {
          const query = new URLSearchParams({
            ...parameters,
            cursor,
            limit: 200,
          });
          const { body } = await manager.request(
            'GET',
            `/reports/${name}/records?${query}`,
          );
          records.push(...body.data);
          cursor = body.nextCursor;
        } while (cursor);
        expect(await readExport(`/reports/${name}/export`, parameters)).toBe(
          await formatRecords(entities[entity], records),
        );
      }
    });
  }
});
