import { describeNotification } from '../describeNotification';

const utc = {
  toLocalDate: (datetime) => new Date(datetime).toISOString().slice(0, 10),
  toLocalTime: (datetime) => new Date(datetime).toISOString().slice(11, 16),
};

const shift = {
  start: Date.parse('2027-01-16T17:00Z'),
  end: Date.parse('2027-01-16T23:00Z'),
  role: 'Rigger',
  locationName: 'Paradiso',
  address: '',
  notes: '',
  projectName: 'Winter Gala',
};

function describeChanges(changes, locale = 'en') {
  const payload = { shiftId: 'shift', previous: shift, shift: { ...shift, ...changes } };
  return describeNotification({ kind: 'shiftChanged', payload }, locale, utc);
}

function describeDecision(payload) {
  return describeNotification({ kind: 'requestDecided', payload }, 'en', utc);
}

describe('describeNotification', () => {
  it('names the project, period, role and location of a new shift', () => {
    expect(describeNotification({ kind: 'shiftCreated', payload: { shift } }, 'en', utc)).toEqual({
      title: 'New shift: Winter Gala',
      body: 'Sat 16 Jan, 17:00–23:00 · Rigger · Paradiso',
      marker: 'New',
    });
  });

  it('omits the separators of empty fields', () => {
    const payload = { shift: { ...shift, projectName: '', role: '', locationName: '' } };

    expect(describeNotification({ kind: 'shiftCancelled', payload }, 'en', utc)).toMatchObject({
      title: 'Shift cancelled',
      body: 'Sat 16 Jan, 17:00–23:00',
    });
  });

  it('states the previous and the new start', () => {
    expect(describeChanges({ start: Date.parse('2027-01-16T18:00Z') })).toEqual({
      title: 'Shift changed: Winter Gala',
      body: 'Start was 17:00, now 18:00\nSat 16 Jan, 18:00–23:00 · Rigger · Paradiso',
      marker: 'Start was 17:00',
    });
  });

  it('returns Dutch text for locale nl', () => {
    expect(describeChanges({ start: Date.parse('2027-01-16T18:00Z') }, 'nl')).toEqual({
      title: 'Dienst gewijzigd: Winter Gala',
      body: 'Begintijd was 17:00, nu 18:00\nza 16 jan., 18:00–23:00 · Rigger · Paradiso',
      marker: 'Begintijd was 17:00',
    });
  });

  it.each([
    [
      'Date was Sat 16 Jan, now Sun 17 Jan',
      { start: Date.parse('2027-01-17T17:00Z'), end: Date.parse('2027-01-17T23:00Z') },
    ],
    ['End was 23:00, now 02:00 (+1)', { end: Date.parse('2027-01-17T02:00Z') }],
    ['Address is now Dam 1', { address: 'Dam 1' }],
    ['Location removed', { locationName: '' }],
    ['Notes changed', { notes: 'Bring a harness' }],
  ])('lists "%s" as the only change', (expectedLine, changes) => {
    expect(describeChanges(changes).body.split('\n').slice(0, -1)).toEqual([expectedLine]);
  });

  it('uses the most important change as the marker', () => {
    const changes = { notes: 'Bring a harness', role: 'Driver', locationName: 'Melkweg' };

    expect(describeChanges(changes).marker).toBe('Location was Paradiso');
  });

  it('includes the period and the comment of a leave decision', () => {
    const description = describeDecision({
      collection: 'leaveRequests',
      from: '2027-01-15',
      to: '2027-01-20',
      decision: 'declined',
      comment: 'Festival week',
    });

    expect(description).toEqual({
      title: 'Leave declined',
      body: 'Fri 15 Jan – Wed 20 Jan\nFestival week',
      marker: 'Declined',
    });
  });

  it('names a one-day period once', () => {
    const description = describeDecision({
      collection: 'availability',
      from: '2027-01-15',
      to: '2027-01-15',
      decision: 'accepted',
      comment: null,
    });

    expect(description.body).toBe('Fri 15 Jan');
  });
});
