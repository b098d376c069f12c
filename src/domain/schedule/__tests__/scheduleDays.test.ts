import { createShift } from '../../../../tests/support/builders';
import { filterShifts, groupShiftsByProject, listScheduleDays } from '../scheduleDays';

it('lists an overnight shift only on its start date', () => {
  const shifts = ['10T22:00', '12T22:00', '18T00:00'].map((time) =>
    createShift({ start: Date.parse(`2027-01-${time}`) }),
  );
  const days = listScheduleDays(shifts, '2027-01-11');
  expect(days.map((day) => day.shifts.length)).toEqual([0, 1, 0, 0, 0, 0, 0]);
});

it('combines the project and person filters', () => {
  const filter = { projectId: 'gala', userId: 'sam' };
  const shifts = [filter, { projectId: 'gala' }, { userId: 'sam' }].map(createShift);
  expect(filterShifts(shifts, filter)).toEqual([shifts[0]]);
});

it('orders project groups by their first start', () => {
  const shifts = [
    createShift({ projectId: 'a', start: 2 }),
    createShift({ projectId: 'b', start: 3 }),
    createShift({ projectId: 'b', start: 1 }),
  ];
  expect(groupShiftsByProject(shifts)).toMatchObject([
    { projectId: 'b', shifts: [{ start: 1 }, { start: 3 }] },
    { projectId: 'a', shifts: [{ start: 2 }] },
  ]);
});
