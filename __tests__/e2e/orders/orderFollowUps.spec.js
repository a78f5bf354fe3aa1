import { DAY_MS } from '@estatecrew/domain/core/time.js';
import {
  completeOrder,
  postEvent,
  postOrder,
} from '../../support/modules/orders.js';
import {
  expect,
  getButton,
  getText,
  openTab,
  setOffline,
  test,
} from '../support/fixtures.js';
import { getTextbox } from '../support/locators.js';
import { addPhotos, getOrderCard } from '../support/orders.js';
import { startTapCounter } from '../support/tapCounter.js';

const getRadio = (scope, name) => scope.getByRole('radio', { name });

const createUnit = (manager, room, ownerName) =>
  manager.post('/units', {
    building: 'Tower 3',
    room,
    ownerName,
    ownerPhone: `202 555 ${room}`,
  });

/** Types into the focused flat field, and taps the match. */
async function chooseFlat(page, room) {
  await expect(getTextbox(page, 'Flat or caller')).toBeFocused();
  await page.keyboard.insertText(`3-${room}`);
  await getButton(page, new RegExp(`^Tower 3 · ${room}`)).click();
}

async function drawSignature(page) {
  const pad = page
    .getByRole('dialog')
    .getByRole('img', { name: "Resident's signature" });
  await pad.dragTo(pad, {
    sourcePosition: { x: 40, y: 90 },
    targetPosition: { x: 300, y: 30 },
  });
}

