import { addDays, HOUR_MS, toDatetime } from '@/domain/dates';
import { HOURS_LINK } from '@/domain/links';
import { getPushRegistrationKey } from '@/repositories/storageKeys';
import { createPushController } from '@/sync/pushController';

import { deactivateUser, readDocument, seedUser } from '../support/admin';
import { createTimeEntry, createUniqueId } from '../support/builders';
import { FIXED_DATE, setFixedDate } from '../support/fixedDate';
import { getSession, restartRuntime, signInRuntime } from '../support/runtime';
import { seedNightShift } from '../support/seeds';
import { waitForDocument } from '../support/serverAssertions';
import { waitUntil } from '../support/waitUntil';
import { startSignedInDevice, waitForFirstSync } from './support/syncHelpers';

const SHIFT_DATE = addDays(FIXED_DATE, 3);

function startPush(device, runtime) {
  const stopPush = createPushController(
    device.services,
    getSession(runtime),
    runtime.preferences,
  ).start();
  device.onQuit(stopPush);
  return stopPush;
}

async function registerDevice(user, configureDevice?) {
  const { device, runtime, session } = await startSignedInDevice(user, configureDevice);
  const stopPush = startPush(device, runtime);
  await waitUntil(() => {
    expect(session.store.getState().user.pushTokens).toContain(device.push.token);
    expect(device.storage.entries.has(getPushRegistrationKey(user.id))).toBe(true);
  });
  return { device, runtime, stopPush };
}

async function seedUserWithShift() {
  const user = await seedUser();
  await seedNightShift(SHIFT_DATE, { userId: user.id });
  return user;
}

describe('push registration', () => {
  it('adds the token to those of other phones, with the locale', async () => {
    const user = await seedUser({ pushTokens: [`apns:${createUniqueId('token')}`] });
    const { device } = await registerDevice(user, ({ system }) => (system.languageCodes = ['nl']));
    await waitForDocument('users', user.id, {
      pushTokens: [...user.pushTokens, device.push.token],
      locale: 'nl',
    });
  });

  it('replaces a rotated token on foreground', async () => {
    const user = await seedUser();
    const { device } = await registerDevice(user);
    device.push.token = `fcm:${createUniqueId('token')}`;
    device.connectivity.setForeground(true);
    await waitForDocument('users', user.id, { pushTokens: [device.push.token] });
  });

  it('writes a language that was chosen offline once online', async () => {
    const user = await seedUser();
    const { device, runtime } = await registerDevice(user);
    device.goOffline();
    await runtime.preferences.update({ language: 'nl' });
    device.goOnline();
    await waitForDocument('users', user.id, { locale: 'nl' });
  });

  it('does not overwrite the locale of another phone at launch', async () => {
    const user = await seedUser();
    const { device } = await registerDevice(user);
    await registerDevice(user, ({ system }) => (system.languageCodes = ['nl']));
    const register = jest.spyOn(device.push, 'register');
    startPush(device, await restartRuntime(device));
    await waitUntil(() => expect(register).toHaveBeenCalledTimes(1));
    // Registrations run in series, so the second starts after the first has finished.
    device.connectivity.setForeground(true);
    await waitUntil(() => expect(register).toHaveBeenCalledTimes(2));
    expect(await readDocument('users', user.id)).toMatchObject({ locale: 'nl' });
  });

  it('removes the token when the user turns pushes off', async () => {
    const user = await seedUser();
    const { device, runtime } = await registerDevice(user);
    await runtime.preferences.update({ pushDisabledUserIds: [user.id] });
    await waitForDocument('users', user.id, { pushTokens: [] });
    expect(device.push.token).toBeNull();
  });

  it('displays a foreground message only for the signed-in user', async () => {
    const user = await seedUser();
    const { device } = await registerDevice(user);
    const message = { title: 'New shift', body: '', link: HOURS_LINK, userId: user.id };
    device.push.emitMessage({ ...message, userId: 'another-user' });
    device.push.emitMessage(message);
    expect(device.push.displayedMessages).toEqual([message]);
  });
});

describe('widget and reminders', () => {
  it('still has a shift from 18:00 to 02:00 at 00:30', async () => {
    const now = toDatetime(addDays(SHIFT_DATE, 1), '00:30');
    const { device } = await startSignedInDevice(await seedUserWithShift(), ({ clock }) =>
      clock.setTime(now),
    );
    await waitUntil(() =>
      expect(device.widget.state?.shifts).toMatchObject([
        { timeText: '18:00 – 02:00 +1', projectName: 'Winter Gala', locationName: 'Gashouder' },
      ]),
    );
  });

  it('follows a language change', async () => {
    const { device, runtime } = await startSignedInDevice(await seedUser());
    await waitUntil(() => expect(device.widget.state?.emptyText).toBe('No shifts planned'));
    await runtime.preferences.update({ language: 'nl' });
    await waitUntil(() => expect(device.widget.state?.emptyText).toBe('Geen diensten gepland'));
  });

  it('schedules the timer reminder for an offline clock-in', async () => {
    const user = await seedUser();
    const { device, runtime, session } = await startSignedInDevice(user);
    await runtime.preferences.update({ isTimerReminderEnabled: true });
    await waitForFirstSync(session);
    device.goOffline();
    const entry = createTimeEntry({ userId: user.id, start: Date.now(), running: true });
    await session.queue.save('timeEntries', entry, null);
    await waitUntil(() =>
      expect(device.reminders.scheduled).toMatchObject([
        { triggerAt: entry.start + 16 * HOUR_MS, link: HOURS_LINK },
      ]),
    );
  });
});

describe('sign-out', () => {
  async function registerDeviceWithShift() {
    const user = await seedUserWithShift();
    const { device, runtime, stopPush } = await registerDevice(user, setFixedDate);
    await runtime.preferences.update({ shiftReminderMinutes: 60 });
    await waitUntil(() => expect(device.reminders.scheduled).toHaveLength(1));
    stopPush();
    return { user, device, runtime };
  }

  function expectReleased(device) {
    expect(device.widget.state.shifts).toEqual([]);
    expect(device.reminders.scheduled).toEqual([]);
    expect(device.push.token).toBeNull();
  }

  it('removes the token from the user document when online', async () => {
    const { user, runtime } = await registerDeviceWithShift();
    await runtime.signOut();
    await waitForDocument('users', user.id, { pushTokens: [] });
  });

  it('releases the device when offline', async () => {
    const { device, runtime } = await registerDeviceWithShift();
    device.goOffline();
    await runtime.signOut();
    expectReleased(device);
  });

  it('releases the device after a deactivation', async () => {
    const { user, device } = await registerDeviceWithShift();
    await deactivateUser(user.id);
    await waitUntil(() => expectReleased(device));
  });

  it('allows the next sign-in when the push gateway never answers', async () => {
    const { user, device, runtime } = await registerDeviceWithShift();
    jest.spyOn(device.push, 'unregister').mockReturnValue(new Promise(() => undefined));
    void runtime.signOut();
    await expect(signInRuntime(runtime, user)).resolves.toMatchObject({ userId: user.id });
  });
});
