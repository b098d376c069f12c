import { Agent } from 'node:https';
import { connect } from 'node:net';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';

import { createFcmSender } from '../fcmSender';
import { MESSAGE, startGateway } from './gatewayFixture';

let gateway;
let app;

function setErrorResponse(status, errorCode, errorMessage) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  gateway.setResponse(status, { error: { code: status, message: errorMessage, details } });
}

function sendMessage() {
  return createFcmSender(getMessaging(app)).send('abc:123', MESSAGE);
}

beforeEach(async () => {
  gateway = await startGateway({ name: 'projects/demo-fcm/messages/1' });
  // The Admin SDK has no host option, so this agent opens every connection to the mock.
  const httpAgent = new Agent();
  httpAgent.createConnection = () => connect(gateway.port, '127.0.0.1');
  const credential = { getAccessToken: async () => ({ access_token: 'test', expires_in: 3600 }) };
  app = initializeApp({ projectId: 'demo-fcm', credential, httpAgent }, 'fcm');
});

afterEach(async () => {
  await deleteApp(app);
  await gateway.close();
});

describe('createFcmSender', () => {
  it('posts a tagged notification on the updates channel, with the data map', async () => {
    await expect(sendMessage()).resolves.toBe('sent');

    expect(JSON.parse(gateway.requests[0].body).message).toEqual({
      token: 'abc:123',
      notification: { title: 'New shift', body: 'Sat 16 Jan' },
      data: { link: 'showday://shifts/1', userId: 'anna' },
      android: { priority: 'high', notification: { channel_id: 'updates', tag: 'updates' } },
    });
  });

  it.each([
    [404, 'UNREGISTERED', 'Requested entity was not found.'],
    [400, 'INVALID_ARGUMENT', 'The registration token is not a valid FCM registration token'],
  ])('reports an invalid token for %i %s', async (status, errorCode, errorMessage) => {
    setErrorResponse(status, errorCode, errorMessage);

    await expect(sendMessage()).resolves.toBe('invalidToken');
  });

  it.each([
    [500, 'INTERNAL', 'Internal error encountered.'],
    [403, 'SENDER_ID_MISMATCH', 'SenderId mismatch'],
    [400, 'INVALID_ARGUMENT', 'Android message is too big'],
  ])('rejects for %i %s', async (status, errorCode, errorMessage) => {
    setErrorResponse(status, errorCode, errorMessage);

    await expect(sendMessage()).rejects.toMatchObject({ message: errorMessage });
  });
});
