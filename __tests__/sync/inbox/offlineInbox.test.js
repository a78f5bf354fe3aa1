import { describe, it } from 'node:test';
import { declineReport } from '@estatecrew/domain/inbox/residentReports.js';
import { createMailing } from '@estatecrew/domain/mail/mailings.js';
import { commands } from '@estatecrew/domain/registry.js';
import { expect } from 'expect';
import { selectPublicUrl } from '../../../src/store/selectors.js';
import { createJpeg } from '../../support/apiClient.js';
import { createTestBill, createTestUnit } from '../../support/modules/fees.js';
import { createTestReport, readPage } from '../../support/modules/inbox.js';
import { waitUntilMailed } from '../../support/modules/mail.js';
import { dropRequest } from '../../support/networkFaults.js';
import {
  listGroupStatuses,
  queueOrder,
  setUpOfflineSuite,
} from '../../support/offline.js';

const suite = setUpOfflineSuite();
const dispatch = (phone, ...parameters) =>
  phone.getState().workspace.dispatch(...parameters);

it('keeps both orders when clerks handle one report offline, and the resident follows the first', async () => {
  const { manager, clerk, secondClerk } = suite;
  const { id, photoKeys, trackingPath } = await createTestReport(manager, {
    photos: [await createJpeg()],
  });
  const phones = [];
  for (const client of [manager, clerk, secondClerk]) {
    phones.push(await suite.openPhone(client));
  }
  await dispatch(phones[0], declineReport, {
    recordId: id,
    payload: { reason: 'Not ours' },
  });
  const drafts = [];
  for (const phone of phones.slice(1)) {
    drafts.push(await queueOrder(phone, { sourceReportId: id, photoKeys }));
    expect(phone.listRecords('residentReports')).toMatchObject([
      { status: 'accepted' },
    ]);
  }
  for (const phone of phones) {
    await phone.synchronize();
    expect(listGroupStatuses(phone)).toEqual([]);
  }
  const orders = await Promise.all(
    drafts.map(draft => manager.get(`/orders/${draft.id}`)),
  );
  expect(orders).toMatchObject([
    { sourceReportId: id, photoKeys, unlinked: [] },
    {
      sourceReportId: null,
      photoKeys,
      unlinked: [{ field: 'sourceReportId' }],
    },
  ]);
  const page = await readPage(manager, trackingPath);
  expect(page).toContain(orders[0].number);
  expect(page).not.toContain('Not ours');
});

it('mails a receipt that was taken offline, with its final number', async () => {
  const { manager, clerk, server } = suite;
  const unit = await createTestUnit(manager, { ownerEmail: 'ana@example.com' });
  const bill = await createTestBill(manager, { unitId: unit.id });
  const phone = await suite.openPhone(clerk);
  const { id } = await dispatch(phone, commands.recordReceipt, {
    payload: {
      unitId: unit.id,
      billIds: [bill.id],
      amountCents: 100,
      method: 'cash',
      temporaryReceiptNo: 'T-1',
    },
  });
  await dispatch(phone, createMailing, {
    payload: { kind: 'receipt', recordIds: [id] },
  });
  await phone.synchronize();
  await waitUntilMailed(manager);
  const { receiptNo } = await manager.get(`/receipts/${id}`);
  expect(server.mailer.listMessages()).toMatchObject([
    { to: 'ana@example.com', html: expect.stringContaining(receiptNo) },
  ]);
});

describe('the origin of posters and shared links', () => {
  it("is PUBLIC_URL once that is set, also after an offline restart, and otherwise the app's server", async context => {
    const phone = await suite.openPhone(suite.manager);
    const { serverUrl } = phone.getState().workspace.api;
    expect(selectPublicUrl(phone.getState())).toBe(serverUrl);

    const { config } = suite.server.services;
    config.publicUrl = 'https://crew.example.com';
    context.after(() => delete config.publicUrl);
    await phone.synchronize();
    expect(selectPublicUrl(phone.getState())).toBe('https://crew.example.com');

    phone.intercept = dropRequest;
    await phone.restart();
    expect(selectPublicUrl(phone.getState())).toBe('https://crew.example.com');
  });
});
