import { screen } from '@testing-library/react-native';

import { DAY_MS, toLocalDate } from '@/domain/dates';

import { deleteDocument, seedDocument, seedUser } from '../support/admin';
import { renderSignedInApp } from '../support/app';
import { createCallsheet, createProject, createShift } from '../support/builders';
import { findAndPress, pressButton } from '../support/gestures';

async function openCallsheet() {
  const [user, colleague] = await Promise.all([seedUser(), seedUser({ name: 'Joris Bakker' })]);
  const start = Date.now() + 2 * DAY_MS;
  const { id: projectId } = await seedDocument('projects', createProject());
  await seedDocument('shifts', createShift({ userId: user.id, projectId, start }));
  const callsheet = await seedDocument(
    'callsheets',
    createCallsheet({
      projectId,
      date: toLocalDate(start),
      callTimes: [
        { userId: user.id, time: '10:00' },
        { userId: colleague.id, time: '08:30' },
      ],
      contacts: [{ label: 'Venue', phone: '+31 (0)20 123 4567', email: 'venue@example.com' }],
    }),
  );
  const device = await renderSignedInApp(user);
  await findAndPress('Callsheet');
  await screen.findByText('Joris Bakker');
  return { device, callsheet };
}

describe('Callsheet', () => {
  it("highlights the user's own call time", async () => {
    await openCallsheet();
    expect(screen.getByText('Your call time is 10:00')).toBeOnTheScreen();
    expect(screen.getAllByText('You')).toHaveLength(1);
  });

  it('opens a call, a message and an email to a contact', async () => {
    const { device } = await openCallsheet();
    for (const name of ['Call Venue', 'Message Venue', 'Email Venue']) {
      pressButton(name);
    }
    expect(device.links.openedUrls).toEqual([
      'tel:+31201234567',
      'sms:+31201234567',
      'mailto:venue@example.com',
    ]);
  });

  it('shares the callsheet as text', async () => {
    const { device } = await openCallsheet();
    pressButton('Share callsheet');
    expect(device.links.sharedTexts).toEqual([
      expect.stringMatching(/^Winter Gala\n.+Gashouder\n\nCall times\n08:30 Joris Bakker\n/),
    ]);
  });

  it('says that the callsheet no longer exists when it is deleted', async () => {
    const { callsheet } = await openCallsheet();
    await deleteDocument('callsheets', callsheet.id);
    expect(await screen.findByText('This callsheet no longer exists')).toBeOnTheScreen();
  });
});
