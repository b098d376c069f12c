import { z } from 'zod';

import { userSchema } from '@/domain/schemas/user';
import type { AppServices } from '@/services/appServices';

import { loadRecord } from './recordStorage';
import { SESSION_KEY } from './storageKeys';

const savedSessionSchema = z.object({
  user: userSchema,
  /** Lets the app ask why Auth ended the session; the SDK gives no reason at launch. */
  refreshToken: z.string(),
  lastSyncedAt: z.number().nullable(),
});

/** The app's own record of who is signed in. Auth can take 60 s to restore its session. */
export type SavedSession = z.infer<typeof savedSessionSchema>;

export function loadSession(services: AppServices): Promise<SavedSession | null> {
  return loadRecord(services, SESSION_KEY, savedSessionSchema);
}

export function saveSession({ storage }: AppServices, session: SavedSession): Promise<void> {
  return storage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeSession({ storage }: AppServices): Promise<void> {
  return storage.removeItem(SESSION_KEY);
}
