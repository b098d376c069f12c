import { generateKeyPairSync } from 'node:crypto';

import { ApnsClient } from 'apns2';

import { createApnsSender } from '../apnsSender';
import { MESSAGE, startGateway } from './gatewayFixture';

let gateway;
let client;

function sendMessage() {
  return createApnsSender(client).send('abc123', MESSAGE);
}

beforeEach(async () => {
  gateway = await startGateway();
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  client = new ApnsClient({
    host: '127.0.0.1',
    team: 'TEAM',
    keyId: 'KEY',
    defaultTopic: 'com.example.showday',
    signingKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });
  // ApnsClient always uses port 443, so its connection pool is replaced by one for the mock.
  client.client = new client.client.constructor(gateway.origin);
});

afterEach(async () => {
  await client.destroy();
  await gateway.close();
});

describe('createApnsSender', () => {
  it('posts an alert with the data under the body key', async () => {
    await expect(sendMessage()).resolves.toBe('sent');

    expect(JSON.parse(gateway.requests[0].body)).toEqual({
      aps: { alert: { title: 'New shift', body: 'Sat 16 Jan' }, sound: 'default' },
      body: { link: 'showday://shifts/1', userId: 'anna' },
    });
  });

  it('addresses the device with the topic and the collapse id', async () => {
    await sendMessage();

    expect(gateway.requests[0]).toMatchObject({
      url: '/3/device/abc123',
      headers: {
        authorization: expect.stringMatching(/^bearer ey/),
        'apns-topic': 'com.example.showday',
        'apns-push-type': 'alert',
        'apns-collapse-id': 'updates',
      },
    });
  });

  it.each([
    [410, 'Unregistered'],
    [410, 'ExpiredToken'],
    [400, 'BadDeviceToken'],
  ])('reports an invalid token for %i %s', async (status, reason) => {
    gateway.setResponse(status, { reason });

    await expect(sendMessage()).resolves.toBe('invalidToken');
  });

  it.each([
    [503, 'ServiceUnavailable'],
    [403, 'InvalidProviderToken'],
    [400, 'DeviceTokenNotForTopic'],
  ])('rejects for %i %s', async (status, reason) => {
    gateway.setResponse(status, { reason });

    await expect(sendMessage()).rejects.toMatchObject({ reason });
  });
});
