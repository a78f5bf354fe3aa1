// Sets of callers. Each role's name stands for a member who holds only that role.
export const MANAGER = ['manager'];
export const CLERKS = ['manager', 'service'];
export const TECHNICIANS = ['manager', 'repair'];
export const INSPECTORS = ['manager', 'quality'];
export const GUARDS = ['manager', 'security'];
export const FINANCE = ['manager', 'finance'];
export const COLLECTORS = [...CLERKS, 'finance'];
export const MEMBERS = [
  ...COLLECTORS,
  'repair',
  'quality',
  'security',
  'grounds',
];
export const SIGNED_IN = [...MEMBERS, 'pending', 'removed', 'foreignManager'];
export const EVERYONE = [...SIGNED_IN, 'nobody'];

const FINANCE_SHEETS = ['units', 'bills', 'receipts', 'payments', 'arrears'];

/** The callers of the import, export or report with this `name`. */
export const getSheetCallers = name =>
  FINANCE_SHEETS.includes(name) ? FINANCE : MANAGER;
