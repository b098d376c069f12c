import { identity } from 'es-toolkit/function';
import { useShallow } from 'zustand/react/shallow';

/** Returns the previous list for as long as `list` has the same elements, so that `memo` applies. */
export function useStableList<Element>(list: Element[]): Element[] {
  return useShallow<Element[], Element[]>(identity)(list);
}
