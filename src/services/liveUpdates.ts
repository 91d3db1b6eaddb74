import { io } from 'socket.io-client';

export interface LiveUpdatesService {
  /** Reports each new revision of the user's records, until the returned function is called. */
  watchRevisions(token: string, onRevision: (revision: number) => void): () => void;
}

export function createLiveUpdates(apiUrl: string): LiveUpdatesService {
  return {
    watchRevisions(token, onRevision) {
      const socket = io(apiUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
      socket.on('revision', (event: { revision: number }) => onRevision(event.revision));
      // Any number of revisions may have been missed while the socket was closed.
      socket.on('connect', () => onRevision(Infinity));
      return () => socket.disconnect();
    },
  };
}
