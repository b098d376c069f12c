import { sortBy } from 'es-toolkit/array';

import type { Vehicle } from '../schemas/equipment';
import { containsSearchWords, normalizeSearchText, parseSearchWords } from '../search/searchText';

/** Returns the vehicles whose name or plate contains each word of `query`, ordered by name. */
export function searchVehicles(vehicles: readonly Vehicle[], query: string): Vehicle[] {
  const words = parseSearchWords(query);
  const matches = vehicles.filter(({ name, plate }) =>
    containsSearchWords(normalizeSearchText(`${name} ${plate}`), words),
  );
  return sortBy(matches, [({ name }) => normalizeSearchText(name), 'plate']);
}
