import { toDatetime } from '@/domain/dates';
import type { User } from '@/domain/schemas/user';

import { openLink, renderApp, signIn } from './app';
import { createDevice, type Device } from './device';

/** Signs `user` in on a phone whose date is Tuesday 12 January 2027, and opens `url`. */
export async function openLinkOnFixedDate(user: User, url: string): Promise<Device> {
  const device = await createDevice();
  device.clock.setTime(toDatetime('2027-01-12', '09:00'));
  await renderApp(device);
  await signIn(user);
  await openLink(device, url);
  return device;
}
