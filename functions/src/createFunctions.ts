import { initializeApp } from 'firebase-admin/app';
import { type GlobalOptions, setGlobalOptions } from 'firebase-functions/options';

import { DEFAULT_FUNCTIONS_REGION } from '../../src/domain/api/callables';
import { createServerContext } from './core/serverContext';
import { createCoreFunctions } from './coreFunctions';

interface FunctionsConfig {
  region?: GlobalOptions['region'];
}

/** Returns every Cloud Function by name, for an entry point to export. */
export function createFunctions({
  region = DEFAULT_FUNCTIONS_REGION,
}: FunctionsConfig): Record<string, unknown> {
  setGlobalOptions({ region });
  const context = createServerContext(initializeApp());

  return {
    ...createCoreFunctions(context),
  };
}
