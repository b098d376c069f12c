import { createShift } from '../../../../tests/support/builders';
import { findLatestLocation, suggestRoles } from '../suggestions';

const CREW = ['Rigger', 'Sound', 'Sound'].map((role, index) => ({ userId: `${index}`, role }));

it("returns the location of the project's last shift that has one", () => {
  const shifts = [
    createShift({ projectId: 'gala', start: 1, locationName: 'Ahoy' }),
    createShift({ projectId: 'gala', start: 2, locationName: 'Carré' }),
    createShift({ projectId: 'gala', start: 3, locationName: '', address: '' }),
    createShift({ projectId: 'summit', start: 4 }),
  ];
  expect(findLatestLocation(shifts, 'gala').locationName).toBe('Carré');
});

it.each([
  ['', ['Sound', 'Rigger']],
  ['rig', ['Rigger']],
  ['Rigger', []],
])('suggests roles for the text %j', (text, expected) => {
  expect(suggestRoles(CREW, text)).toEqual(expected);
});
