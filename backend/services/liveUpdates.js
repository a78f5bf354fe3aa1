import { isUuid } from '@estatecrew/domain/core/ids.js';
import { getMemberTags } from '@estatecrew/domain/core/roles.js';
import { entities } from '@estatecrew/domain/registry.js';
import { Server } from 'socket.io';

const SIGNAL_DELAY_MS = 150;

const getRoom = (projectId, tag) => `${projectId}:${tag}`;

const changesAccess = ({ entity, record, previous }) =>
  entity === 'members' &&
  previous &&
  (previous.status !== record.status ||
    `${previous.roles}` !== `${record.roles}`);

/** Sends `pull`, which carries no data, to the connected members who can see a committed change. */
export function startLiveUpdates({ httpServer, services, socketAdapter }) {
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
    connectTimeout: 15_000,
  });
  if (socketAdapter) {
    io.adapter(socketAdapter);
  }
  const signalRooms = new Set();
  const staleRooms = new Set();
  let timer = null;

  async function joinRooms(socket) {
    const { accessToken, projectId } = socket.handshake.auth;
    const { member } = isUuid(projectId)
      ? await services.tokens.authenticate(accessToken, { projectId })
      : {};
    if (!member || member.status === 'removed') {
      throw new Error('forbidden');
    }
    const tags =
      member.status === 'active' ? getMemberTags(member) : [member.id];
    socket.join(tags.map(tag => getRoom(member.projectId, tag)));
  }

  function sendSignals() {
    timer = null;
    io.to([...signalRooms]).emit('pull');
    if (staleRooms.size > 0) {
      // These members reconnect into the rooms of their new roles, or are refused.
      io.in([...staleRooms]).disconnectSockets();
    }
    signalRooms.clear();
    staleRooms.clear();
  }

  function queueSignals(projectId, changes) {
    for (const change of changes) {
      const { isSynced, getAudience } = entities[change.entity];
      if (isSynced) {
        const tags = getAudience(change.record).concat(
          change.previous ? getAudience(change.previous) : [],
        );
        tags.forEach(tag => signalRooms.add(getRoom(projectId, tag)));
      }
      if (changesAccess(change)) {
        signalRooms.add(getRoom(projectId, change.record.id));
        staleRooms.add(getRoom(projectId, change.record.id));
      }
    }
    if (signalRooms.size > 0) {
      timer ??= setTimeout(sendSignals, SIGNAL_DELAY_MS);
    }
  }

  io.use((socket, next) =>
    joinRooms(socket).then(
      () => next(),
      error => next(new Error(error.code ?? 'forbidden')),
    ),
  );
  services.changeEvents.on('commit', queueSignals);

  return {
    /** Disconnects the sockets, and closes `httpServer` once its requests have ended. */
    close() {
      services.changeEvents.off('commit', queueSignals);
      if (timer) {
        clearTimeout(timer);
        sendSignals();
      }
      return io.close();
    },
  };
}
