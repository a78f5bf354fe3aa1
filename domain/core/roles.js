export const ROLES = ['manager', 'repair', 'service', 'quality', 'security'];

export const isManager = member => member.roles.includes('manager');

/** Whether `member` is a manager or holds one of `roles`. */
export const hasAnyRole = (member, roles) =>
  member.roles.some(role => role === 'manager' || roles.includes(role));

/** The audience tags that match `member`: their roles and their user id. */
export const getMemberTags = member => [...member.roles, member.id];
