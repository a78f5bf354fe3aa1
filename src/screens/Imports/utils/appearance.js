export const ENTITY_APPEARANCE = {
  units: { icon: 'business', listScreen: 'Units' },
  bills: { icon: 'receipt', listScreen: 'Bills' },
  devices: { icon: 'hardware-chip', listScreen: 'Devices' },
  members: { icon: 'people', listScreen: 'Staff' },
};

/** What becomes of a row, in the order shown. */
export const OUTCOME_TONES = {
  created: 'green',
  updated: 'blue',
  unchanged: 'grey',
  refused: 'red',
};
