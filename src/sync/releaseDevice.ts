import { withTimeout } from 'es-toolkit/promise';

import { buildWidgetState } from '@/domain/widget/buildWidgetState';
import { isNetworkError, isPermissionError } from '@/repositories/errorCodes';
import { withdrawToken } from '@/repositories/pushTokens';
import type { AppServices } from '@/services/appServices';
import { selectLocale, type Preferences } from '@/store/preferencesStore';
import { selectIsOnline } from '@/store/sessionStore';

import { createDeviceTexts } from './deviceTexts';
import type { UserSession } from './userSession';

/** The next sign-in waits for the release. A step that takes longer continues in the background. */
const RELEASE_TIMEOUT_MS = 3_000;

/**
 * Removes what the signed-out user would otherwise still see or receive on this phone. A token that
 * stays in their document is invalid, and the server removes it when a push to it fails.
 */
export async function releaseDevice(
  services: AppServices,
  session: UserSession | null,
  preferences: Preferences,
): Promise<void> {
  const texts = createDeviceTexts(selectLocale(preferences, services.system.getLanguageCodes()));

  async function runStep(step: () => Promise<void>): Promise<void> {
    try {
      await withTimeout(step, RELEASE_TIMEOUT_MS);
    } catch (error) {
      // The rules refuse the write of a deactivated user, whose tokens the server has removed.
      if (!isNetworkError(error) && !isPermissionError(error)) services.reportError(error);
    }
  }

  await Promise.all([
    runStep(() => services.widget.update(buildWidgetState([], services.clock.now(), texts))),
    runStep(() => services.reminders.replaceAll([], texts.channelNames)),
    runStep(() => services.push.unregister()),
    session !== null &&
      selectIsOnline(session.store.getState()) &&
      runStep(() => withdrawToken(services, session.userId)),
  ]);
}
