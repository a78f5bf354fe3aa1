export const ROLES = [
  'manager',
  'repair',
  'service',
  'quality',
  'security',
  'finance',
  'grounds',
];

/** The actor of jobs and of unauthenticated routes. It has a manager's rights, and is stored as null. */
export const SYSTEM_ACTOR = {
  id: null,
  name: null,
  status: 'active',
  roles: ['manager'],
  formerRoles: {},
};

export const isManager = member => member.roles.includes('manager');

/** Whether `member` is a manager or holds one of `roles`. */
export const hasAnyRole = (member, roles) =>
  member.roles.some(role => role === 'manager' || roles.includes(role));

/** The audience tag that matches the user `userId` only while they hold `role`. */
export const getRoleHolderTag = (role, userId) => `${role}:${userId}`;

/** The audience tags that match `member`: their roles, their user id, and both combined. */
export const getMemberTags = ({ id, roles }) => [
  ...roles,
  id,
  ...roles.map(role => getRoleHolderTag(role, id)),
];
