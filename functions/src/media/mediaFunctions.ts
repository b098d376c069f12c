import type { CallableOptions } from 'firebase-functions/https';

import { CALLABLE_INPUT_SCHEMAS } from '../../../src/domain/api/callables';
import { ALL_ROLES, createCallable } from '../core/callable';
import type { ServerContext } from '../core/serverContext';
import { downloadMedia } from './downloadMedia';
import type { FileStorage } from './fileStorage';
import { uploadMedia } from './uploadMedia';

export function createMediaFunctions(
  context: ServerContext,
  storage: FileStorage,
): Record<string, unknown> {
  // One request holds several copies of a file of up to 10 MB, so few can share an instance.
  const options: CallableOptions = {
    memory: '1GiB',
    concurrency: 6,
    timeoutSeconds: 180,
    secrets: storage.secrets ?? [],
  };

  return {
    uploadMedia: createCallable(context, {
      roles: ALL_ROLES,
      inputSchema: CALLABLE_INPUT_SCHEMAS.uploadMedia,
      handler: (_, input, caller) => uploadMedia(context, storage, input, caller),
      options,
    }),
    downloadMedia: createCallable(context, {
      roles: ALL_ROLES,
      inputSchema: CALLABLE_INPUT_SCHEMAS.downloadMedia,
      handler: (_, input, caller) => downloadMedia(storage, input, caller),
      options,
    }),
  };
}
