import {
  callContractor,
  recordContractorStep,
} from '@estatecrew/domain/contractors/calls.js';
import { createContractor } from '@estatecrew/domain/contractors/contractors.js';
import { createDocument } from '@estatecrew/domain/documents/commands.js';
import {
  addOrderEvent,
  createOrder,
} from '@estatecrew/domain/orders/commands.js';
import { createPdf } from './pdf.js';
import { drawPicture } from './pictures.js';

// Name, trade, phone, e-mail, and the prefix of its devices' codes.
const CONTRACTORS = [
  ['Summit Lifts', 'Lifts', '202 555 0171', 'service@summit.example', 'LIFT'],
  [
    'Harbour Fire Safety',
    'Fire safety',
    '202 555 0172',
    'office@harbour.example',
    'FIRE',
  ],
];

async function seedCallOut(seeder, contractor, device) {
  const { runCommand, getInstant, uploadPhoto, users } = seeder;
  const photoKeys = [
    await uploadPhoto('secondTechnician', await drawPicture('pump')),
  ];
  let order = await runCommand('manager', getInstant(6, '08:05'), createOrder, {
    type: 'equipment-repair',
    title: 'Lift stops between floors 4 and 5',
    priority: 'normal',
    deviceId: device.id,
    areaId: device.areaId,
    locationText: device.locationText,
    assigneeId: users.secondTechnician.id,
  });
  for (const [time, command, body] of [
    ['08:10', addOrderEvent, { kind: 'accept' }],
    ['08:20', addOrderEvent, { kind: 'start' }],
    [
      '08:40',
      callContractor,
      { contractorId: contractor.id, holdUntil: getInstant(6, '12:40') },
    ],
    ['09:35', recordContractorStep, { step: 'arrived' }],
    ['11:10', recordContractorStep, { step: 'restored' }],
    [
      '11:20',
      addOrderEvent,
      { kind: 'complete', text: 'Door lock contact replaced.', photoKeys },
    ],
  ]) {
    order = await runCommand(
      'secondTechnician',
      getInstant(6, time),
      command,
      body,
      order,
    );
  }
  await runCommand(
    'manager',
    getInstant(6, '14:00'),
    addOrderEvent,
    { kind: 'verify' },
    order,
  );
}

/** Contractors with a past call-out, and documents that are valid, expiring and expired. */
export async function seedDocuments(seeder, devices) {
  const { runCommand, getInstant, getDate, uploadPhoto } = seeder;
  const createdAt = getInstant(7, '11:00');
  const contractors = [];
  for (const [name, trade, phone, email, codePrefix] of CONTRACTORS) {
    const deviceIds = Object.values(devices)
      .filter(({ code }) => code.startsWith(codePrefix))
      .map(({ id }) => id);
    contractors.push(
      await runCommand('manager', createdAt, createContractor, {
        name,
        trade,
        phone,
        email,
        deviceIds,
      }),
    );
  }
  for (const [title, daysLeft, owner] of [
    ['Lift 1 safety certificate', 240, { deviceId: devices['LIFT-001'].id }],
    ['Lift 2 safety certificate', 25, { deviceId: devices['LIFT-002'].id }],
    ['Lift 3 safety certificate', -3, { deviceId: devices['LIFT-003'].id }],
    ['Lift service contract', 310, { contractorId: contractors[0].id }],
    ['Public liability insurance', 150, {}],
  ]) {
    await runCommand('manager', createdAt, createDocument, {
      title,
      expiresOn: getDate(-daysLeft),
      fileKeys: [await uploadPhoto('manager', createPdf(title))],
      ...owner,
    });
  }
  await seedCallOut(seeder, contractors[0], devices['LIFT-002']);
}
