import { MINUTE_MS } from '@home-nursing/domain';

import type { Context } from '../context';
import { nurseRoom } from './realtime';

/** Catches sessions that expired, and sign-outs that this server didn't hear of. */
export async function dropEndedSessions({ sessions, realtime }: Context): Promise<void> {
  const sockets = [...realtime.socketsHere().values()];
  if (sockets.length === 0) return;
  const valid = await sessions.stillValid(sockets.map(({ data }) => data.tokenHash));
  for (const socket of sockets.filter(({ data }) => !valid.has(data.tokenHash))) {
    sessions.markRevoked(socket.data.tokenHash);
    socket.disconnect(true);
  }
}

export function admitNurseSockets(context: Context): void {
  const { sessions, realtime, background } = context;

  realtime.io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    if (typeof token !== 'string') return next(new Error('unauthorized'));
    sessions.find(token).then(
      (session) => {
        if (!session) return next(new Error('unauthorized'));
        socket.data = session;
        next();
      },
      // Closing the transport makes the client try again, which a refusal would not.
      () => socket.conn.close(),
    );
  });
  realtime.io.on('connection', (socket) => void socket.join(nurseRoom(socket.data.nurseId)));

  realtime.on('signedOut', ({ tokenHash }) => {
    sessions.markRevoked(tokenHash);
    for (const socket of realtime.socketsHere().values()) {
      if (socket.data.tokenHash === tokenHash) socket.disconnect(true);
    }
  });
  background.every(MINUTE_MS, 'check the sessions of sockets', () => dropEndedSessions(context));
}
