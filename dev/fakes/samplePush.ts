import { PLANNING_LINK } from '@/domain/links';
import type { FirebaseClients } from '@/services/appServices';
import type { PushMessage } from '@/services/notificationServices';

/** Returns a push for the user who is signed in. */
export function createSamplePush({ auth }: FirebaseClients): PushMessage {
  return {
    title: 'Your schedule changed',
    body: 'Open Planning to see your shifts.',
    link: PLANNING_LINK,
    userId: auth.currentUser?.uid ?? '',
  };
}
