import { createPushMessage } from '../pushMessage';

const shift = {
  start: Date.parse('2027-07-16T16:00Z'),
  end: Date.parse('2027-07-16T20:00Z'),
  role: '',
  locationName: '',
  address: '',
  notes: '',
  projectName: 'Summer Gala',
};

function createMessage(shiftFields, options) {
  const payload = { shiftId: 'shift-1', shift: { ...shift, ...shiftFields } };
  return createPushMessage(
    { userId: 'anna', kind: 'shiftCreated', payload },
    { locale: 'en', timeZone: 'Europe/Amsterdam', hasOtherUnread: false, ...options },
  );
}

describe('createPushMessage', () => {
  it('formats times in the company time zone', () => {
    expect(createMessage({}, { timeZone: 'America/New_York' }).body).toBe(
      'Fri 16 Jul, 12:00–16:00',
    );
  });

  it('mentions other unread notifications on the last line', () => {
    expect(createMessage({}, { hasOtherUnread: true }).body).toBe(
      'Fri 16 Jul, 18:00–22:00\nMore updates in the app',
    );
  });

  it.each(['🎸', '\u0001'])('stays within the payload limit for long text of %j', (character) => {
    const text = character.repeat(5000);
    const message = createMessage({ projectName: text, role: text }, { hasOtherUnread: true });

    expect(Buffer.byteLength(JSON.stringify(message))).toBeLessThan(3500);
  });

  it('truncates between code points', () => {
    expect(createMessage({ projectName: '🎸'.repeat(100) }).title).toMatch(/^New shift: 🎸+…$/u);
  });
});
