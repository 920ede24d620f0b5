import { io } from 'socket.io-client';

import type { LiveUpdates } from '../liveUpdates';

export function createSocketLiveUpdates(apiUrl: string): LiveUpdates {
  return {
    connect(token, listener) {
      const socket = io(new URL(apiUrl).origin, {
        auth: { token },
        transports: ['websocket'],
        forceNew: true,
      });
      socket.on('connect', () => listener.onConnect());
      socket.on('records_changed', ({ revision }: { revision: number }) =>
        listener.onRecordsChanged(revision),
      );
      return () => socket.disconnect();
    },
  };
}
