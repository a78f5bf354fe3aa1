import { describe, it } from 'node:test';
import { acknowledgeLog } from '@estatecrew/domain/logbook/acknowledgements.js';
import {
  getLastSerial,
  listBriefingEntries,
} from '@estatecrew/domain/logbook/briefing.js';
import {
  closeLogEntry,
  correctLogEntry,
  createLogEntry,
} from '@estatecrew/domain/logbook/commands.js';
import { commands } from '@estatecrew/domain/registry.js';
import { createShiftCalendar } from '@estatecrew/domain/shifts/calendar.js';
import { expect } from 'expect';
import { sendMemberChange } from '../../support/modules/accounts.js';
import { createEntry } from '../../support/modules/logbook.js';
import {
  createTestRota,
  createTestShifts,
} from '../../support/modules/shifts.js';
import {
  listGroups,
  queueOrder,
  setUpOfflineSuite,
} from '../../support/offline.js';

const queueEntry = (phone, kind, text, fields) =>
  phone.dispatch(createLogEntry, { payload: { kind, text, ...fields } });

async function reconnectPhone(phone) {
  phone.isOnline = true;
  await phone.synchronize();
  expect(listGroups(phone)).toEqual([]);
}

describe('the logbook on phones', () => {
  const suite = setUpOfflineSuite();
  const setTime = time =>
    suite.server.clock.setNow(`2027-03-${time}:00Z`, { isFrozen: true });

  /** Syncs, acknowledges the phone's briefing if it has one, and returns its texts. */
  async function readBriefing(phone) {
    await phone.synchronize();
    const { records, session } = phone.getState();
    const calendar = createShiftCalendar({
      timeZone: 'UTC',
      ...Object.fromEntries(
        ['shifts', 'rotas', 'rotaOverrides', 'members'].map(entity => [
          entity,
          phone.listRecords(entity),
        ]),
      ),
    });
    const entries = listBriefingEntries(
      {
        calendar,
        entries: phone.listRecords('logEntries'),
        acknowledgements: phone.listRecords('logAcknowledgements'),
      },
      records.members.get(session.user.id),
      suite.server.clock.getNow(),
    );
    if (entries.length > 0) {
      await phone.dispatch(acknowledgeLog, {
        payload: { lastSerial: getLastSerial(entries) },
      });
    }
    return entries.map(({ text }) => text);
  }

  it('keeps both closings that two people make offline, and a reopening undoes only the one it saw', async () => {
    const { guard, clerk } = suite;
    const { id: recordId } = await createEntry(guard, 'parcel', 'Box');
    const phones = [await suite.openPhone(guard), await suite.openPhone(clerk)];
    for (const [phone, time, text] of [
      [phones[0], '10T09:00', 'Mr Kim'],
      [phones[1], '10T10:00', 'Mrs Kim'],
    ]) {
      phone.isOnline = false;
      setTime(time);
      await phone.dispatch(closeLogEntry, { recordId, payload: { text } });
    }
    await reconnectPhone(phones[1]);
    await reconnectPhone(phones[0]);
    const [{ events }] = phones[1].listRecords('logEntries');
    await phones[1].dispatch(correctLogEntry, {
      recordId,
      payload: { text: 'Wrong parcel', undoneIds: [events[0].id] },
    });
    await reconnectPhone(phones[1]);
    expect(await guard.get(`/log-entries/${recordId}`)).toMatchObject({
      status: 'closed',
      endedAt: '2027-03-10T09:00:00.000Z',
      events: [
        { text: 'Mr Kim', actorId: guard.id },
        { text: 'Mrs Kim', actorId: clerk.id },
        { undoneIds: [events[0].id] },
      ],
    });
  });

  it('briefs on the latest entry first, whichever was received first', async () => {
    const { guard, clerk, secondGuard } = suite;
    const phone = await suite.openPhone(guard);
    phone.isOnline = false;
    await queueEntry(phone, 'parcel', 'Early');
    setTime('10T09:00');
    await createEntry(clerk, 'parcel', 'Late');
    await reconnectPhone(phone);
    expect(await readBriefing(await suite.openPhone(secondGuard))).toEqual([
      'Late',
      'Early',
    ]);
  });

  it('sends an incident with its order and their shared photo', async () => {
    const phone = await suite.openPhone(suite.guard);
    phone.isOnline = false;
    const photoKeys = [await phone.takePhoto()];
    const { id } = await queueEntry(phone, 'incident', 'Gate', { photoKeys });
    await queueOrder(phone, { sourceLogEntryId: id, photoKeys });
    await reconnectPhone(phone);
    const [order] = await suite.manager.get('/orders');
    expect(order).toMatchObject({ sourceLogEntryId: id, photoKeys });
    expect(await suite.secondGuard.get(`/log-entries/${id}`)).toMatchObject({
      photoKeys,
      events: [{ kind: 'order', text: order.number }],
    });
  });

  it('accepts the queued entries of a guard who has lost the role', async () => {
    const { manager, guard } = suite;
    const phone = await suite.openPhone(guard);
    phone.isOnline = false;
    await sendMemberChange(manager, guard, { roles: ['grounds'] });
    setTime('10T09:00');
    const { id: recordId } = await queueEntry(phone, 'parcel', 'Box');
    await phone.dispatch(closeLogEntry, { recordId });
    setTime('10T15:00');
    await reconnectPhone(phone);
    expect(await manager.get('/log-entries')).toMatchObject([
      { text: 'Box', status: 'closed', createdAt: '2027-03-10T09:00:00.000Z' },
    ]);
    expect(phone.listRecords('logEntries')).toEqual([]);
  });

  it('names a unit in words if the server rejected its creation', async () => {
    const payload = { building: 'A', room: '7' };
    const phone = await suite.openPhone(suite.manager);
    await suite.manager.post('/units', payload);
    const { id: unitId } = await phone.dispatch(commands.createUnit, {
      payload,
    });
    await queueEntry(phone, 'parcel', 'Box', { unitId });
    await phone.synchronize();
    expect(await suite.guard.get('/log-entries')).toMatchObject([
      { text: 'Box · A · 7', unitId: null },
    ]);
  });

  it("erases a visitor from the phone's storage", async () => {
    const { project, manager, guard } = suite;
    await manager.patch(`/projects/${project.id}`, {
      version: project.version,
      visitorRetentionDays: 1,
    });
    const phone = await suite.openPhone(guard);
    const { id: recordId } = await queueEntry(phone, 'visitor', 'Petrova');
    await phone.dispatch(closeLogEntry, { recordId });
    await phone.synchronize();
    const readStorage = () => [...phone.storedValues.values()].join();
    expect(readStorage()).toMatch(/petrova/i);
    setTime('11T08:00');
    await phone.synchronize();
    expect(readStorage()).not.toMatch(/petrova/i);
  });

  it('briefs a guard at the start of each shift of the rota', async () => {
    const { guard, clerk } = suite;
    const { night } = await createTestShifts(suite);
    await createTestRota(suite, guard, '2027-03-09', [night]);
    const phone = await suite.openPhone(guard);
    async function logVisit(text) {
      const { id } = await createEntry(clerk, 'visitor', text);
      await clerk.post(`/log-entries/${id}/close`);
    }
    await logVisit('Day visitor');
    await createEntry(clerk, 'parcel', 'Box');
    const note = await createEntry(clerk, 'note', 'Gate');
    setTime('10T18:50');
    expect(await readBriefing(phone)).toEqual(['Gate', 'Box', 'Day visitor']);
    setTime('10T18:55');
    await logVisit('Last visitor');
    setTime('10T19:00');
    expect(await readBriefing(phone)).toEqual(['Last visitor']);

    setTime('11T00:30');
    await logVisit('Night visitor');
    expect(await readBriefing(phone)).toEqual([]);
    await createEntry(clerk, 'parcel', 'Sent late', {
      occurredAt: '2027-03-10T12:00:00Z',
    });
    await clerk.post(`/log-entries/${note.id}/corrections`, { text: 'East' });
    expect(await readBriefing(phone)).toEqual(['Gate', 'Sent late']);
    setTime('11T01:00');
    await logVisit('Second night visitor');
    setTime('11T19:00');
    expect(await readBriefing(phone)).toEqual(['Sent late', 'Box']);
  });

  it('briefs without a rota, and an acknowledgement made offline covers only what the phone had', async () => {
    const { manager, guard, clerk, technician } = suite;
    await createEntry(clerk, 'parcel', 'Box');
    await createEntry(guard, 'visitor', 'Own visitor');
    const phone = await suite.openPhone(guard);
    phone.isOnline = false;
    await createEntry(clerk, 'incident', 'Gate');
    await createEntry(manager, 'note', 'Helmets', {
      addressedRoles: ['repair'],
    });
    expect(await readBriefing(phone)).toEqual(['Box']);
    expect(await readBriefing(phone)).toEqual([]);
    await reconnectPhone(phone);
    expect(await readBriefing(phone)).toEqual(['Gate']);
    expect(await readBriefing(await suite.openPhone(technician))).toEqual([
      'Helmets',
    ]);
    expect(await readBriefing(await suite.openPhone(manager))).toEqual([
      'Gate',
    ]);
    setTime('11T08:00');
    expect(await readBriefing(phone)).toEqual(['Own visitor', 'Box']);
  });
});
