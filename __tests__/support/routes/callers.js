// Sets of callers. Each role's name stands for a member who holds only that role.
export const MANAGER = ['manager'];
export const CLERKS = ['manager', 'service'];
export const TECHNICIANS = ['manager', 'repair'];
export const INSPECTORS = ['manager', 'quality'];
export const GUARDS = ['manager', 'security'];
export const MEMBERS = [...CLERKS, 'repair', 'quality', 'security'];
export const SIGNED_IN = [...MEMBERS, 'pending', 'removed', 'foreignManager'];
export const EVERYONE = [...SIGNED_IN, 'nobody'];
