import { beforeEach, it } from 'node:test';
import {
  renderBillPages,
  renderStatementPages,
} from '@estatecrew/domain/ledger/printedPages.js';
import { getTranslator } from '@estatecrew/domain/locales/translators.js';
import { createFormats } from '@estatecrew/domain/printing/formats.js';
import { expect } from 'expect';
import { describeContract } from '../../support/contractSuite.js';
import {
  createTestBill,
  createTestReceipt,
  createTestUnit,
} from '../../support/modules/fees.js';
import { readCounts, waitUntilMailed } from '../../support/modules/mail.js';
import {
  completeOrder,
  postEvent,
  postOrder,
} from '../../support/modules/orders.js';
import { getOutcome } from '../../support/responses.js';

const VISIT = {
  visitFrom: '2027-03-13T10:00:00Z',
  visitTo: '2027-03-13T12:00:00Z',
};

describeContract(
  'mail to residents',
  { now: '2027-03-10T08:00:00.000Z' },
  fixture => {
    let messages, units, tenant;
    beforeEach(async () => {
      const { server, manager } = fixture;
      messages = [];
      server.mailer.sendQueuedMail = async message => messages.push(message);
      units = [];
      for (const [building, room, ownerName, ownerEmail] of [
        ['Tower A', '101', 'Ana Ruiz', 'ana@example.com'],
        ['Tower A', '102', 'Ben <b>Ito</b>'],
        ['Tower A', '103', 'Ana Ruiz', 'ANA@example.com'],
        ['Tower B', '201', 'Cai Lun', 'cai@example.com'],
      ]) {
        units.push(
          await createTestUnit(manager, {
            building,
            room,
            ownerName,
            ownerEmail,
          }),
        );
      }
      const addResident = fields =>
        manager.post('/residents', {
          unitId: units[0].id,
          role: 'tenant',
          ...fields,
        });
      tenant = await addResident({
        name: 'Tom Lee',
        phone: '202 555 0177',
        email: 'tom@example.com',
      });
      await addResident({
        name: 'Former Tenant',
        email: 'former@example.com',
        toDate: '2026-12-31',
      });
    });

    /** Waits for the pending mail, and returns it by lower-case address. */
    async function takeMessages() {
      await waitUntilMailed(fixture.manager);
      const entries = messages
        .splice(0)
        .map(message => [message.to.address.toLowerCase(), message]);
      expect(new Map(entries).size).toBe(entries.length);
      return Object.fromEntries(entries.sort());
    }

    const readPrintout = async ({ id }) =>
      (await fixture.clerk.get(`/mailings/${id}/printout`)).html;

    it("mails each payer their own bills in the printed template, and prints the others'", async () => {
      const { manager, clerk, project } = fixture;
      const [{ id: unitId }] = units;
      const bill = await createTestBill(manager, {
        unitId,
        residentId: tenant.id,
        item: 'Water',
      });
      for (const fields of [
        { unitId },
        { unitId, item: 'Parking' },
        { unitId: units[1].id },
        { unitId, period: '2027-02', item: 'Later' },
      ]) {
        await createTestBill(manager, fields);
      }
      const mailing = await clerk.post('/mailings', {
        kind: 'bill',
        period: '2027-01',
      });
      const mail = await takeMessages();
      expect(Object.keys(mail)).toEqual(['ana@example.com', 'tom@example.com']);
      expect(mail['ana@example.com'].html).toMatch(/Parking.*Property fee/s);
      expect(mail['ana@example.com'].html).toMatch(
        /To pay for all 2 bills\D+1,000\.00/,
      );
      expect(mail['ana@example.com'].html).not.toMatch(
        /Water|Later|Tom Lee|Ben/,
      );
      const formats = createFormats(getTranslator('en'), project, 'en-US');
      const addressee = { unit: units[0], resident: tenant };
      expect(mail['tom@example.com'].html).toBe(
        renderBillPages(formats, [{ bill, ...addressee }]).html,
      );
      expect(await readCounts(clerk, mailing)).toEqual({
        sent: 2,
        unaddressed: 1,
      });
      expect(
        await clerk.get(`/mail-deliveries?mailingId=${mailing.id}`),
      ).toMatchObject([
        { addressee: 'Tower A · 101 · Ana Ruiz', status: 'sent' },
        { email: 'tom@example.com', status: 'sent' },
        { email: null, status: 'unaddressed' },
      ]);
      const printout = await readPrintout(mailing);
      expect(printout).toContain('Ben &lt;b&gt;Ito&lt;/b&gt;');
      expect(printout).not.toMatch(/Ana|Tom/);

      await clerk.post('/mailings', {
        kind: 'statement',
        recordIds: [tenant.id],
        from: '2027-01-01',
      });
      const statement = await clerk.get(
        `/residents/${tenant.id}/statement?from=2027-01-01&to=2027-03-10`,
      );
      expect((await takeMessages())['tom@example.com'].html).toBe(
        renderStatementPages(formats, [{ statement, ...addressee }]).html,
      );
    });

    it("mails a receipt, and demand notices to those in arrears, in the project's mail language", async () => {
      const { manager, clerk, project } = fixture;
      for (const { id: unitId } of units) {
        await createTestBill(manager, { unitId });
      }
      const receipt = await createTestReceipt(clerk, units[3].id, 50000);
      await clerk.post('/visits', { unitId: units[2].id, outcome: 'disputed' });
      expect(await takeMessages()).toEqual({});
      await manager.post(`/projects/${project.id}/resident-settings`, {
        version: 1,
        mailLanguage: 'zh',
      });
      await clerk.post('/mailings', {
        kind: 'receipt',
        recordIds: [receipt.id],
      });
      const demands = await clerk.post('/mailings', { kind: 'demand' });
      expect(await takeMessages()).toEqual({
        'ana@example.com': expect.objectContaining({
          subject: 'Riverside Gardens: 催缴通知单',
        }),
        'cai@example.com': expect.objectContaining({
          html: expect.stringContaining(receipt.receiptNo),
        }),
      });
      expect(await readCounts(clerk, demands)).toEqual({
        sent: 1,
        unaddressed: 1,
      });
      expect(
        getOutcome(
          await clerk.request('POST', '/mailings', {
            kind: 'demand',
            recordIds: [units[3].ownerId],
          }),
        ),
      ).toBe('422 nothing_to_mail');
    });

    it("mails a notice once to each address of its buildings' current residents", async () => {
      const { clerk } = fixture;
      const notice = {
        title: 'No <water>',
        text: 'From 9 to 12',
        buildings: ['tower a'],
      };
      await clerk.post('/notices', notice);
      const sendNotice = (fields, headers) =>
        clerk.request(
          'POST',
          '/notices',
          { ...notice, sendsMail: true, ...fields },
          headers,
        );
      expect(
        [
          await sendNotice({ buildings: ['Tower Z'] }),
          await sendNotice({ toDate: '2027-03-09' }),
        ].map(getOutcome),
      ).toEqual(['422 building_without_units', '422 period_reversed']);
      expect(await takeMessages()).toEqual({});

      await Promise.all(
        [1, 2].map(() => sendNotice({}, { 'Idempotency-Key': 'notice' })),
      );
      const mail = await takeMessages();
      expect(Object.keys(mail)).toEqual(['ana@example.com', 'tom@example.com']);
      expect(mail['tom@example.com'].html).toMatch(
        /No &lt;water&gt;.*From 9 to 12/s,
      );
      const [mailing] = await clerk.get('/mailings');
      expect((await readPrintout(mailing)).match(/Tower A · \d+/g)).toEqual([
        'Tower A · 102',
      ]);
    });

    it("mails a visit and a completion to the caller's recorded address, by hand or by the setting", async () => {
      const { manager, clerk, technician, project } = fixture;
      let order = await postOrder(clerk, {
        title: 'Private title',
        unitId: units[0].id,
        residentPhone: '+1 (202) 555-0177',
        assigneeId: technician.id,
      });
      await postEvent(clerk, order, 'add-caller', {
        residentName: 'A visitor',
        unitId: units[3].id,
      });
      await postEvent(clerk, order, 'schedule', VISIT);
      expect(await takeMessages()).toEqual({});
      const mailing = await clerk.post('/mailings', {
        kind: 'visit',
        recordIds: [order.id],
      });
      const { 'tom@example.com': confirmation, ...others } =
        await takeMessages();
      expect(others).toEqual({});
      expect(confirmation.html).toContain(
        'Saturday 13 March, between 10:00 and 12:00',
      );
      expect(confirmation.html).not.toMatch(/Private title|A visitor/);
      const [trackingUrl] = confirmation.html.match(/http:[^"]+/);
      expect(await readPrintout(mailing)).toMatch(/A visitor.*\/t\//s);
      expect(await readPrintout(mailing)).not.toContain(trackingUrl);

      await manager.post(`/projects/${project.id}/resident-settings`, {
        version: 1,
        mailsOrderUpdates: true,
      });
      await postEvent(technician, order, 'schedule', {
        ...VISIT,
        visitTo: '2027-03-13T11:00:00Z',
      });
      expect((await takeMessages())['tom@example.com'].html).toContain(
        '10:00 and 11:00',
      );
      for (const kind of ['accept', 'start']) {
        order = await postEvent(technician, order, kind);
      }
      await postEvent(
        manager,
        await completeOrder(technician, order),
        'verify',
      );
      expect(await takeMessages()).toEqual({
        'tom@example.com': expect.objectContaining({
          subject: 'Riverside Gardens: Work completed',
          html: expect.stringContaining(trackingUrl),
        }),
      });
      expect(await (await fetch(trackingUrl)).text()).toContain(
        'How did we do?',
      );
    });
  },
);
