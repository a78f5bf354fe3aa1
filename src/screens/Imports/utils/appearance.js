/** What becomes of a row, in the order shown. */
export const OUTCOME_TONES = {
  created: 'green',
  updated: 'blue',
  unchanged: 'grey',
  skipped: 'amber',
  refused: 'red',
};
