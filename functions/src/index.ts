import { defineString } from 'firebase-functions/params';

import { DEFAULT_FUNCTIONS_REGION } from '../../src/domain/api/callables';
import { createFunctions } from './createFunctions';
import { createConfiguredFileStorage } from './media/configuredFileStorage';
import { createConfiguredPushSender } from './push/configuredPushSender';

// The Firebase CLI reads the region before it loads .env files, so it has to be a parameter.
const region = defineString('FUNCTIONS_REGION', {
  default: DEFAULT_FUNCTIONS_REGION,
  description: 'The region of the functions. The app must be built with the same value.',
});

export = createFunctions({
  region,
  pushSender: createConfiguredPushSender(),
  fileStorage: createConfiguredFileStorage(),
});
