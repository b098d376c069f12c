import { sortBy } from 'es-toolkit/array';

import type { Contract } from '../../../src/domain/schemas/user';

/**
 * Returns `contracts`, ordered by start date, with `contract` in force from its start date. Later
 * contracts stay. A contract that repeats the hours of the one before it is omitted.
 */
export function applyContract(contracts: Contract[], contract: Contract): Contract[] {
  const otherContracts = contracts.filter(({ startDate, hoursPerWeek }, index) => {
    // An account created without hours has a 0-hour contract, which must not end a backdated one.
    const isInitialDefault = index === 0 && hoursPerWeek === 0;
    return isInitialDefault ? startDate < contract.startDate : startDate !== contract.startDate;
  });
  return sortBy([...otherContracts, contract], ['startDate']).filter(
    ({ hoursPerWeek }, index, sorted) => hoursPerWeek !== sorted[index - 1]?.hoursPerWeek,
  );
}
