import { randomUUID } from 'node:crypto';
import {
  addDays,
  addMilliseconds,
  HOUR_MS,
  toLocalDate,
} from '@estatecrew/domain/core/time.js';
import { insertReport } from '@estatecrew/domain/inbox/submission.js';
import { commands } from '@estatecrew/domain/registry.js';
import { drawPicture } from './pictures.js';

// `[poster, hours ago, fields]`. `scene` draws a photo, and `declineReason` declines the report.
const REPORTS = [
  [
    'community',
    50,
    {
      description: 'The street light outside the main gate is off.',
      declineReason:
        'That light belongs to the city. We have passed your report on.',
    },
  ],
  [
    'area',
    3,
    {
      description:
        'The bins are overflowing again, and bags are piling up beside them.',
      locationText: 'Level B1',
      scene: 'bins',
    },
  ],
  [
    'device',
    1,
    {
      description: 'The button for floor 9 does not light up.',
      residentName: 'Ingrid Olsen',
    },
  ],
  [
    'community',
    0.3,
    {
      description: 'Kitchen tap keeps dripping',
      locationText: 'Tower 2, flat 203',
      residentName: 'Noah Patel',
      residentPhone: '(202) 555-0181',
      scene: 'pipe',
    },
  ],
];

async function seedReports(demo, getTime) {
  const { runCommand, listRecords, services, clock, project, areaIds } = demo;
  const [lift] = await listRecords('devices', { filter: { code: 'LIFT-003' } });
  const posters = {};
  for (const [name, body] of Object.entries({
    community: {},
    area: { areaId: areaIds['Car park'] },
    device: { deviceId: lift.id },
  })) {
    posters[name] = await runCommand(
      'manager',
      getTime(240),
      commands.createReportLink,
      body,
    );
  }
  for (const [
    poster,
    hourCount,
    { scene, declineReason, ...fields },
  ] of REPORTS) {
    const id = randomUUID();
    clock.setNow(getTime(hourCount));
    const photoKeys = scene
      ? [
          await services.media.storeSystemImage(
            project.id,
            await drawPicture(scene),
          ),
        ]
      : [];
    await services.transactions.runOperation(
      { projectId: project.id },
      context =>
        insertReport(context, id, posters[poster], { ...fields, photoKeys }),
    );
    if (declineReason) {
      await runCommand(
        'clerk',
        getTime(hourCount - 1),
        commands.declineReport,
        { reason: declineReason },
        { id, version: 1 },
      );
    }
  }
}

/** Adds posters, reports in the inbox, a mailed notice and one tower's mailed statements. */
export async function seedInbox(demo) {
  const { runCommand, listRecords, project, now } = demo;
  const getTime = hourCount => addMilliseconds(now, -hourCount * HOUR_MS);
  const today = toLocalDate(now, project.timeZone);
  await runCommand(
    'manager',
    getTime(240),
    commands.setResidentSettings,
    { officePhone: '(202) 555-0100' },
    (await listRecords('projects'))[0],
  );
  await seedReports(demo, getTime);
  await runCommand('accountant', getTime(0.2), commands.createMailing, {
    kind: 'statement',
    buildings: ['Tower 1'],
    from: addDays(today, -90),
  });
  await runCommand('clerk', getTime(0.1), commands.createNotice, {
    title: 'No water in Tower 2',
    text: 'Each morning from 09:00 to 12:00, while the tank is cleaned.',
    buildings: ['Tower 2'],
    toDate: addDays(today, 3),
    sendsMail: true,
  });
}
