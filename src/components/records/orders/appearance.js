export const TYPE_APPEARANCE = {
  repair: { icon: 'construct-outline', tone: 'blue' },
  complaint: { icon: 'chatbubble-ellipses-outline', tone: 'amber' },
  'public-area': { icon: 'leaf-outline', tone: 'cyan' },
  'equipment-repair': { icon: 'hardware-chip-outline', tone: 'violet' },
  'quality-rectify': { icon: 'ribbon-outline', tone: 'green' },
};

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
  callResident: { icon: 'call-outline', tone: 'blue' },
  callAssignee: { icon: 'call-outline', tone: 'green' },
  edit: { icon: 'pencil-outline', tone: 'cyan' },
  print: { icon: 'print-outline', tone: 'grey' },
  cancel: { icon: 'close-circle-outline', tone: 'red' },
};
