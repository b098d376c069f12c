import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { isPlannerRole, type User } from '@/domain/schemas/user';
import { selectIsOnline } from '@/store/sessionStore';
import type { UserSession } from '@/sync/userSession';

export const SessionContext = createContext<UserSession | null>(null);

export function useSession(): UserSession {
  const session = use(SessionContext);
  if (session === null) throw new Error('useSession requires a signed-in user');
  return session;
}

export function useUser(): User {
  return useStore(useSession().store, (state) => state.user);
}

export function useIsPlanner(): boolean {
  return useStore(useSession().store, (state) => isPlannerRole(state.user.role));
}

export function useIsOnline(): boolean {
  return useStore(useSession().store, selectIsOnline);
}

export function useLastSyncedAt(): number | null {
  return useStore(useSession().store, (state) => state.lastSyncedAt);
}
