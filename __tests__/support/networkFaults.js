// Stand-ins for a test phone's request. `send` makes the real one.

export async function dropRequest() {
  throw new Error('timeout');
}

export const dropResponse = send => send().then(dropRequest);

export const buildErrorResponse = (status, code, headers = {}) => ({
  status,
  headers,
  data: JSON.stringify({ error: { code, message: code } }),
});

export const buildPortalResponse = status => ({
  status,
  headers: { 'content-type': 'text/html' },
  data: '<html><body>Sign in to the guest network</body></html>',
});
