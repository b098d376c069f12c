import type {
  NotificationPermission,
  PushMessage,
  PushService,
} from '@/services/notificationServices';

import { createEmitter } from './emitter';

export interface FakePushService extends PushService {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptAnswer: 'granted' | 'denied';
  promptCount: number;
  /** False simulates a phone that cannot reach its push gateway. */
  isGatewayAvailable: boolean;
  /** Null before `register` and after `unregister`. */
  token: string | null;
  displayedMessages: PushMessage[];
  /** Delivers a push while the app is in the foreground. */
  emitMessage(message: PushMessage): void;
  /** Taps a notification. With no listener, the next listener gets it, as after a cold start. */
  emitTap(message: PushMessage): void;
}

export function createFakePushService(createId: () => string): FakePushService {
  const messages = createEmitter<PushMessage>();
  const taps = createEmitter<PushMessage>();
  const undeliveredTaps: PushMessage[] = [];

  const push: FakePushService = {
    permission: 'granted',
    promptAnswer: 'granted',
    promptCount: 0,
    isGatewayAvailable: true,
    token: null,
    displayedMessages: [],
    emitMessage: messages.emit,
    emitTap(message) {
      if (!taps.emit(message)) undeliveredTaps.push(message);
    },

    getPermission: async () => push.permission,
    async register() {
      if (push.permission === 'undetermined') {
        push.promptCount += 1;
        push.permission = push.promptAnswer;
      }
      if (push.permission === 'denied') return { status: 'denied' };
      if (!push.isGatewayAvailable) return { status: 'unavailable' };
      push.token ??= `fcm:${createId()}`;
      return { status: 'registered', token: push.token };
    },
    async unregister() {
      push.token = null;
      push.displayedMessages = [];
    },
    onMessage: messages.subscribe,
    display: async (message) => void push.displayedMessages.push(message),
    onTap(listener) {
      undeliveredTaps.splice(0).forEach((message) => listener(message));
      return taps.subscribe(listener);
    },
  };
  return push;
}
