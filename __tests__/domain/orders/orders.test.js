import { test } from 'node:test';
import { listOrderActions } from '@estatecrew/domain/orders/actions.js';
import {
  findDefaultAreaId,
  isSameLocation,
} from '@estatecrew/domain/orders/locations.js';
import { expect } from 'expect';

for (const [first, second, expected] of [
  ['Tower 3, room 1204', '3-1204', true],
  ['3栋1204室', 'ｔｏｗｅｒ ３ １２０４', true],
  ['Tower 1, room 0101', '1/101', true],
  ['Tower 3, room 1204', ' TOWER 3 ', true],
  ['Steps by the east gate', 'east gate', true],
  ['东门岗亭', '东门', true],
  ['Tower 3, room 1204', 'Tower 3, room 1205', false],
  ['Tower 3, room 1204', 'Tower 13', false],
  ['Tower 1, floor 2', 'Tower 2, floor 1', false],
  ['East gate', 'West gate', false],
  ['Tower 3', '3', false],
  [null, '', false],
]) {
  test(`"${first}" and "${second}" are ${expected ? 'one location' : 'different locations'}`, () => {
    const orders = [first, second].map(locationText => ({
      locationText,
      unitId: null,
    }));
    expect([
      isSameLocation(...orders),
      isSameLocation(...orders.reverse()),
    ]).toEqual([expected, expected]);
  });
}

test('orders on one device share a location, whatever their text', () => {
  expect(
    isSameLocation(
      { deviceId: 'pump', locationText: 'B2' },
      { deviceId: 'pump' },
    ),
  ).toBe(true);
});

for (const [role, status, assigneeId, expected] of [
  ['repair', 'New', null, ['claim', 'note', 'print']],
  [
    'repair',
    'Assigned',
    'self',
    ['accept', 'note', 'schedule', 'hold', 'add-caller', 'print'],
  ],
  ['repair', 'InProgress', 'colleague', ['note', 'print']],
  [
    'service',
    'New',
    null,
    [
      'assign',
      'note',
      'schedule',
      'hold',
      'add-caller',
      'merge',
      'edit',
      'print',
      'cancel',
    ],
  ],
  ['service', 'Completed', 'colleague', ['note', 'repeat', 'print']],
  [
    'manager',
    'InProgress',
    'colleague',
    [
      'note',
      'schedule',
      'hold',
      'supervise',
      'reassign',
      'add-caller',
      'edit',
      'print',
    ],
  ],
  [
    'manager',
    'Completed',
    'colleague',
    ['verify', 'reject', 'note', 'repeat', 'print'],
  ],
]) {
  test(`role ${role} is offered ${expected.join(', ')} in status ${status}`, () => {
    const order = {
      type: 'repair',
      creatorId: 'colleague',
      status,
      assigneeId,
    };
    expect(listOrderActions(order, { id: 'self', roles: [role] })).toEqual(
      expected,
    );
  });
}

for (const [building, names, expected] of [
  ['A', ['Block A', 'Block B'], 'Block A'],
  ['3', ['Tower 3', 'Tower 13'], 'Tower 3'],
  ['3', ['Tower 3', '3栋'], '3栋'],
  ['3', ['Tower 3', 'Block 3'], null],
  ['Tower 3', ['Block 3'], null],
]) {
  test(`building "${building}" has the area ${expected} among ${names}`, () => {
    const areas = names.map(name => ({ id: name, name }));
    expect(findDefaultAreaId({ unit: { building } }, areas)).toBe(expected);
  });
}
