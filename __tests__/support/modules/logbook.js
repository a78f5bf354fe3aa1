export const createEntry = (client, kind, text, fields) =>
  client.post('/log-entries', { kind, text, ...fields });
