/** Creates the shifts `day` (07:00 to 19:00) and `night`. */
export const createTestShifts = async ({ manager }) => ({
  day: await manager.post('/shifts', {
    name: 'Day',
    startTime: '07:00',
    endTime: '19:00',
  }),
  night: await manager.post('/shifts', {
    name: 'Night',
    startTime: '19:00',
    endTime: '07:00',
  }),
});

/** `cycle` holds a shift, or null, for each day from `startDate`. */
export const createTestRota = ({ manager }, member, startDate, cycle) =>
  manager.post('/rotas', {
    memberId: member.id,
    startDate,
    shiftIds: cycle.map(shift => shift?.id ?? null),
  });

export const buildFourOnTwoOff = shift => [...Array(4).fill(shift), null, null];
