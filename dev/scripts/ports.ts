import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { LOOPBACK_HOST } from '../emulators/emulatorSets';

export const PHONE_PORT = 8081;
export const PREVIEW_PORT = 8082;
export const TEST_PREVIEW_PORT = 8083;

export async function assertPortsFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer();
    try {
      await once(server.listen(port, LOOPBACK_HOST), 'listening');
    } catch (cause) {
      throw new Error(`Port ${port} is in use. Is this command already running?`, { cause });
    }
    await once(server.close(), 'close');
  }
}

/** Makes the loopback server on `port` reachable at `address` too, until this process exits. */
export async function forwardPort(address: string, port: number): Promise<void> {
  const server = createServer((client) => {
    // A phone that leaves the network resets its connections; the pipeline closes both ends.
    pipeline(client, connect(port, LOOPBACK_HOST), client, () => client.destroy());
  });
  await once(server.listen(port, address), 'listening');
  server.unref();
}
