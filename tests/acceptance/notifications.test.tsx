import { act, fireEvent, screen } from '@testing-library/react-native';

import { addDays, toDatetime, toLocalDate } from '@/domain/dates';
import { getNotificationLink, getShiftLink } from '@/domain/links';

import { seedDocument, seedDocuments, seedUser } from '../support/admin';
import { openLink, renderApp, renderSignedInApp } from '../support/app';
import { createNotification, createShift, createShiftSummary } from '../support/builders';
import { findAndPress } from '../support/gestures';
import { waitForDocument, waitForDocuments } from '../support/serverAssertions';
import { waitUntil } from '../support/waitUntil';

/** Relative to the real date, because the trigger ignores a shift that has ended. */
const SHIFT_DATE = addDays(toLocalDate(Date.now()), 3);

async function renderAppWithPermission(permission) {
  const user = await seedUser();
  const device = await renderSignedInApp(user, ({ push }) => (push.permission = permission));
  return { user, device };
}

describe('permission', () => {
  it('shows the system prompt only after the explanation', async () => {
    const { user, device } = await renderAppWithPermission('undetermined');
    await screen.findByText(/^Showday tells you when a shift/);
    expect(device.push.promptCount).toBe(0);
    await findAndPress('Turn on notifications');
    await waitForDocument('users', user.id, { pushTokens: [device.push.token] });
  });

  it('can be granted from Settings after the explanation was declined', async () => {
    const { device } = await renderAppWithPermission('undetermined');
    await findAndPress('No thanks');
    await openLink(device, 'showday://settings');
    fireEvent.press(
      await screen.findByRole('switch', { name: 'Schedule updates', checked: false }),
    );
    await screen.findByRole('switch', { name: 'Schedule updates', checked: true });
    expect(device.push.promptCount).toBe(1);
  });

  it('offers "Open Settings" when denied', async () => {
    const { device } = await renderAppWithPermission('denied');
    await openLink(device, 'showday://settings');
    await findAndPress('Open Settings');
    expect(device.links.settingsOpenCount).toBe(1);
  });

  it('removes the banner when the app returns with the permission granted', async () => {
    const { device } = await renderAppWithPermission('denied');
    await openLink(device, 'showday://settings');
    await screen.findByText('Notifications are off');
    device.push.permission = 'granted';
    await act(async () => device.connectivity.setForeground(true));
    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});

describe('a tap that launches the app', () => {
  async function launchByTap(getRecipientId) {
    const user = await seedUser();
    const shift = await seedDocument(
      'shifts',
      createShift({ userId: user.id, start: toDatetime(SHIFT_DATE), notes: 'Bring gloves' }),
    );
    const device = await renderSignedInApp(user);
    await device.quit();
    device.push.emitTap({
      title: '',
      body: '',
      link: getShiftLink(shift.id),
      userId: getRecipientId(user),
    });
    await renderApp(device);
  }

  it('opens the shift', async () => {
    await launchByTap((user) => user.id);
    expect(await screen.findByText('Bring gloves')).toBeOnTheScreen();
  });

  it('stays on Planning when the recipient is another user', async () => {
    await launchByTap(() => 'another-user');
    await screen.findByText('Stagehand · Gashouder');
    expect(screen.queryByText('Bring gloves')).not.toBeOnTheScreen();
  });
});

describe('a tap on a decision', () => {
  it.each(['leaveRequests', 'availability'] as const)(
    'stores the read mark of a request in %s',
    async (collection) => {
      const user = await seedUser();
      const payload = {
        collection,
        requestId: 'request-1',
        from: SHIFT_DATE,
        to: SHIFT_DATE,
        decision: 'accepted',
        comment: null,
      } as const;
      const notification = await seedDocument(
        'notifications',
        createNotification({
          userId: user.id,
          createdAt: Date.now(),
          kind: 'requestDecided',
          payload,
        }),
      );
      const device = await renderSignedInApp(user);
      const link = getNotificationLink(notification);
      await act(async () => device.push.emitTap({ title: '', body: '', link, userId: user.id }));
      await waitForDocument('notifications', notification.id, { readAt: expect.any(Number) });
    },
  );
});

describe('the notification list', () => {
  /** The notification is seeded without its shift, so no trigger adds another one. */
  async function renderAppWithChanges(count) {
    const user = await seedUser();
    const shift = createShiftSummary({ start: toDatetime(SHIFT_DATE, '18:00') });
    const previous = { ...shift, start: toDatetime(SHIFT_DATE, '17:00') };
    const notifications = await seedDocuments(
      'notifications',
      Array.from({ length: count }, (_, index) =>
        createNotification({
          userId: user.id,
          createdAt: Date.now(),
          kind: 'shiftChanged',
          payload: { shiftId: `shift-${index}`, shift, previous },
        }),
      ),
    );
    await renderSignedInApp(user);
    await findAndPress(`Notifications, ${count} unread`);
    return notifications;
  }

  it('stores a read mark when a notification is opened', async () => {
    const [{ id }] = await renderAppWithChanges(1);
    fireEvent.press(await screen.findByText(/Start was 17:00, now 18:00/));
    await waitForDocument('notifications', id, { readAt: expect.any(Number) });
  });

  it('marks all notifications as read', async () => {
    await renderAppWithChanges(2);
    expect(await screen.findAllByLabelText('Unread')).toHaveLength(2);
    await findAndPress('Mark all as read');
    await waitUntil(() => expect(screen.queryAllByLabelText('Unread').length).toBe(0));
  });

  it('keeps the marker on a shift until the shift is opened', async () => {
    const user = await seedUser();
    await seedDocument('shifts', createShift({ userId: user.id, start: toDatetime(SHIFT_DATE) }));
    await waitForDocuments('notifications', { userId: user.id }, [{ kind: 'shiftCreated' }]);
    await renderSignedInApp(user);
    await screen.findAllByText('New');
    fireEvent.press(screen.getByText('Stagehand · Gashouder'));
    await findAndPress('Back');
    await screen.findByRole('button', { name: 'Notifications' });
    expect(screen.queryByText('New')).not.toBeOnTheScreen();
  });
});
