import { act, fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/dates';
import { getShiftLink } from '@/domain/links';

import { seedDocument, seedUser, updateDocument } from '../support/admin';
import { openLink, renderSignedInApp, restartApp, signIn } from '../support/app';
import { createShift, createTask } from '../support/builders';
import { findAndPress } from '../support/gestures';
import { waitForDocument } from '../support/serverAssertions';
import { waitUntil } from '../support/waitUntil';

const LOCKED_TITLE = 'Showday is locked';

async function pressLockSwitch(device, name = 'Face ID') {
  await openLink(device, 'showday://settings');
  const lockSwitch = await screen.findByRole('switch', { name });
  await act(async () => fireEvent.press(lockSwitch));
}

async function renderAppWithLock(user) {
  const device = await renderSignedInApp(user);
  await pressLockSwitch(device);
  await screen.findByRole('switch', { name: 'Face ID', checked: true });
  return device;
}

/** Relaunches with the prompt open, and returns a function that answers it. */
async function restartIntoPrompt(device) {
  let resolvePrompt;
  device.biometrics.nextResults.push(new Promise((resolve) => (resolvePrompt = resolve)));
  await restartApp(device);
  await screen.findByText(LOCKED_TITLE);
  return (result) => act(async () => resolvePrompt(result));
}

function seedShift(user) {
  return seedDocument(
    'shifts',
    createShift({ userId: user.id, start: Date.now() + DAY_MS, notes: 'Bring gloves' }),
  );
}

describe('enabling the lock', () => {
  it('stays off when the prompt is cancelled', async () => {
    const device = await renderSignedInApp(await seedUser());
    device.biometrics.nextResults.push('cancelled');
    await pressLockSwitch(device);
    expect(device.biometrics.promptCount).toBe(1);
    expect(screen.getByRole('switch', { name: 'Face ID' })).not.toBeChecked();
  });

  it('is named after the biometrics of the phone', async () => {
    const device = await renderSignedInApp(await seedUser());
    device.biometrics.kind = 'fingerprint';
    await pressLockSwitch(device, 'Fingerprint');
    expect(screen.getByRole('switch', { name: 'Fingerprint' })).toBeChecked();
  });

  it('is disabled on a phone without a passcode', async () => {
    const device = await renderSignedInApp(await seedUser());
    device.biometrics.kind = null;
    await openLink(device, 'showday://settings');
    await screen.findByText('Set a passcode on your phone first');
    expect(screen.getByRole('switch', { name: 'App lock' })).toBeDisabled();
  });
});

describe('launch with the lock', () => {
  it('signs the user out when the prompt is cancelled', async () => {
    const device = await renderAppWithLock(await seedUser());
    const answerPrompt = await restartIntoPrompt(device);
    await answerPrompt('cancelled');
    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
    await waitUntil(() => expect(device.services.firebase.auth.currentUser).toBeNull());
  });

  it('shows data only after the unlock', async () => {
    const user = await seedUser();
    await seedShift(user);
    const device = await renderAppWithLock(user);
    await waitUntil(() => expect(device.widget.state?.shifts).toHaveLength(1));
    const answerPrompt = await restartIntoPrompt(device);
    expect(screen.queryByText(/Gashouder|Sam/)).not.toBeOnTheScreen();
    await answerPrompt('unlocked');
    expect(await screen.findAllByText(/Gashouder/)).not.toHaveLength(0);
  });

  it('stays locked after an interruption, and unlocks on retry', async () => {
    const answerPrompt = await restartIntoPrompt(await renderAppWithLock(await seedUser()));
    await answerPrompt('interrupted');
    await findAndPress('Unlock with Face ID');
    expect(await screen.findByText('No upcoming shifts')).toBeOnTheScreen();
  });

  it('keeps the queue through a cancel, and sends it at the next sign-in', async () => {
    const user = await seedUser();
    const task = await seedDocument('tasks', createTask({ assigneeId: user.id }));
    const device = await renderAppWithLock(user);
    await openLink(device, 'showday://tasks');
    const checkbox = await screen.findByRole('checkbox', { name: task.title });
    await act(async () => device.goOffline());
    fireEvent.press(checkbox);
    await screen.findByText('Pending');

    const answerPrompt = await restartIntoPrompt(device);
    await answerPrompt('cancelled');
    await screen.findByLabelText('Password');
    device.goOnline();
    await signIn(user);
    await waitForDocument('tasks', task.id, { done: true });
  });

  it('is replaced by a sign-in when the phone no longer has a passcode', async () => {
    const user = await seedUser();
    const device = await renderAppWithLock(user);
    device.biometrics.kind = null;
    await restartApp(device);
    await findAndPress('Sign in with your password');
    await signIn(user);
    await restartApp(device);
    expect(await screen.findByText('No upcoming shifts')).toBeOnTheScreen();
  });

  it('opens a tapped notification after the unlock', async () => {
    const user = await seedUser();
    const shift = await seedShift(user);
    const device = await renderAppWithLock(user);
    await device.quit();
    device.push.emitTap({ title: '', body: '', link: getShiftLink(shift.id), userId: user.id });
    const answerPrompt = await restartIntoPrompt(device);
    await answerPrompt('unlocked');
    expect(await screen.findByText('Bring gloves')).toBeOnTheScreen();
  });

  it('updates the widget while locked', async () => {
    const user = await seedUser();
    const shift = await seedShift(user);
    const device = await renderAppWithLock(user);
    await restartIntoPrompt(device);
    await updateDocument('shifts', shift.id, { locationName: 'Ziggo Dome' });
    await waitUntil(() =>
      expect(device.widget.state?.shifts).toMatchObject([{ locationName: 'Ziggo Dome' }]),
    );
  });
});
