import type { ServerContext } from './core/serverContext';

export function createCoreFunctions(context: ServerContext): Record<string, unknown> {
  return {};
}
