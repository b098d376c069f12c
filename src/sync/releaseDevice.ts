import type { AppServices } from '@/services/appServices';

/** Removes what the signed-out user would otherwise still see or receive on this phone. */
export async function releaseDevice(services: AppServices): Promise<void> {
  await Promise.all([
    services.push.unregister().catch(services.reportError),
    services.reminders.replaceAll([]).catch(services.reportError),
  ]);
}
