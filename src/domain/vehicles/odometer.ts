import { orderBy } from 'es-toolkit/array';

import type { OdometerLog, Vehicle } from '../schemas/equipment';

const MAX_UNCONFIRMED_INCREASE_KM = 2000;

/**
 * Returns the minimum for the next reading. `logs` can be ahead of `lastOdometerKm`: this phone
 * may not have sent them yet, and the server raises the vehicle only after it has stored a log.
 */
export function getLastReadingKm(vehicle: Vehicle, logs: readonly OdometerLog[]): number {
  return logs.reduce(
    (highestKm, log) => (log.vehicleId === vehicle.id ? Math.max(highestKm, log.km) : highestKm),
    vehicle.lastOdometerKm,
  );
}

export function requiresConfirmation(km: number, lastReadingKm: number): boolean {
  return km - lastReadingKm > MAX_UNCONFIRMED_INCREASE_KM;
}

/** Returns the logs of `vehicleId`, highest reading first. */
export function listVehicleLogs(logs: readonly OdometerLog[], vehicleId: string): OdometerLog[] {
  const vehicleLogs = logs.filter((log) => log.vehicleId === vehicleId);
  return orderBy(vehicleLogs, ['km', 'date'], ['desc', 'desc']);
}
