import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';

import { LOOPBACK_HOST } from '../../dev/emulators/emulatorSets';

const SESSION_ID_PATTERN = /\/Listen\/channel\?\S*\bSID=([^&\s]+)/;

export interface WebChannelTracker {
  /** Records the listen channel that `request`, a URL or the bytes of a request, belongs to. */
  recordRequest(request: string): void;
  terminateChannels(): Promise<void>;
}

/**
 * The Firestore emulator keeps the listeners of a client that disappeared, and queues a message for
 * them at every commit. The tracker ends their channels with the request that the SDK would send.
 */
export function createWebChannelTracker(firestorePort: number): WebChannelTracker {
  const sessionIds = new Set<string>();

  async function terminateChannel(sessionId: string): Promise<void> {
    const path = `/google.firestore.v1.Firestore/Listen/channel?VER=8&SID=${sessionId}&RID=0&TYPE=terminate`;
    const request = get({ host: LOOPBACK_HOST, port: firestorePort, path, agent: false });
    // The status is 400 when the SDK has already terminated the channel.
    const [response] = (await once(request, 'response')) as [IncomingMessage];
    response.resume();
  }

  return {
    recordRequest(request) {
      const sessionId = SESSION_ID_PATTERN.exec(request)?.[1];
      if (sessionId !== undefined) sessionIds.add(sessionId);
    },
    async terminateChannels() {
      const terminations = [...sessionIds].map(terminateChannel);
      sessionIds.clear();
      await Promise.all(terminations);
    },
  };
}
