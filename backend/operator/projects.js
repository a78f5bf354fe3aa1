import { addAuditEntry } from '@estatecrew/domain/core/audit.js';
import { isUuid } from '@estatecrew/domain/core/ids.js';
import { entities } from '@estatecrew/domain/registry.js';
import { SettingError } from '../config/settings.js';

const toMebibytes = byteCount => Math.round((10 * byteCount) / 2 ** 20) / 10;

export async function getProject(models, id) {
  const [project] = isUuid(id)
    ? await models.find('projects', { filter: { id } })
    : [];
  if (!project) {
    throw new SettingError(
      `PROJECT_ID ${id} names no project: see \`npm run projects:list\``,
    );
  }
  return project;
}

/** Maps each project's id to its sizes. `databaseBytes` divides each table's size by row count. */
async function measureProjects({ execute, schema }) {
  const sizes = {};
  for (const entity of Object.keys(entities)) {
    const { name } = schema[entity];
    const rows = await execute({
      text: `SELECT project_id AS id, count(*) AS "recordCount",
          pg_total_relation_size('${name}') / sum(count(*)) OVER () * count(*) AS "databaseBytes",
          ${entity === 'media' ? 'sum(byte_count)' : 0} AS "mediaBytes"
        FROM ${name} GROUP BY 1`,
    });
    for (const { id, ...figures } of rows) {
      sizes[id] ??= {};
      for (const [field, value] of Object.entries(figures)) {
        sizes[id][field] = (sizes[id][field] ?? 0) + value;
      }
    }
  }
  return sizes;
}

/** Prints the projects, largest first. `console.table` escapes control characters in users' text. */
export async function listProjects({ models }) {
  const projects = await models.execute({
    text: `SELECT projects.id, projects.name, email, suspended_at IS NOT NULL AS "isSuspended",
        (SELECT count(*) FROM members WHERE project_id = projects.id AND status = 'active') AS "memberCount"
      FROM projects JOIN users ON users.id = created_by`,
  });
  const sizes = await measureProjects(models);
  const getBytes = ({ id }) => sizes[id].databaseBytes + sizes[id].mediaBytes;
  const entries = projects
    .sort((first, second) => getBytes(second) - getBytes(first))
    .map(({ id, name, email, isSuspended, memberCount }) => [
      id,
      {
        name,
        creator: email,
        status: isSuspended ? 'suspended' : 'active',
        staff: memberCount,
        records: sizes[id].recordCount,
        'database MiB': toMebibytes(sizes[id].databaseBytes),
        'media MiB': toMebibytes(sizes[id].mediaBytes),
      },
    ]);
  console.table(Object.fromEntries(entries));
}

async function setSuspension({ models, transactions }, id, isSuspended) {
  const { id: projectId } = await getProject(models, id);
  await transactions.runOperation(
    { projectId },
    function* updateProject(context) {
      const { records, project, at } = context;
      if (Boolean(project.suspendedAt) !== isSuspended) {
        addAuditEntry(
          context,
          isSuspended ? 'projectSuspended' : 'projectResumed',
          {},
        );
        records.update('projects', project, {
          suspendedAt: isSuspended ? at : null,
        });
      }
    },
  );
  console.log(
    `Project ${projectId} is ${isSuspended ? 'suspended' : 'active'}.`,
  );
}

export const suspendProject = (services, id) =>
  setSuspension(services, id, true);

export const resumeProject = (services, id) =>
  setSuspension(services, id, false);
