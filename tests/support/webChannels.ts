import { once } from 'node:events';
import { request as sendRequest, type IncomingMessage } from 'node:http';

import { LOOPBACK_HOST } from '../../dev/emulators/emulatorSets';

const CHANNEL_PATH = '/google.firestore.v1.Firestore/Listen/channel';
const SESSION_ID_PATTERN = /\/Listen\/channel\?\S*\bSID=([^&\s]+)/;
const HANDSHAKE_RESPONSE_PATTERN = /\["c","([^"]+)"/;
const MESSAGE_PATTERN = /req(\d+)___data__=([^&]*%7D)(?=&|$)/g;

export const TERMINATE_REQUEST_PATTERN = /\/Listen\/channel\?\S*TYPE=terminate/;

interface ListenRequest {
  database: string;
  addTarget?: { targetId: number };
  removeTarget?: number;
}

export interface WebChannelTracker {
  /** `request` is the URL and the body. Only a handshake needs `response`, for its session id. */
  recordRequest(request: string, response?: string): void;
  /** Ends the channel that `request` belongs to. */
  terminateChannel(request: string): Promise<void>;
  terminateAllChannels(): Promise<void>;
}

interface Channel {
  messages: ListenRequest[];
  /** The index of the last request's first message. A reset can have lost that request. */
  lastOffset: number;
}

function parseSessionId(request: string): string | undefined {
  const encodedId = SESSION_ID_PATTERN.exec(request)?.[1];
  return encodedId && decodeURIComponent(encodedId);
}

/** Returns the form that repeats the last request, then removes each active target. */
function createRemovalForm({ messages, lastOffset }: Channel): string {
  const removalsByTargetId = new Map<number, ListenRequest>();
  for (const { database, addTarget, removeTarget } of messages.filter(Boolean)) {
    if (removeTarget !== undefined) removalsByTargetId.delete(removeTarget);
    if (addTarget) {
      removalsByTargetId.set(addTarget.targetId, { database, removeTarget: addTarget.targetId });
    }
  }
  const fields = [...messages.slice(lastOffset), ...removalsByTargetId.values()].map(
    (message, index) => `&req${index}___data__=${encodeURIComponent(JSON.stringify(message))}`,
  );
  return `count=${fields.length}&ofs=${lastOffset}${fields.join('')}`;
}

/**
 * The Firestore emulator keeps the queries of a closed listen channel and runs them at every
 * commit, until commits time out. The tracker removes a channel's queries before it ends it, so
 * the SDK's own terminate request must not reach the emulator.
 */
export function createWebChannelTracker(firestorePort: number): WebChannelTracker {
  const channelsBySessionId = new Map<string, Channel>();
  const terminationsBySessionId = new Map<string, Promise<void>>();

  function getChannel(sessionId: string): Channel {
    const channel = channelsBySessionId.get(sessionId) ?? { messages: [], lastOffset: 0 };
    channelsBySessionId.set(sessionId, channel);
    return channel;
  }

  async function postToChannel(query: string, form: string): Promise<void> {
    const url = `http://${LOOPBACK_HOST}:${firestorePort}${CHANNEL_PATH}?VER=8&${query}`;
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    const request = sendRequest(url, { method: 'POST', headers, agent: false }).end(form);
    const [response] = (await once(request, 'response')) as [IncomingMessage];
    await once(response.resume(), 'end');
  }

  async function removeTargetsAndClose(sessionId: string): Promise<void> {
    const form = createRemovalForm(getChannel(sessionId));
    await postToChannel(`SID=${sessionId}&RID=1&AID=0`, form);
    await postToChannel(`SID=${sessionId}&RID=2&TYPE=terminate`, '');
  }

  async function terminateSession(sessionId: string): Promise<void> {
    const termination = terminationsBySessionId.get(sessionId) ?? removeTargetsAndClose(sessionId);
    terminationsBySessionId.set(sessionId, termination);
    await termination;
  }

  return {
    recordRequest(request, response = '') {
      if (!request.includes(CHANNEL_PATH)) return;
      const sessionId = parseSessionId(request) ?? HANDSHAKE_RESPONSE_PATTERN.exec(response)?.[1];
      if (sessionId === undefined) return;
      const channel = getChannel(sessionId);
      const offset = Number(/\bofs=(\d+)/.exec(request)?.[1]);
      for (const [, index, json = ''] of request.matchAll(MESSAGE_PATTERN)) {
        channel.lastOffset = Math.max(channel.lastOffset, offset);
        channel.messages[offset + Number(index)] = JSON.parse(decodeURIComponent(json));
      }
    },
    async terminateChannel(request) {
      const sessionId = parseSessionId(request);
      if (sessionId !== undefined) await terminateSession(sessionId);
    },
    async terminateAllChannels() {
      await Promise.all([...channelsBySessionId.keys()].map(terminateSession));
    },
  };
}
