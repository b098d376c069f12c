import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { setTimeout } from 'node:timers';

import { LOOPBACK_HOST, type EmulatorPorts } from '../../dev/emulators/emulatorSets';
import { createRequestScheduler } from './requestScheduler';
import { createWebChannelTracker, TERMINATE_REQUEST_PATTERN } from './webChannels';

/**
 * - `reset`: closes every connection, as in flight mode.
 * - `blackhole`: accepts connections and never answers, as on a network without a route out.
 */
export type ProxyMode = 'pass' | 'reset' | 'blackhole';

export interface EmulatorProject {
  projectId: string;
  ports: EmulatorPorts;
}

export interface EmulatorProxy {
  ports: EmulatorPorts;
  setMode(mode: ProxyMode): void;
  /** Delays each direction by half of `roundTripMs`. */
  setLatency(roundTripMs: number): void;
  /**
   * Delivers the next request whose bytes match `requestPattern`, then closes the connection in
   * place of its response and resolves. The default matches a commit or a call with a mutation id.
   */
  dropNextResponse(requestPattern?: RegExp): Promise<void>;
  /** Like `dropNextResponse` for a commit, but leaves the connection open, without an answer. */
  withholdNextResponse(): Promise<void>;
  resetConnections(): void;
  close(): Promise<void>;
}

const MUTATION_PATTERN = /mutationId/i;
const LISTEN_POST_PATTERN = /^POST \S*\/Listen\/channel/;
const LISTEN_RESPONSE_TIMEOUT_MS = 10_000;

/** Starts a loopback TCP proxy in front of each of the project's `ports`. */
export async function startEmulatorProxy({
  projectId,
  ports: targetPorts,
}: EmulatorProject): Promise<EmulatorProxy> {
  const servers: Server[] = [];
  const sockets = new Set<Socket>();
  const webChannels = createWebChannelTracker(targetPorts.firestore);
  const scheduler = createRequestScheduler(projectId);
  const listenResponses: Promise<unknown>[] = [];
  let mode: ProxyMode = 'pass';
  let latencyMs = 0;
  let pendingDrop: { requestPattern: RegExp; onDropped(client: Socket): void } | null = null;

  function trackSocket(socket: Socket): Socket {
    sockets.add(socket);
    // The peer learns of an error through the close event that follows it.
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  function scheduleTransfer(transfer: () => void): void {
    if (mode === 'blackhole') return;
    if (latencyMs === 0) transfer();
    else setTimeout(transfer, latencyMs / 2);
  }

  /** Only the response to a handshake names the channel whose queries must be removed later. */
  function keepUntilResponse(target: Socket): void {
    sockets.delete(target);
    target.setTimeout(LISTEN_RESPONSE_TIMEOUT_MS, () => target.destroy());
    listenResponses.push(new Promise((resolve) => target.on('close', resolve)));
  }

  function relayConnection(client: Socket, targetPort: number): void {
    const target = trackSocket(connect({ port: targetPort, host: LOOPBACK_HOST, noDelay: true }));
    let onDropped: ((client: Socket) => void) | null = null;
    // A listen request has a connection of its own, since the tests turn keep-alive off for fetch.
    let listenRequest = '';
    let listenResponse = '';

    client.on('data', (data: Buffer) => {
      const request = data.toString('latin1');
      if (TERMINATE_REQUEST_PATTERN.test(request)) {
        scheduler.cancelAttaches();
        void webChannels.terminateChannel(request);
        client.end('HTTP/1.1 200 OK\r\nconnection: close\r\ncontent-length: 0\r\n\r\n');
        return;
      }
      if (mode === 'pass' && pendingDrop?.requestPattern.test(request)) {
        onDropped = pendingDrop.onDropped;
        pendingDrop = null;
      }
      scheduleTransfer(() => {
        // A reset during the delay has closed the connection.
        if (target.destroyed) return;
        if (listenRequest === '' && LISTEN_POST_PATTERN.test(request)) keepUntilResponse(target);
        if (LISTEN_POST_PATTERN.test(listenRequest || request)) listenRequest += request;
        scheduler.scheduleRequest(request, target);
        target.write(data);
        webChannels.recordRequest(listenRequest);
      });
    });
    target.on('data', (data: Buffer) => {
      const response = data.toString('latin1');
      scheduler.recordResponse(response);
      if (listenRequest !== '') {
        listenResponse += response;
        webChannels.recordRequest(listenRequest, listenResponse);
      }
      if (onDropped === null) {
        scheduleTransfer(() => client.write(data));
      } else {
        onDropped(client);
      }
    });
    client.on('close', () => {
      if (listenRequest === '') scheduleTransfer(() => target.end());
    });
    target.on('close', () => {
      if (onDropped === null) scheduleTransfer(() => client.end());
    });
  }

  async function startServer(targetPort: number): Promise<number> {
    const server = createServer({ noDelay: true }, (client) => {
      trackSocket(client);
      if (mode === 'reset') client.resetAndDestroy();
      else relayConnection(client, targetPort);
    });
    servers.push(server);
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    return (server.address() as AddressInfo).port;
  }

  /** Resolves with the client's socket when the response, which it never gets, has arrived. */
  function interceptNextResponse(requestPattern: RegExp): Promise<Socket> {
    return new Promise((onDropped) => {
      pendingDrop = { requestPattern, onDropped };
    });
  }

  function resetConnections(): void {
    scheduler.cancelAttaches();
    for (const socket of sockets) {
      // A reset during a shutdown fails with EINVAL and leaves the socket's handle open.
      if (socket.writableEnded) socket.destroy();
      else socket.resetAndDestroy();
    }
  }

  return {
    ports: {
      auth: await startServer(targetPorts.auth),
      firestore: await startServer(targetPorts.firestore),
      functions: await startServer(targetPorts.functions),
    },
    setMode(nextMode) {
      // A connection that lost bytes in a blackhole cannot continue.
      if (nextMode === 'reset' || (mode === 'blackhole' && nextMode === 'pass')) resetConnections();
      mode = nextMode;
    },
    setLatency(roundTripMs) {
      latencyMs = roundTripMs;
    },
    async dropNextResponse(requestPattern = MUTATION_PATTERN) {
      (await interceptNextResponse(requestPattern)).resetAndDestroy();
    },
    async withholdNextResponse() {
      await interceptNextResponse(MUTATION_PATTERN);
    },
    resetConnections,
    async close() {
      resetConnections();
      await Promise.all(servers.map((server) => once(server.close(), 'close')));
      await Promise.all(listenResponses);
      await webChannels.terminateAllChannels();
    },
  };
}
