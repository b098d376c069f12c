import { sortBy } from 'es-toolkit/array';

import type { Contract } from '../../../src/domain/schemas/user';

/**
 * Returns `contracts`, ordered by start date, with `contract` in force from its start date. Later
 * contracts stay. A contract that repeats the hours of the one before it is left out.
 */
export function applyContract(contracts: Contract[], contract: Contract): Contract[] {
  const otherContracts = contracts.filter(({ startDate }) => startDate !== contract.startDate);
  return sortBy([...otherContracts, contract], ['startDate']).filter(
    ({ hoursPerWeek }, index, sorted) => hoursPerWeek !== sorted[index - 1]?.hoursPerWeek,
  );
}
