import { isUuid } from '@estatecrew/domain/core/ids.js';
import { getMemberTags, ROLES } from '@estatecrew/domain/core/roles.js';
import { entities } from '@estatecrew/domain/registry.js';
import { Server } from 'socket.io';
import { createSignalQueue } from './signalQueue.js';

const SIGNAL_DELAY_MS = 150;

const getRoom = (projectId, tag) => `${projectId}:${tag}`;

const changesAccess = ({ entity, record, previous }) =>
  entity === 'members' &&
  previous &&
  (previous.status !== record.status ||
    `${previous.roles}` !== `${record.roles}`);

/**
 * Sends `pull`, which carries no data, to the connected members who can see a committed change:
 * at once to those whom the record names, and through each process's queue to the holders of a role.
 */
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
  const queueSignal = createSignalQueue();
  const memberRooms = new Set();
  const roleRooms = new Set();
  const staleRooms = new Set();
  let timer = null;

  async function joinRooms(socket) {
    const { accessToken, projectId } = socket.handshake.auth;
    const { member } = isUuid(projectId)
      ? await services.tokens.authenticateToken(accessToken, { projectId })
      : {};
    if (!member || member.status === 'removed') {
      throw new Error('forbidden');
    }
    const tags =
      member.status === 'active' ? getMemberTags(member) : [member.id];
    socket.data.projectId = member.projectId;
    socket.join(tags.map(tag => getRoom(member.projectId, tag)));
  }

  async function queueRooms(rooms) {
    (await io.local.in(rooms).fetchSockets()).forEach(queueSignal);
  }

  function sendSignals() {
    timer = null;
    if (memberRooms.size > 0) {
      io.to([...memberRooms]).emit('pull');
    }
    if (roleRooms.size > 0) {
      queueRooms([...roleRooms]);
      if (socketAdapter) {
        io.serverSideEmit('change', [...roleRooms]);
      }
    }
    if (staleRooms.size > 0) {
      // These members reconnect into the rooms of their new roles, or are rejected.
      io.in([...staleRooms]).disconnectSockets();
    }
    [memberRooms, roleRooms, staleRooms].forEach(rooms => rooms.clear());
  }

  function collectRooms(projectId, changes) {
    const tags = new Set();
    for (const change of changes) {
      const { isSynced, getAudience } = entities[change.entity];
      if (isSynced) {
        for (const record of [change.record, change.previous]) {
          (record ? getAudience(record) : []).forEach(tag => tags.add(tag));
        }
      }
      if (changesAccess(change)) {
        memberRooms.add(getRoom(projectId, change.record.id));
        staleRooms.add(getRoom(projectId, change.record.id));
      }
    }
    for (const tag of tags) {
      const rooms = ROLES.includes(tag) ? roleRooms : memberRooms;
      rooms.add(getRoom(projectId, tag));
    }
    if (memberRooms.size + roleRooms.size > 0) {
      timer ??= setTimeout(sendSignals, SIGNAL_DELAY_MS);
    }
  }

  io.use((socket, next) =>
    joinRooms(socket).then(
      () => next(),
      error => next(new Error(error.code ?? 'forbidden')),
    ),
  );
  io.on('change', queueRooms);
  services.changeEvents.on('commit', collectRooms);

  return {
    /** Disconnects the sockets, and closes `httpServer` once its requests have ended. */
    close() {
      services.changeEvents.off('commit', collectRooms);
      if (timer) {
        clearTimeout(timer);
        sendSignals();
      }
      return io.close();
    },
  };
}
