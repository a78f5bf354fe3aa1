export const STATUS_APPEARANCE = {
  New: { icon: 'ellipse-outline', tone: 'grey' },
  Assigned: { icon: 'time-outline', tone: 'violet' },
  Accepted: { icon: 'thumbs-up-outline', tone: 'blue' },
  InProgress: { icon: 'hammer-outline', tone: 'amber' },
  Completed: { icon: 'checkmark', tone: 'cyan' },
  Verified: { icon: 'checkmark-done', tone: 'green' },
  Cancelled: { icon: 'close-circle-outline', tone: 'grey' },
};

export const PRIORITY_TONES = { low: 'grey', urgent: 'red' };

export const HOLD_ICONS = {
  resident: 'person-outline',
  part: 'cube-outline',
  contractor: 'construct-outline',
};

export const ACTION_APPEARANCE = {
  accept: { icon: 'checkmark', tone: 'green' },
  start: { icon: 'play-outline', tone: 'blue' },
  complete: { icon: 'checkmark', tone: 'green' },
  verify: { icon: 'checkmark-done', tone: 'green' },
  reject: { icon: 'arrow-undo-outline', tone: 'red' },
  assign: { icon: 'person-add-outline', tone: 'violet' },
  claim: { icon: 'hand-left-outline', tone: 'violet' },
  reassign: { icon: 'swap-horizontal', tone: 'blue' },
  supervise: { icon: 'notifications-outline', tone: 'amber' },
  note: { icon: 'create-outline', tone: 'blue' },
  schedule: { icon: 'calendar-outline', tone: 'blue' },
  reschedule: { icon: 'calendar-outline', tone: 'blue' },
  'nobody-home': { icon: 'home-outline', tone: 'amber' },
  hold: { icon: 'pause-outline', tone: 'grey' },
  resume: { icon: 'play-outline', tone: 'green' },
  'add-caller': { icon: 'people-outline', tone: 'cyan' },
  merge: { icon: 'git-merge-outline', tone: 'violet' },
  repeat: { icon: 'repeat', tone: 'amber' },
  rate: { icon: 'star-outline', tone: 'amber' },
  'confirm-charge': { icon: 'receipt-outline', tone: 'green' },
  'waive-charge': { icon: 'remove-circle-outline', tone: 'red' },
  callResident: { icon: 'call-outline', tone: 'blue' },
  callAssignee: { icon: 'call-outline', tone: 'green' },
  edit: { icon: 'pencil-outline', tone: 'cyan' },
  print: { icon: 'print-outline', tone: 'grey' },
  cancel: { icon: 'close-circle-outline', tone: 'red' },
};