async function scoreCaller(page, choice) {
  await getButton(page, 'Call back').click();
  await getRadio(page, choice).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a leak gets a Saturday visit, a hold, a signed charge, a rejection, one bill, a call-back and a repeat', async ({
  server,
  openApp,
}) => {
  test.slow();
  const monday = new Date();
  monday.setUTCDate(monday.getUTCDate() + 8 - monday.getUTCDay());
  monday.setUTCHours(9, 0, 0, 0);
  const getDate = dayCount =>
    new Date(monday.getTime() + dayCount * DAY_MS).toISOString().slice(0, 10);
  server.clock.setNow(monday.toISOString());
  const { manager, clerk, technician } = await server.createCommunity({
    timeZone: 'UTC',
  });
  const area = await manager.post('/areas', { name: 'Tower 3' });
  const unit = await createUnit(manager, '1204', 'Mrs Adams');
  await postEvent(
    clerk,
    await postOrder(clerk, { title: 'Door closer', assigneeId: technician.id }),
    'schedule',
    {
      visitFrom: `${getDate(5)}T11:00Z`,
      visitTo: `${getDate(5)}T13:00Z`,
    },
  );

  const office = await openApp(clerk);
  const getTapCount = await startTapCounter(office);
  await getButton(office, 'New order').click();
  await chooseFlat(office, '1204');
  await expect(getTextbox(office, 'Title')).toBeFocused();
  await office.keyboard.insertText('Ceiling leak');
  await office.getByLabel('Type', { exact: true }).selectOption('Repair');
  await getButton(office, /^Assign to/).click();
  await getRadio(office, technician.user.name).click();
  await getButton(office, 'Save').click();
  expect(await getTapCount()).toBe(7);
  const banner = office
    .getByRole('status')
    .filter({ hasText: 'Number for the caller' });
  await expect(banner).toBeVisible();
  const [order] = await clerk.get('/orders?search=ceiling');
  await expect(banner).toContainText(order.number);
  expect(order).toMatchObject({
    unitId: unit.id,
    areaId: area.id,
    residentName: 'Mrs Adams',
    assigneeId: technician.id,
  });
  await getButton(office, 'Hide the number').click();
  const getOrder = () => clerk.get(`/orders/${order.id}`);

  const phone = await openApp(technician);
  await setOffline(phone, true);
  await getButton(getOrderCard(phone, 'Next'), 'Accept').click();
  await getButton(phone, /Ceiling leak/).click();
  await getButton(phone, 'Book visit').click();
  await getRadio(phone, 'Sat').click();
  await expect(
    getText(phone, /Overlaps with 11:00–13:00 · Door closer/),
  ).toBeVisible();
  await phone.getByRole('combobox', { name: 'From' }).selectOption('08:00');
  await expect(getText(phone, /Overlaps/)).toBeHidden();
  await getButton(phone, 'Book this window').click();
  await setOffline(phone, false);
  await expect.poll(getOrder).toMatchObject({
    dueAt: `${getDate(5)}T10:00:00.000Z`,
    originalDueAt: order.dueAt,
  });

  const earlierTapCount = await getTapCount();
  await openTab(office, 'Orders');
  await office.getByRole('searchbox').click();
  await office.keyboard.insertText('leak 1204');
  await expect(getOrderCard(office, 'Ceiling leak')).toContainText(
    /Marco Silva.*Accepted.*Visit Sat 08:00–10:00/,
  );
  expect((await getTapCount()) - earlierTapCount).toBe(2);

  server.clock.advance(5 * DAY_MS);
  await phone.reload();
  await expect(getText(phone, /^Due in (1 h|\d+ min)$/)).toBeVisible();
  await setOffline(phone, true);
  await getButton(phone, 'Start').click();
  await getButton(phone, 'Put on hold').click();
  await getRadio(phone, 'A part').click();
  await getRadio(phone, 'Tue').click();
  await getButton(phone, 'Start waiting').click();
  await setOffline(phone, false);
  await expect.poll(getOrder).toMatchObject({
    dueAt: `${getDate(8)}T17:00:00.000Z`,
    holdReason: 'part',
  });

  await setOffline(phone, true);
  await getButton(phone, 'Complete').click();
  await getTextbox(phone, 'Result note').fill('Replaced the valve');
  await addPhotos(phone, 1);
  for (const [number, label, amount] of [
    [1, 'Valve', '19.99'],
    [2, 'Labour', '30'],
  ]) {
    await getButton(phone, 'Add a part or labour').click();
    await getTextbox(phone, `Part or labour ${number}`).fill(label);
    await getTextbox(phone, `Amount ${number}`).fill(amount);
  }
  await getRadio(phone, 'Resident').click();
  await getButton(phone, 'Complete order').click();
  await expect(getText(phone, 'Ask the resident to sign here.')).toBeVisible();
  await drawSignature(phone);
  await getButton(phone, 'Complete order').click();
  await setOffline(phone, false);
  const charge = {
    status: 'Completed',
    costCents: 4999,
    holdUntil: null,
    signature: expect.stringMatching(/^M6\d 15\dL.*L50\d \d\d$/),
  };
  await expect.poll(getOrder).toMatchObject(charge);

  await office.goto(`orders/${order.id}`);
  await getButton(office, 'Reject').click();
  await getTextbox(office, 'Reason').fill('The ceiling is not painted');
  await getButton(office, 'Reject work').click();
  await getButton(phone, 'Complete').click();
  await getTextbox(phone, 'Result note').fill('Painted');
  await addPhotos(phone, 1);
  await getButton(phone, 'Complete order').click();
  await expect
    .poll(getOrder)
    .toMatchObject({ ...charge, resultNote: 'Painted' });
  expect(await clerk.get('/bills')).toEqual([]);
  await getButton(office, 'Verify').click();
  await expect
    .poll(() => clerk.get('/bills'))
    .toMatchObject([{ unitId: unit.id, amountCents: 4999, orderId: order.id }]);

  await scoreCaller(office, '2 ★');
  await getButton(office, 'Happened again').click();
  await getButton(office, 'Save').click();
  await expect
    .poll(() => clerk.get(`/orders?unitId=${unit.id}`))
    .toMatchObject([
      {
        repeatOfId: order.id,
        title: 'Ceiling leak',
        residentName: 'Mrs Adams',
        isChargeable: false,
      },
      { id: order.id, repeatCount: 1, scoreTotal: 2 },
    ]);

  await getButton(office, 'More actions').click();
  await getButton(office, /^Print work sheet/).click();
  const costs = office.frameLocator('iframe').locator('.costs');
  await expect(costs).toContainText(
    /Valve\s*\$19.99\s*Labour\s*\$30.00\s*The resident pays\s*\$49.99/,
  );
  await expect(costs.locator('path')).toHaveAttribute(
    'd',
    (await getOrder()).signature,
  );
});

