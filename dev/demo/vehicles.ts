import type { OdometerLog, Vehicle } from '@/domain/schemas/equipment';

import type { DemoCalendar } from './calendar';
import type { DemoUserId } from './people';

export const VEHICLES: Vehicle[] = [
  { id: 'box-truck', plate: '42-BKL-7', name: 'Box truck 12 t', lastOdometerKm: 199_105 },
  { id: 'van-1', plate: 'VX-482-K', name: 'Van 1', lastOdometerKm: 84_320 },
  { id: 'van-2', plate: 'VT-917-D', name: 'Van 2, electric', lastOdometerKm: 23_874 },
  { id: 'crew-bus', plate: 'K-365-RN', name: 'Crew bus, 9 seats', lastOdometerKm: 131_560 },
];

const READING_ROWS: [vehicleId: string, user: DemoUserId, day: number, km: number][] = [
  ['box-truck', 'joris', -17, 198_640],
  ['box-truck', 'joris', -11, 198_892],
  ['box-truck', 'joris', -2, 199_105],
  ['van-1', 'daan', -14, 84_071],
  ['van-1', 'sam', -1, 84_320],
  ['van-2', 'lotte', -5, 23_874],
];

export function createOdometerLogs({ getDate, version }: DemoCalendar): OdometerLog[] {
  return READING_ROWS.map(([vehicleId, userId, day, km]) => ({
    id: `${vehicleId}-${km}`,
    vehicleId,
    userId,
    km,
    date: getDate(day),
    ...version,
  }));
}
