import { resolve } from 'node:path';

import { createFunctions } from '../../functions/src/createFunctions';
import { createDirectoryStorage } from './directoryStorage';
import { createLoggingPushSender } from './loggingPushSender';

// The emulator runs the functions with dev/functions as the working directory.
export = createFunctions({
  pushSender: createLoggingPushSender(resolve('pushes.log')),
  fileStorage: createDirectoryStorage(resolve('media')),
});
