// The read rules, duplicated so that the checker does not depend on domain/.
const ORDER_TYPES_BY_ROLE = {
  repair: ['repair', 'public-area', 'equipment-repair', 'quality-rectify'],
  quality: ['public-area', 'quality-rectify'],
};

const isClerk = ({ roles }) => roles.includes('service');
const isCollector = member =>
  isClerk(member) || member.roles.includes('finance');
const isMeterReader = member =>
  isCollector(member) || member.roles.includes('repair');
const isAnyMember = () => true;
const hasRoleForKind = ({ roles }, { kind }) =>
  roles.includes(kind === 'quality' ? 'quality' : 'repair');

// Managers see everything, and nobody else sees an entity that is absent here.
const READ_RULES = {
  projects: (_member, { inviteCode }) => !inviteCode,
  members: isAnyMember,
  areas: isAnyMember,
  devices: isAnyMember,
  contractors: isAnyMember,
  documents: (_member, { deviceId, contractorId }) => deviceId && !contractorId,
  reminders: ({ id }, { userId }) => userId === id,
  orders(member, order) {
    const isOwn = [order.creatorId, order.assigneeId].includes(member.id);
    const isListed =
      order.events.some(({ assigneeId }) => assigneeId === member.id) ||
      member.roles.some(role =>
        ORDER_TYPES_BY_ROLE[role]?.includes(order.type),
      );
    const namesResident = /Mrs Chen|555 ?0199/.test(JSON.stringify(order));
    const leaksCosts =
      order.assigneeId !== member.id &&
      JSON.stringify(order).includes('Spare part');
    return (
      isClerk(member) ||
      (!leaksCosts && (isOwn || (isListed && !namesResident)))
    );
  },
  units: (member, unit) =>
    isCollector(member) ||
    ['ownerName', 'ownerPhone', 'ownerEmail', 'residentsText', 'note'].every(
      field => !unit[field],
    ),
  residentReports: isClerk,
  notices: isAnyMember,
  mailings: (member, { kind }) =>
    ['notice', 'visit', 'completion'].includes(kind)
      ? isClerk(member)
      : isCollector(member),
  residents: isCollector,
  receipts: isCollector,
  credits: isCollector,
  cashBalances: isCollector,
  bills: isCollector,
  payments: isCollector,
  paymentExceptions: isCollector,
  visits: isCollector,
  charges: isCollector,
  chargeOverrides: isCollector,
  handovers: isCollector,
  billingRuns: ({ roles }) => roles.includes('finance'),
  sitePlans: ({ roles }) => roles.includes('security'),
  meters: isMeterReader,
  meterReadings: isMeterReader,
  templates: hasRoleForKind,
  checkTasks: (member, task) =>
    hasRoleForKind(member, task) ||
    [task.assigneeId, task.doneById].includes(member.id),
  checkRounds: (member, round) =>
    hasRoleForKind(member, round) || round.assigneeIds.includes(member.id),
  routes: ({ id }, { guardIds, coverGuardIds }) =>
    [...guardIds, ...coverGuardIds].includes(id),
  patrolRuns: ({ id }, { status, guardId, guardIds, rosteredGuardIds }) =>
    guardId
      ? guardId === id
      : rosteredGuardIds.includes(id) ||
        (status === 'scheduled' && guardIds.includes(id)),
  logEntries: ({ roles }, { addressedRoles }) =>
    ['security', 'service', ...addressedRoles].some(role =>
      roles.includes(role),
    ),
  logAcknowledgements: ({ id }, { memberId }) => memberId === id,
  shifts: isAnyMember,
  rotas: isAnyMember,
  rotaOverrides: ({ id }, { memberId, isSick }) => memberId === id || !isSick,
};

/** Whether `member`, as `{ id, roles }`, may receive `record` with the fields that it has. A removed member has no roles. */
export const mayReceive = (member, entity, record) =>
  member.roles.includes('manager') ||
  (member.roles.length > 0 && Boolean(READ_RULES[entity]?.(member, record)));
