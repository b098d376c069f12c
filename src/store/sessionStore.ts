import { createStore, type StoreApi } from 'zustand/vanilla';

import type { User } from '@/domain/schemas/user';

export interface SessionState {
  user: User;
  /** When the server last confirmed all of the session's queries. */
  lastSyncedAt: number | null;
  /** Whether the phone has a network. */
  isConnected: boolean;
  /** False once Firestore has given up connecting, which it can also do on a network. */
  isServerReachable: boolean;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(user: User, lastSyncedAt: number | null): SessionStore {
  return createStore<SessionState>(() => ({
    user,
    lastSyncedAt,
    isConnected: true,
    isServerReachable: true,
  }));
}

export function selectIsOnline(state: SessionState): boolean {
  return state.isConnected && state.isServerReachable;
}
