import { createContext, use } from 'react';

import type { PushController } from '@/sync/pushController';

export const PushControllerContext = createContext<PushController | null>(null);

export function usePushController(): PushController {
  const controller = use(PushControllerContext);
  if (controller === null)
    throw new Error('usePushController requires a PushControllerContext provider');
  return controller;
}
