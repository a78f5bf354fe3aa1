const RECONNECT_DELAY_MS = 30_000;

/** Calls `onSignal` whenever the server may have changes for this member. Returns a function that stops it. */
export function listenForSignals(
  { connectSocket, serverUrl, accessToken, projectId },
  onSignal,
) {
  const socket = connectSocket(serverUrl, {
    auth: { accessToken, projectId },
    transports: ['websocket'],
    forceNew: true,
  });
  let timer;
  socket.on('connect', onSignal).on('pull', onSignal);
  // socket.io reconnects by itself, except after the server has closed or rejected the connection.
  socket.on(
    'disconnect',
    reason => reason === 'io server disconnect' && socket.connect(),
  );
  socket.on('connect_error', () => {
    if (!socket.active) {
      onSignal();
      timer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }
  });
  return () => {
    clearTimeout(timer);
    socket.disconnect();
  };
}
