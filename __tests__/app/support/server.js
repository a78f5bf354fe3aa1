import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

/** Starts the production server on PostgreSQL. `call` runs a handler of serverProcess.js. */
export async function startServer() {
  const child = fork('__tests__/app/support/serverProcess.js', {
    execArgv: [],
  });
  const exit = once(child, 'exit');
  const receiveResult = () =>
    new Promise((resolve, reject) => {
      child.once('message', ({ result }) => resolve(result));
      exit.then(([exitCode]) =>
        reject(new Error(`serverProcess.js exited with code ${exitCode}`)),
      );
    });
  function callServer(name, argument) {
    child.send({ name, argument });
    return receiveResult();
  }
  return {
    url: await receiveResult(),
    call: callServer,
    async createCommunity() {
      const { project, ...members } = await callServer('createCommunity');
      return Object.fromEntries(
        Object.entries(members).map(([staffKey, member]) => [
          staffKey,
          {
            ...member,
            get: path => callApi(member, path),
            post: (path, body) => callApi(member, path, body),
          },
        ]),
      );
    },
    async close() {
      child.disconnect();
      await exit;
    },
  };
}

/** Calls the API as `member` from another device: a POST if there is a `body`. */
async function callApi({ url, accessToken, projectId }, path, body) {
  const response = await fetch(url + path, {
    method: body ? 'POST' : 'GET',
    body: JSON.stringify(body),
    headers: {
      Authorization: `Bearer ${accessToken}`,
      'X-Project-Id': projectId,
      'Idempotency-Key': randomUUID(),
      'Content-Type': 'application/json',
    },
  });
  const { data, error } = await response.json();
  expect(error).toBeUndefined();
  return data;
}
