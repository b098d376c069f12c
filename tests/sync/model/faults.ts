import { setTimeout as delay } from 'node:timers/promises';

import { DAY_MS, HOUR_MS } from '@/domain/dates';
import { REQUEST_TIMEOUT_MS } from '@/repositories/callables';
import { CACHE_KEY_PREFIX } from '@/repositories/storageKeys';

import type { ActionContext } from './actions';
import type { Phone } from './phone';
import { chooseItem } from './steps';

type Fault = (context: ActionContext) => unknown;

const CLOCK_OFFSETS_MS = [-400 * DAY_MS, -HOUR_MS, HOUR_MS, 9 * DAY_MS];

export function isDiskFailing({ device }: Phone): boolean {
  return device.storage.writeError !== null || device.storage.capacity !== Infinity;
}

export function restoreDisk({ device }: Phone): void {
  device.storage.writeError = null;
  device.storage.capacity = Infinity;
  device.files.writeError = null;
}

/** Everything that happens to a phone or on the server, other than its user's writes. */
export const FAULTS = {
  goOffline: ({ phone }) => phone.device.goOffline(),
  goOnline: ({ phone }) => phone.device.goOnline(),
  resetConnections: ({ phone }) => phone.device.network.resetConnections(),
  stopAnswering: ({ phone }) => phone.device.network.setMode('blackhole'),
  exceedTimeout: () => delay(REQUEST_TIMEOUT_MS),
  addLatency: ({ phone, choice }) => phone.device.network.setLatency(choice * 5),
  dropResponse: ({ phone }) => void phone.device.network.dropNextResponse(),
  restartApp: ({ phone }) => phone.kill(),

  killAtWrite({ phone, choice }) {
    phone.writeCountUntilKill = choice % 8;
  },

  fillDisk({ phone: { device }, choice }) {
    device.storage.capacity = [...device.storage.entries.values()].join('').length + choice * 10;
  },

  failDisk({ phone: { device } }) {
    device.storage.writeError = new Error('disk I/O error');
    device.files.writeError = device.storage.writeError;
  },

  restoreDisk: ({ phone }) => restoreDisk(phone),

  async corruptCache({ phone, choice }) {
    await phone.kill();
    const { entries } = phone.device.storage;
    const keys = [...entries.keys()].filter((key) => key.startsWith(CACHE_KEY_PREFIX));
    for (const key of keys.filter((_key, index) => index % 3 === choice % 3)) {
      entries.set(key, entries.get(key).slice(0, -1));
    }
  },

  setWrongClock: ({ phone, choice }) =>
    phone.device.clock.setTime(Date.now() + chooseItem(CLOCK_OFFSETS_MS, choice)),

  deactivateUser: ({ backend, company }) => backend.setUserActive(company.users[0].id, false),
  reactivateUser: ({ backend, company }) => backend.setUserActive(company.users[0].id, true),

  async switchUser({ phone, company }) {
    phone.user = company.users.find(({ id }) => id !== phone.user.id);
    phone.usersById.set(phone.user.id, phone.user);
    await phone.runInProcess((runtime) => runtime.signOut());
    phone.device.goOnline();
  },

  async flagEntry({ backend, company: { entry }, history }) {
    history.decidedIds.add(entry.id);
    const changes = { reviewStatus: 'flagged', updatedAt: Date.now() } as const;
    await backend.updateDocument('timeEntries', entry.id, changes);
  },

  async correctOdometer({ backend, company: { vehicle }, history, stepIndex }) {
    history.decidedIds.add(vehicle.id);
    const lastOdometerKm = vehicle.lastOdometerKm + stepIndex;
    await backend.updateDocument('vehicles', vehicle.id, { lastOdometerKm });
  },
} satisfies Record<string, Fault>;
