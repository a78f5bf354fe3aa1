export const KIND_APPEARANCE = {
  'equipment-inspection': { icon: 'checkbox', tone: 'amber' },
  maintenance: { icon: 'build', tone: 'violet' },
  quality: { icon: 'ribbon', tone: 'green' },
};

export const STATUS_APPEARANCE = {
  open: { icon: 'ellipse-outline', tone: 'blue' },
  overdue: { icon: 'alarm-outline', tone: 'red' },
  done: { icon: 'checkmark', tone: 'green' },
  missed: { icon: 'close-circle-outline', tone: 'red' },
  withdrawn: { icon: 'close-circle-outline', tone: 'grey' },
};

export const RESULT_APPEARANCE = {
  pass: { icon: 'checkmark', tone: 'green' },
  fail: { icon: 'close', tone: 'red' },
};

/** The kind that each task list shows. */
export const SCREEN_KINDS = {
  Inspections: 'equipment-inspection',
  Maintenance: 'maintenance',
  Quality: 'quality',
};
