import { randomUUID } from 'node:crypto';

/**
 * A row of the route table. `prepare(fixture)` creates what a valid request needs, and returns
 * `{ target, params, query, body, file }`: `target` gives the path's id and the body's version.
 *
 * - `isListing`: the response is 200 for any member, and access means that it holds `target`.
 * - `isIsolated`: the request alters sessions, memberships or secrets, so it gets a fixture of its own.
 * - `ignoredIdFields`: the body's fields in which an unknown id selects nothing.
 */
export function defineCase(
  title,
  allowedCallers,
  prepare = () => ({}),
  options,
) {
  const [method, path] = title.split(' ');
  return {
    title,
    method,
    path,
    route: `${method} ${path}`,
    allowedCallers,
    prepare,
    ...options,
  };
}

/** Returns the `{ method, path, params, query, body, file, target }` of a valid request. */
export async function prepareRequest({ method, path, prepare }, fixture) {
  const { target, params, query = {}, body, file } = await prepare(fixture);
  return {
    method,
    path,
    target,
    query,
    file,
    params: { id: target?.id, ...params },
    body:
      method === 'GET'
        ? undefined
        : { ...(target && { version: target.version }), ...body },
  };
}

function buildForm(file, fields) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([file]), randomUUID());
  return form;
}

export const sendRequest = (
  client,
  { method, path, params, query, body, file, headers },
) =>
  client.request(
    method,
    `${path.replace(/:(\w+)/g, (_match, name) => params[name])}?${new URLSearchParams(query)}`,
    file === undefined ? body : buildForm(file, body),
    headers,
  );

// A rejected sign-in or invite code is counted.
const UNWATCHED_TABLES = ['attempt_counts', 'rate_limits'];

/** Returns a function that reads a fingerprint of each table, which any write changes. */
export async function createFingerprintReader({ models }) {
  const tables = await models.execute({
    text: 'SELECT tablename FROM pg_tables WHERE schemaname = current_schema() AND tablename <> ALL ($1)',
    values: [UNWATCHED_TABLES],
  });
  const columns = tables.map(
    ({ tablename }) =>
      `(SELECT count(*) || ':' || sum(xmin::text::bigint) FROM ${tablename}) AS ${tablename}`,
  );
  return async () => (await models.execute({ text: `SELECT ${columns}` }))[0];
}

/** Runs the project's due jobs, so that cron finds nothing to write while a test compares fingerprints. */
export const runDueJobs = ({ server, project }) =>
  server.models
    .readAccess({ projectId: project.id })
    .then(({ sequence }) => server.services.jobs.runDueJobs(sequence));

/** Lists the paths of all that `value` holds, as in `answers`, `answers.0` and `answers.0.itemId`. */
export const listFieldPaths = value =>
  value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, child]) => [
        key,
        ...listFieldPaths(child).map(path => `${key}.${path}`),
      ])
    : [];
