import { ApnsClient, Host } from 'apns2';
import { once } from 'es-toolkit/function';
import { getMessaging } from 'firebase-admin/messaging';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createApnsSender } from './apnsSender';
import { createFcmSender } from './fcmSender';
import { createRoutingSender, type PushSender } from './pushSender';

const apnsKeyId = defineString('APNS_KEY_ID', {
  default: '',
  description: 'The id of the APNs signing key. Leave empty to send no push to iPhones.',
});
const apnsTeamId = defineString('APNS_TEAM_ID', {
  default: '',
  description: 'The id of the Apple Developer team that owns the APNs signing key.',
});
const apnsBundleId = defineString('APNS_BUNDLE_ID', {
  default: '',
  description: 'The bundle identifier of the iOS app.',
});
const apnsSigningKey = defineSecret('APNS_SIGNING_KEY');

function createApnsClient(host: Host): ApnsClient {
  return new ApnsClient({
    host,
    keyId: apnsKeyId.value(),
    team: apnsTeamId.value(),
    defaultTopic: apnsBundleId.value(),
    signingKey: apnsSigningKey.value(),
  });
}

function createGatewaySender(): PushSender {
  const sendersByPrefix = new Map([['fcm', createFcmSender(getMessaging())]]);
  if (apnsKeyId.value() !== '') {
    sendersByPrefix.set('apns', createApnsSender(createApnsClient(Host.production)));
    sendersByPrefix.set('apns-sandbox', createApnsSender(createApnsClient(Host.development)));
  }
  return createRoutingSender(sendersByPrefix);
}

/** Reads its parameters at the first send, because they have no value during deployment. */
export function createConfiguredPushSender(): PushSender {
  const getSender = once(createGatewaySender);
  return { secrets: [apnsSigningKey], send: (token, message) => getSender().send(token, message) };
}
