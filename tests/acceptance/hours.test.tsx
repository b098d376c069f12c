import { fireEvent, screen } from '@testing-library/react-native';

import { seedDocument, seedUser } from '../support/admin';
import { createProject } from '../support/builders';
import { findAndPress, pressButton } from '../support/gestures';
import { renderHoursTab } from '../support/hours';
import { waitUntil } from '../support/waitUntil';

/** Returns the fields of a 10-hour entry. */
function createDayFields(date, fields = {}) {
  return { start: Date.parse(`${date}T08:00`), end: Date.parse(`${date}T18:00`), ...fields };
}

describe('Hours', () => {
  it('shows the progress of the previous week against the contract', async () => {
    await renderHoursTab(await seedUser(), [createDayFields('2027-01-05')]);
    pressButton('Previous week');
    expect(screen.getByText('of 40h')).toBeOnTheScreen();
    expect(screen.getByText('25%')).toBeOnTheScreen();
  });

  it('shows only the total with 0 contract hours', async () => {
    const user = await seedUser({ contractHoursPerWeek: 0, leaveBalanceHours: 0 });
    await renderHoursTab(user, [createDayFields('2027-01-11')]);
    expect(screen.getByTestId('week-total')).toHaveTextContent('10h');
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
    expect(screen.queryByText('Overtime')).not.toBeOnTheScreen();
  });

  it('lists the weeks of the overtime balance', async () => {
    await renderHoursTab(await seedUser({ contractHoursPerWeek: 8 }), [
      createDayFields('2027-01-05'),
    ]);
    pressButton(/Overtime/);
    expect(await screen.findByText('Week 1 · 4 – 10 Jan')).toBeOnTheScreen();
    expect(screen.getByText('+2h')).toBeOnTheScreen();
  });

  it('shows the comment of a flagged entry', async () => {
    const review = { reviewStatus: 'flagged', reviewComment: 'No break?' };
    await renderHoursTab(await seedUser(), [createDayFields('2027-01-11', review)]);
    expect(screen.getByText('No break?')).toBeOnTheScreen();
  });

  it('shares the timesheet of an earlier month with the name of an ended project', async () => {
    const dates = { startDate: '2026-11-02', endDate: '2026-11-03' };
    const project = await seedDocument(
      'projects',
      createProject({ ...dates, name: 'Autumn Fair', status: 'done' }),
    );
    const device = await renderHoursTab(await seedUser(), [
      createDayFields('2026-11-02', { projectId: project.id }),
      createDayFields('2026-12-01'),
    ]);
    pressButton(/Share timesheet/);
    await findAndPress('Previous month');
    pressButton('Previous month');
    fireEvent.press(await screen.findByRole('button', { name: 'Share PDF', disabled: false }));

    await waitUntil(() => expect(device.documents.sharedUris).toHaveLength(1));
    expect(device.documents.printedHtml[0]).toContain('<td>Autumn Fair</td><td>10h</td>');
    expect(device.documents.printedHtml[0]).toContain('<td>Total</td><td>10h</td>');
  });
});
