import { HOUR_MS } from '@estatecrew/domain/core/time.js';
import { AlarmType } from '@notifee/react-native';
import { NativeModules } from 'react-native';
import '../../src/utils/i18n.js';
import { createNotifier } from '../../src/platform/notifier.js';
import {
  createPressEvent,
  flushPromises,
  isAndroid,
  listScheduledIds,
  listShownNotifications,
} from './support/device.js';

const { NotifeeApiModule } = NativeModules;
const NOTIFICATION = {
  id: 'assign:1',
  title: 'Assigned to you',
  body: 'Pressure <b>2 bar',
  data: { entity: 'orders', recordId: '1', projectId: '2' },
};
const createDeadline = id => ({
  ...NOTIFICATION,
  id,
  timestamp: Date.now() + HOUR_MS,
});

test("users' text stays text where the system renders HTML", async () => {
  await createNotifier().show(NOTIFICATION);
  expect(listShownNotifications()).toMatchObject([
    {
      ...NOTIFICATION,
      body: isAndroid ? 'Pressure &lt;b&gt;2 bar' : NOTIFICATION.body,
    },
  ]);
});

test('a new schedule replaces future triggers and keeps a delayed one', async () => {
  const notifier = createNotifier();
  await NotifeeApiModule.createTriggerNotification(
    { id: 'late' },
    { timestamp: Date.now() - 1 },
  );
  await notifier.replaceScheduled([createDeadline('first')]);
  await notifier.replaceScheduled([
    createDeadline('second'),
    { ...createDeadline('imminent'), timestamp: Date.now() },
  ]);
  expect(await listScheduledIds()).toEqual(['late', 'second', 'imminent']);
  await notifier.clear();
  expect(await listScheduledIds()).toEqual([]);
});

test('an alarm is inexact where Android forbids exact ones', async () => {
  NotifeeApiModule.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: 1,
    android: { alarm: 0 },
  });
  await createNotifier().replaceScheduled([createDeadline('first')]);
  expect(
    NotifeeApiModule.createTriggerNotification.mock.lastCall[1].alarmManager
      .type,
  ).toBe(
    isAndroid
      ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
  );
});

test('a tap waits for the first subscriber and arrives once, however it is reported', async () => {
  const notifier = createNotifier();
  const listener = jest.fn();
  NotifeeApiModule.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });
  await notifier.handleEvent(createPressEvent(NOTIFICATION));
  notifier.subscribe(listener)();
  notifier.subscribe(listener);
  await notifier.handleEvent(createPressEvent({ id: 'patrol', data: {} }));
  await notifier.handleEvent({ ...createPressEvent(NOTIFICATION), type: 0 });
  await flushPromises();
  expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
});
