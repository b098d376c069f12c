import { createShift } from '../../../../tests/support/builders';
import {
  createShiftFormSchema,
  getCopyFormValues,
  getEmptyFormValues,
  getShiftFormValues,
} from '../shiftForm';

const COORDINATES = { lat: 52.386, lng: 4.872 };
const SHIFT = createShift(COORDINATES);

function parseEdit(changes, shift = SHIFT) {
  return createShiftFormSchema(shift).safeParse({ ...getShiftFormValues(shift), ...changes });
}

describe('times', () => {
  it('puts an end before the start on the next day', () => {
    expect(parseEdit({ startTime: '18:00', endTime: '02:00' }).data.fields).toMatchObject({
      start: Date.parse('2027-01-11T18:00'),
      end: Date.parse('2027-01-12T02:00'),
    });
  });

  it('moves the end to the next day when only the start passes it', () => {
    expect(parseEdit({ startTime: '22:00' }).data.fields.end).toBe(Date.parse('2027-01-12T17:00'));
  });

  it('keeps an unchanged start in the repeated hour', () => {
    const shift = createShift({ start: Date.parse('2027-10-31T02:05+01:00') });
    expect(parseEdit({ endTime: '06:00' }, shift).data.fields.start).toBe(shift.start);
  });

  it('keeps an unchanged shift of 24 hours', () => {
    const shift = createShift({ end: Date.parse('2027-01-12T09:00') });
    expect(parseEdit({ role: 'Security' }, shift).data.fields.end).toBe(shift.end);
  });

  it.each([
    ['sameTimes', { date: '2027-01-12', startTime: '08:00', endTime: '08:00' }],
    ['skippedTime', { date: '2027-03-27', startTime: '20:00', endTime: '02:30' }],
    ['tooLong', { date: '2027-10-30', startTime: '08:00', endTime: '07:30' }],
  ])('reports %s on endTime', (message, times) => {
    expect(parseEdit(times).error.issues).toMatchObject([{ path: ['endTime'], message }]);
  });
});

describe('coordinates', () => {
  it('keeps them when only the name changes', () => {
    expect(parseEdit({ locationName: 'Westergas' }).data.fields).toMatchObject(COORDINATES);
  });

  it('drops them when the address changes', () => {
    expect(parseEdit({ address: 'Dam 1' }).data.fields).toMatchObject({ lat: null, lng: null });
  });

  it('drops them when a location without an address is renamed', () => {
    const shift = createShift({ ...COORDINATES, address: '' });
    expect(parseEdit({ locationName: 'Ahoy' }, shift).data.fields.lat).toBeNull();
  });
});

it('reports every required field of an empty form', () => {
  const { error } = createShiftFormSchema(null).safeParse(getEmptyFormValues('2027-01-11'));
  expect(error.issues.map(({ message }) => message)).toEqual([
    'projectRequired',
    'roleRequired',
    'peopleRequired',
  ]);
});

it('leaves a deactivated person out of a copy', () => {
  expect(getCopyFormValues(SHIFT, false).userIds).toEqual([]);
});
