// Stand-ins for a test phone's request. `send` makes the real one.

export async function dropRequest() {
  throw new Error('timeout');
}

export const dropReply = send => send().then(dropRequest);

export const buildErrorReply = (status, code, headers = {}) => ({
  status,
  headers,
  data: JSON.stringify({ error: { code, message: code } }),
});

export const buildPortalReply = status => ({
  status,
  headers: { 'content-type': 'text/html' },
  data: '<html><body>Sign in to the guest network</body></html>',
});
