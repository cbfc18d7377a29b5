import type { ServerEvents, Topic } from '@/contract/events';
import type { Member } from '@/contract/member';
import type { Rosters } from '../recipients/roster';
import type { Identity, LiveSocket, SocketServer } from './sockets';

/** Administrators refetch whole lists, so bursts reach them as one event. */
const GATHER_MS = 200;

type Broadcast = Exclude<keyof ServerEvents, 'push'>;

/** Who is connected, and the way to tell them things. */
export interface Live {
  /** Encodes the event once, for all of these people's sockets. */
  emit<Name extends Broadcast>(
    people: Pick<Member, 'userId'>[],
    name: Name,
    ...event: Parameters<ServerEvents[Name]>
  ): void;
  /** Tells open apps to refetch: everyone's, unless narrowed to some members. */
  changed(
    schoolId: string,
    topics: Topic[],
    only?: 'administrators' | string[]
  ): void;
  socketsOf(sessionId: string): LiveSocket[];
  isConnected(sessionId: string): boolean;
  /** Closes the sockets of a session that has ended. */
  dismiss(sessionId: string): void;
  onPresence(listener: (who: Identity) => void): void;
}

class SocketIndex extends Map<string, LiveSocket[]> {
  add(key: string, socket: LiveSocket): void {
    this.set(key, [socket].concat(this.get(key) ?? []));
  }

  remove(key: string, socket: LiveSocket): void {
    const rest = this.get(key)?.filter(other => other !== socket);
    if (rest?.length) this.set(key, rest);
    else this.delete(key);
  }
}

/**
 * A socket knows only its user. School and rights come from the roster at each
 * send, so a change of either needs no bookkeeping here.
 */
export function createLive(io: SocketServer, rosters: Rosters): Live {
  const byUser = new SocketIndex();
  const bySession = new SocketIndex();
  const presenceListeners: ((who: Identity) => void)[] = [];
  const gathering = new Map<string, { topics: Set<Topic>; people: Member[] }>();

  io.on('connection', socket => {
    const { userId, sessionId } = socket.data;
    byUser.add(userId, socket);
    bySession.add(sessionId, socket);
    presenceListeners.forEach(listener => listener(socket.data));
    socket.on('disconnect', () => {
      byUser.remove(userId, socket);
      bySession.remove(sessionId, socket);
      presenceListeners.forEach(listener => listener(socket.data));
    });
  });

  function gather(schoolId: string, topics: Topic[], people: Member[]): void {
    const earlier = gathering.get(schoolId);
    gathering.set(schoolId, {
      topics: new Set([...(earlier?.topics ?? []), ...topics]),
      people,
    });
    if (earlier) return;
    setTimeout(() => {
      const gathered = gathering.get(schoolId)!;
      gathering.delete(schoolId);
      live.emit(gathered.people, 'school.changed', {
        topics: [...gathered.topics],
      });
    }, GATHER_MS).unref();
  }

  const live: Live = {
    emit(people, name, ...event) {
      const socketIds: string[] = [];
      for (const { userId } of people) {
        for (const socket of (userId && byUser.get(userId)) || [])
          socketIds.push(socket.id);
      }
      // To Socket.IO, an empty list of rooms means everybody.
      if (socketIds.length)
        io.to(socketIds).emit<Broadcast>(name, ...(event as never as []));
    },
    changed(schoolId, topics, only) {
      const { staff } = rosters.of(schoolId);
      if (only === 'administrators')
        gather(
          schoolId,
          topics,
          staff.filter(person => person.isAdmin)
        );
      else {
        const chosen = new Set(only);
        live.emit(
          only ? staff.filter(person => chosen.has(person.id)) : staff,
          'school.changed',
          { topics }
        );
      }
    },
    socketsOf: sessionId => bySession.get(sessionId) ?? [],
    isConnected: sessionId => bySession.has(sessionId),
    dismiss(sessionId) {
      for (const socket of live.socketsOf(sessionId)) {
        socket.emit('session.ended');
        socket.disconnect(true);
      }
    },
    onPresence(listener) {
      presenceListeners.push(listener);
    },
  };
  return live;
}
