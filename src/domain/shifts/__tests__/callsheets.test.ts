import { createCallsheet, createProfile, createShift } from '../../../../tests/support/builders';
import { toDatetime } from '../../dates';
import { findShiftCallsheet, formatCallsheetText, listCallTimes } from '../callsheets';

describe('findShiftCallsheet', () => {
  const monday = createCallsheet({ date: '2027-01-11' });
  const tuesday = createCallsheet({ date: '2027-01-12' });
  const createTuesdayShift = (time) => createShift({ start: toDatetime('2027-01-12', time) });

  it('prefers the callsheet of the start date', () => {
    expect(findShiftCallsheet([monday, tuesday], createTuesdayShift('01:00'))).toBe(tuesday);
  });

  it('falls back to the previous date for a shift that starts at night', () => {
    expect(findShiftCallsheet([monday], createTuesdayShift('01:00'))).toBe(monday);
  });

  it('does not fall back for a morning shift', () => {
    expect(findShiftCallsheet([monday], createTuesdayShift('07:00'))).toBeNull();
  });

  it('ignores the callsheet of another project', () => {
    expect(
      findShiftCallsheet([{ ...tuesday, projectId: 'other' }], createTuesdayShift('09:00')),
    ).toBeNull();
  });
});

describe('listCallTimes', () => {
  const profilesById = new Map(
    ['Anna', 'Bram', 'Cas'].map((name) => [name, createProfile({ id: name, name })]),
  );

  it('orders by time and then by name', () => {
    const callTimes = [
      { userId: 'Bram', time: '10:00' },
      { userId: 'Anna', time: '10:00' },
      { userId: 'Cas', time: '08:30' },
    ];
    const rows = listCallTimes(createCallsheet({ callTimes }), [], profilesById, '?');
    expect(rows.map((row) => row.name)).toEqual(['Cas', 'Anna', 'Bram']);
  });

  it('joins the roles of one person', () => {
    const callsheet = createCallsheet({ callTimes: [{ userId: 'Anna', time: '10:00' }] });
    const crew = ['Rigger', 'Driver'].map((role) => ({ userId: 'Anna', role }));
    expect(listCallTimes(callsheet, crew, profilesById, '?')[0].role).toBe('Rigger, Driver');
  });

  it('uses unknownName for a user without a profile', () => {
    const callsheet = createCallsheet({ callTimes: [{ userId: 'missing', time: '10:00' }] });
    expect(listCallTimes(callsheet, [], profilesById, 'Unknown')[0].name).toBe('Unknown');
  });
});

describe('formatCallsheetText', () => {
  const labels = {
    title: 'Winter Gala',
    subtitle: 'Monday 11 January',
    callTimes: 'Call times',
    logistics: 'Logistics',
    contacts: 'Contacts',
  };

  it('formats all sections', () => {
    const callsheet = createCallsheet({
      logistics: 'Dock 3\n',
      contacts: [{ label: 'Venue', phone: '020 123 4567', email: null }],
    });
    const callTimes = [
      { userId: 'a', time: '08:30', name: 'Anna', role: 'Rigger' },
      { userId: 'b', time: '10:00', name: 'Bram', role: '' },
    ];
    expect(formatCallsheetText(callsheet, callTimes, labels).split('\n\n')).toEqual([
      'Winter Gala\nMonday 11 January',
      'Call times\n08:30 Anna (Rigger)\n10:00 Bram',
      'Logistics\nDock 3',
      'Contacts\nVenue · 020 123 4567',
    ]);
  });

  it('omits empty sections', () => {
    expect(formatCallsheetText(createCallsheet(), [], labels)).toBe(
      'Winter Gala\nMonday 11 January',
    );
  });
});
