import { createConfiguredPushSender } from '../configuredPushSender';

const mockSend = jest.fn(async () => 'sent');

jest.mock('firebase-functions', () => ({ logger: { warn: jest.fn() } }));
jest.mock('firebase-admin/messaging', () => ({ getMessaging: jest.fn() }));
jest.mock('../fcmSender', () => ({
  createFcmSender: () => ({ send: (token) => mockSend('FCM', token) }),
}));
jest.mock('../apnsSender', () => ({
  createApnsSender: (client) => ({ send: (token) => mockSend(client.host, token) }),
}));

function sendToToken(token, environment) {
  jest.replaceProperty(process, 'env', { APNS_SIGNING_KEY: 'none', ...environment });
  return createConfiguredPushSender().send(token, { data: {} });
}

afterEach(() => {
  mockSend.mockClear();
});

describe('createConfiguredPushSender', () => {
  it.each([
    ['apns:abc', 'api.push.apple.com', 'abc'],
    ['apns-sandbox:abc', 'api.sandbox.push.apple.com', 'abc'],
    ['fcm:abc:def', 'FCM', 'abc:def'],
  ])('routes %s to %s', async (token, gateway, deviceToken) => {
    await sendToToken(token, { APNS_KEY_ID: 'KEY' });

    expect(mockSend.mock.calls).toEqual([[gateway, deviceToken]]);
  });

  it('skips an APNs token when APNS_KEY_ID is empty', async () => {
    await expect(sendToToken('apns:abc', { APNS_KEY_ID: '' })).resolves.toBe('skipped');
  });

  it('sends to FCM when APNS_KEY_ID is empty', async () => {
    await expect(sendToToken('fcm:abc', { APNS_KEY_ID: '' })).resolves.toBe('sent');
  });

  it.each(['abc', 'fcm:', 'other:abc'])('skips the malformed token %s', async (token) => {
    await expect(sendToToken(token, { APNS_KEY_ID: 'KEY' })).resolves.toBe('skipped');
  });
});
