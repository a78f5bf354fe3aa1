export const assignReport = (report, entries) =>
  entries.map(entry => ({ report, ...entry }));
