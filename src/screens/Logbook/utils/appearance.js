export const KIND_APPEARANCE = {
  visitor: { icon: 'person-add', tone: 'blue' },
  parcel: { icon: 'cube', tone: 'cyan' },
  key: { icon: 'key', tone: 'amber' },
  incident: { icon: 'warning', tone: 'red' },
  note: { icon: 'create', tone: 'violet' },
};

export const EVENT_APPEARANCE = {
  close: { icon: 'checkmark-circle-outline', tone: 'green' },
  correct: { icon: 'create-outline', tone: 'amber' },
  order: { icon: 'clipboard-outline', tone: 'blue' },
};