test('five callers on one lift count as one fault, and are all called back', async ({
  server,
  community,
  openApp,
}) => {
  test.slow();
  const { manager, clerk, technician, guard } = community;
  const lift = await manager.post('/devices', {
    code: 'L2',
    name: 'Lift 2',
    locationText: 'Tower 3, lobby',
  });
  const rooms = ['1201', '1202', '1203'];
  for (const room of rooms) {
    await createUnit(manager, room, `Owner ${room}`);
  }
  const fault = {
    type: 'public-area',
    deviceId: lift.id,
    locationText: lift.locationText,
  };
  let order = await postOrder(clerk, {
    ...fault,
    title: 'Lift stops',
    residentName: 'Mrs Adams',
    assigneeId: technician.id,
  });
  const getOrder = () => clerk.get(`/orders/${order.id}`);

  const guardPage = await openApp(guard, {
    path: `orders/new?deviceId=${lift.id}`,
  });
  await expect(
    getText(guardPage, /A fault of this device was reported/),
  ).toBeInViewport();
  await expect(getText(guardPage, 'Lift stops')).toBeHidden();

  const page = await openApp(clerk, {
    path: 'orders',
    viewport: { width: 1366, height: 650 },
  });
  for (const room of rooms) {
    await getButton(page, 'New order').click();
    await chooseFlat(page, room);
    await expect(getButton(page, 'Add this caller')).toBeInViewport();
    await getButton(page, 'Add this caller').click();
  }
  await getButton(page, 'New order').click();
  await getTextbox(page, 'Title').fill('Lift is stuck');
  await page
    .getByLabel('Type', { exact: true })
    .selectOption('Equipment repair');
  await getButton(page, /^Device/).click();
  await getRadio(page, /Lift 2/).click();
  await expect(getText(page, /open order at this location/)).toBeInViewport();
  await getTextbox(page, 'Resident name').fill('Mr Baker');
  await getButton(page, 'Save').click();
  await page.getByRole('row', { name: /Lift is stuck/ }).click();
  await getButton(page, 'More actions').click();
  await getButton(page, /^Merge into/).click();
  await getButton(page, /^Order to keep/).click();
  await getRadio(page, /Lift stops/).click();
  await getButton(page, 'Merge').click();
  await expect.poll(getOrder).toMatchObject({ callerCount: 5 });

  for (const kind of ['accept', 'start']) {
    order = await postEvent(technician, order, kind);
  }
  await completeOrder(technician, order);
  await page.getByRole('tab', { name: 'Call-backs' }).click();
  await page.getByRole('row', { name: /Lift stops/ }).click();
  for (const choice of ['5 ★', '4 ★', 'Not reached', '4 ★', '3 ★']) {
    await scoreCaller(page, choice);
  }
  await expect(getText(page, 'Nobody is waiting for a call')).toBeVisible();
  await scoreCaller(page, '4 ★');
  await expect
    .poll(getOrder)
    .toMatchObject({ callBackStatus: 'done', scoreCount: 5, scoreTotal: 20 });
  const year = Number(server.clock.getNow().slice(0, 4));
  const { total } = await manager.get(
    `/reports/orders?from=${year - 1}-01-01&to=${year + 1}-12-31`,
  );
  expect(total).toMatchObject({ created: 1, faults: 1 });
});
