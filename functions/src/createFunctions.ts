import { initializeApp } from 'firebase-admin/app';
import { type GlobalOptions, setGlobalOptions } from 'firebase-functions/options';

import { DEFAULT_FUNCTIONS_REGION } from '../../src/domain/api/callables';
import { createServerContext } from './core/serverContext';
import { createCoreCallables } from './coreCallables';
import { createCoreTriggers } from './coreTriggers';
import type { FileStorage } from './media/fileStorage';
import { createMediaFunctions } from './media/mediaFunctions';
import { createNotificationFunctions } from './notifications/notificationFunctions';
import type { PushSender } from './push/pushSender';

interface FunctionsConfig {
  region?: GlobalOptions['region'];
  pushSender: PushSender;
  fileStorage: FileStorage;
}

/** Returns every Cloud Function by name, for an entry point to export. */
export function createFunctions({
  region = DEFAULT_FUNCTIONS_REGION,
  pushSender,
  fileStorage,
}: FunctionsConfig): Record<string, unknown> {
  setGlobalOptions({ region });
  const context = createServerContext(initializeApp());

  return {
    ...createCoreCallables(context),
    ...createCoreTriggers(context),
    ...createNotificationFunctions(context, pushSender),
    ...createMediaFunctions(context, fileStorage),
  };
}
