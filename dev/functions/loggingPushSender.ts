import { appendFile } from 'node:fs/promises';

import { logger } from 'firebase-functions';

import type { PushSender } from '../../functions/src/push/pushSender';

/** Writes each push to the emulator's log, and as one line of JSON to the file at `logPath`. */
export function createLoggingPushSender(logPath: string): PushSender {
  return {
    async send(token, message) {
      logger.info(`Push to ${token}: ${message.title}`, message);
      await appendFile(logPath, `${JSON.stringify({ token, ...message })}\n`);
      return 'sent';
    },
  };
}
