import { it } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { expect } from 'expect';
import { createSignalQueue } from '../../../backend/services/sync/signalQueue.js';

it("the signal queue signals each socket once, without delaying another project's, and slower while the process is busy", async t => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const usage = {};
  t.mock.method(performance, 'eventLoopUtilization', () => usage);
  const signalledIndexes = [];
  const sockets = Array.from({ length: 10 }, (_value, index) => ({
    data: { projectId: index < 9 ? 'first' : 'second' },
    emit: () => signalledIndexes.push(index),
  }));
  [...sockets, ...sockets].forEach(createSignalQueue());
  await setImmediate();
  expect(signalledIndexes.splice(0)).toEqual([0, 1, 2, 9]);
  const intervals = [0.9, 0.1, 0.1, 0.1].map(utilization => {
    usage.utilization = utilization;
    t.mock.timers.tick(25);
    return signalledIndexes.splice(0);
  });
  expect(intervals).toEqual([[3, 4], [5, 6, 7], [8], []]);
});
