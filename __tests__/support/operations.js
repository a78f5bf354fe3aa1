import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { io } from 'socket.io-client';
import { createTestClient } from './apiClient.js';

export const ORDER = { type: 'repair', title: 'Leak', priority: 'urgent' };

export const repeatInParallel = (count, createPromise) =>
  Promise.all(
    Array.from({ length: count }, (_, index) => createPromise(index)),
  );

/** The same user's client for another server process. */
export const redirectClient = (client, { url }) =>
  createTestClient({ ...client, url });

/** Posts `bytes` to /media, as the key `id` if given, and resolves to the whole response. */
export function requestUpload(client, bytes, id) {
  const form = new FormData();
  if (id) {
    form.append('id', id);
  }
  form.append('file', new Blob([bytes]), 'photo.jpg');
  return client.request('POST', '/media', form);
}

/** A JPEG of about 100 KB, also after re-encoding. */
export const createNoiseJpeg = () =>
  sharp({
    create: {
      width: 480,
      height: 360,
      channels: 3,
      noise: { type: 'gaussian', mean: 128, sigma: 60 },
    },
  })
    .jpeg()
    .toBuffer();

export async function listMediaFiles({ mediaDirectory }, project) {
  const names = await readdir(mediaDirectory, { recursive: true });
  return names.filter(
    name => name.startsWith(project.id) && name.endsWith('.jpg'),
  );
}

/** Connects the live update socket of `client` until the test of `testContext` ends. */
export async function connectSocket(
  testContext,
  { url, accessToken, projectId },
) {
  const socket = io(url, {
    auth: { accessToken, projectId },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  testContext.after(() => socket.disconnect());
  await Promise.race([
    once(socket, 'connect'),
    once(socket, 'connect_error').then(([error]) => Promise.reject(error)),
  ]);
  return socket;
}
