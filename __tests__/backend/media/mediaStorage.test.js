import { randomUUID } from 'node:crypto';
import { after, afterEach, before, describe, it } from 'node:test';
import { DAY_MS, HOUR_MS } from '@estatecrew/domain/core/time.js';
import { createOrder } from '@estatecrew/domain/orders/commands.js';
import { expect } from 'expect';
import { deleteExpiredData } from '../../../backend/cron/tasks.js';
import { createServices } from '../../../backend/services/index.js';
import { createJpeg } from '../../support/apiClient.js';
import {
  listMediaFiles,
  ORDER,
  repeatInParallel,
  requestUpload,
} from '../../support/operations.js';
import { createTestPhone } from '../../support/phone.js';
import { startTestServer } from '../../support/server.js';

const QUOTA = 3;

describe('media storage', () => {
  let server;
  let jpeg;
  before(async () => {
    server = await startTestServer({ config: { dailyUploadQuota: QUOTA } });
    jpeg = await createJpeg();
  });
  afterEach(() => server.clock.reset());
  after(() => server.close());

  const listKeys = async project =>
    (await server.models.find('media', { filter: { projectId: project.id } }))
      .map(({ id }) => id)
      .sort();

  it("holds parallel uploads to the account's quota, and still accepts a repeat", async () => {
    const { clerk, manager } = await server.createCommunity();
    server.clock.setNow(server.clock.getNow(), { isFrozen: true });
    const responses = await repeatInParallel(8, () =>
      requestUpload(clerk, jpeg),
    );
    const accepted = responses.filter(({ status }) => status === 201);
    expect(accepted).toHaveLength(QUOTA);

    server.clock.advance(23 * HOUR_MS);
    const rejection = await requestUpload(clerk, jpeg);
    expect(rejection).toMatchObject({
      status: 429,
      body: { error: { code: 'upload_quota_exceeded' } },
    });
    expect(rejection.headers.get('retry-after')).toBe('3600');
    expect(
      (await requestUpload(clerk, jpeg, accepted[0].body.key)).status,
    ).toBe(201);
    expect((await requestUpload(manager, jpeg)).status).toBe(201);
  });

  it('keeps photos over the quota queued without holding other work, and takes them a day later', async () => {
    const { clerk, manager, project } = await server.createCommunity();
    const phone = await createTestPhone(server).signIn(clerk);
    const photoKeys = await repeatInParallel(QUOTA + 1, phone.takePhoto);
    await phone.dispatch(createOrder, { payload: { ...ORDER, photoKeys } });
    await phone.dispatch(createOrder, { payload: { ...ORDER, title: 'Lamp' } });
    await phone.synchronize();
    expect(await manager.get('/orders')).toMatchObject([{ title: 'Lamp' }]);
    expect(phone.getState().queueItems).toMatchObject([{ status: 'pending' }]);
    expect(phone.photos.size).toBe(QUOTA + 1);

    server.clock.advance(DAY_MS);
    await phone.restart();
    await phone.synchronize();
    expect(await manager.get('/orders')).toHaveLength(2);
    expect(await listKeys(project)).toEqual(photoKeys.toSorted());
  });

  it("keeps the winner's image when two members upload one key at once", async () => {
    const { clerk, manager, project } = await server.createCommunity();
    const key = randomUUID();
    const uploads = [
      [clerk, jpeg],
      [manager, await createJpeg('red')],
    ];
    const responses = await Promise.all(
      uploads.map(upload => requestUpload(...upload, key)),
    );
    const statuses = responses.map(({ status }) => status);
    expect(statuses.toSorted()).toEqual([201, 422]);
    expect(await listMediaFiles(server, project)).toHaveLength(2);

    const [acceptedUploader, bytes] = uploads[statuses.indexOf(201)];
    expect(await acceptedUploader.get(`/media/${key}`)).toEqual(
      await acceptedUploader.get(
        `/media/${await acceptedUploader.uploadPhoto(bytes)}`,
      ),
    );
  });

  it('deletes media with its files once nothing has referred to it for 60 days', async () => {
    const { clerk, project } = await server.createCommunity();
    const attachedKey = await clerk.uploadPhoto();
    await clerk.post('/orders', { ...ORDER, photoKeys: [attachedKey] });
    await clerk.uploadPhoto();

    server.clock.advance(59 * DAY_MS);
    await deleteExpiredData(server.services);
    expect(await listKeys(project)).toHaveLength(2);

    server.clock.advance(2 * DAY_MS);
    await deleteExpiredData(server.services);
    expect(await listKeys(project)).toEqual([attachedKey]);
    expect(await listMediaFiles(server, project)).toHaveLength(2);
  });

  it('rejects to attach media that is deleted between the read and the commit', async () => {
    const { clerk, project } = await server.createCommunity();
    const key = await clerk.uploadPhoto();
    server.clock.advance(61 * DAY_MS);
    const { commands } = createServices({
      ...server.services,
      models: {
        ...server.models,
        async commit(changeSet) {
          await server.services.media.deleteUnattachedMedia(project.id);
          return server.models.commit(changeSet);
        },
      },
    });
    await expect(
      commands.runCommand({
        command: createOrder,
        userId: clerk.id,
        projectId: project.id,
        body: { ...ORDER, photoKeys: [key] },
      }),
    ).rejects.toMatchObject({ code: 'media_not_found' });
    expect(await listKeys(project)).toEqual([]);
  });
});
