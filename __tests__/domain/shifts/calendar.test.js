import { test } from 'node:test';
import { getElapsedMs, HOUR_MS } from '@estatecrew/domain/core/time.js';
import {
  createShiftCalendar,
  findCurrentDuty,
  findPreviousDuty,
  isOffDuty,
  listDayDuties,
} from '@estatecrew/domain/shifts/calendar.js';
import { isOffSick } from '@estatecrew/domain/shifts/cover.js';
import { expect } from 'expect';

const NIGHT = {
  id: 'night',
  startTime: '19:00',
  endTime: '07:00',
  formerTimes: [],
};

const createCalendar = ({
  shift,
  shiftIds = ['night'],
  rotaOverrides = [],
} = {}) =>
  createShiftCalendar({
    timeZone: 'America/New_York',
    shifts: [{ ...NIGHT, ...shift }],
    rotas: [
      { memberId: 'omar', startDate: '2027-01-04', endDate: null, shiftIds },
    ],
    rotaOverrides,
    members: [],
  });

const toWinterInstant = text => new Date(`2027-${text}-05:00`).toISOString();

test('a shift over midnight belongs to its first date, and includes its start but not its end', () => {
  const calendar = createCalendar({
    shiftIds: [...Array(4).fill('night'), null, null],
  });
  const expectedDates = {
    '01-04T03:00': undefined,
    '01-04T18:59:59.999': undefined,
    '01-04T19:00': '2027-01-04',
    '01-08T06:59:59.999': '2027-01-07',
    '01-08T07:00': undefined,
    '01-09T03:00': undefined,
    '01-10T03:00': undefined,
    '01-10T19:00': '2027-01-10',
    '12-30T19:00': '2027-12-30',
    '12-29T19:00': undefined,
  };
  for (const [time, date] of Object.entries(expectedDates)) {
    expect([
      time,
      findCurrentDuty(calendar, 'omar', toWinterInstant(time))?.date,
    ]).toEqual([time, date]);
  }
  expect(
    findPreviousDuty(calendar, 'omar', toWinterInstant('01-11T03:00')).date,
  ).toBe('2027-01-07');
  expect(
    findPreviousDuty(calendar, 'omar', toWinterInstant('01-05T03:00')),
  ).toBeNull();
});

test('a shift keeps its local times over both daylight-saving changes', () => {
  const listHours = shift =>
    ['2027-03-13', '2027-03-14', '2027-11-06', '2027-11-07'].map(date => {
      const [{ startsAt, endsAt }] = listDayDuties(
        createCalendar({ shift }),
        'omar',
        date,
      );
      return getElapsedMs(startsAt, endsAt) / HOUR_MS;
    });
  expect(listHours()).toEqual([11, 12, 13, 12]);
  expect(listHours({ startTime: '08:00', endTime: '08:00' })).toEqual([
    23, 24, 25, 24,
  ]);
});

test('a shift that had ended keeps the times of its day', () => {
  const formerTimes = [
    { ...NIGHT, replacedAt: toWinterInstant('01-06T03:00') },
  ];
  const calendar = createCalendar({ shift: { endTime: '06:00', formerTimes } });
  expect(
    ['2027-01-04', '2027-01-05'].map(
      date => listDayDuties(calendar, 'omar', date)[0].endsAt,
    ),
  ).toEqual(['01-05T07:00', '01-06T06:00'].map(toWinterInstant));
});

test('a member with no rota is off duty only on a date marked absent', () => {
  const calendar = createCalendar({
    rotaOverrides: [{ memberId: 'sam', date: '2027-01-05', shiftId: null }],
  });
  expect(
    ['01-04T23:59', '01-05T00:00', '01-06T00:00'].map(time =>
      isOffDuty(calendar, 'sam', toWinterInstant(time)),
    ),
  ).toEqual([false, true, false]);
});

test('sickness lasts until the end of the night shift that it replaces', () => {
  const calendar = createCalendar({
    rotaOverrides: [
      { memberId: 'omar', date: '2027-01-05', shiftId: null, isSick: true },
    ],
  });
  expect(
    ['01-05T03:00', '01-06T03:00', '01-06T19:00'].map(time =>
      isOffSick(calendar, 'omar', toWinterInstant(time)),
    ),
  ).toEqual([false, true, false]);
});
