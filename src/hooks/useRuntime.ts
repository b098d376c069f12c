import { createContext, use } from 'react';

import type { AppRuntime } from '@/sync/appRuntime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}
