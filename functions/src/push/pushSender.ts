import { logger } from 'firebase-functions';
import type { GlobalOptions } from 'firebase-functions/options';

export interface PushMessage {
  title: string;
  body: string;
  /** Read by the app: the deep link that a tap opens, and the recipient. */
  data: { link: string; userId: string };
  /** The phone replaces a shown alert that has the same value. */
  collapseId: string;
}

/** `skipped` keeps the token: it may be valid, but no gateway is configured for it. */
export type PushResult = 'sent' | 'invalidToken' | 'skipped';

export interface PushSender {
  /** The secrets that a function must bind to use this sender. */
  secrets?: GlobalOptions['secrets'];
  /** Rejects when delivery failed and a later attempt can succeed. */
  send(token: string, message: PushMessage): Promise<PushResult>;
}

/** Routes a stored token, such as `fcm:abc`, to the sender of its prefix. */
export function createRoutingSender(sendersByPrefix: Map<string, PushSender>): PushSender {
  return {
    async send(token, message) {
      const [, prefix = '', deviceToken = ''] = /^([a-z-]+):(.+)$/.exec(token) ?? [];
      const sender = sendersByPrefix.get(prefix);
      if (sender !== undefined) return sender.send(deviceToken, message);

      logger.warn(`No push gateway is configured for token prefix "${prefix}"`, message.data);
      return 'skipped';
    },
  };
}
