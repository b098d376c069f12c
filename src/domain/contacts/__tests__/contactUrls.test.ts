import { createEmailUrl, createPhoneUrl } from '../contactUrls';

describe('createPhoneUrl', () => {
  it.each([
    ['06 1234 5678', 'tel:0612345678'],
    ['06-12.34.56.78', 'tel:0612345678'],
    ['(020) 123 4567', 'tel:0201234567'],
    ['+31 (0)20 123 4567', 'tel:+31201234567'],
    ['(+31) 6 12345678', 'tel:+31612345678'],
    ['+ 31 6 12345678', 'tel:+31612345678'],
    ['(0)20 123 4567', 'tel:0201234567'],
    ['0475/12 34 56', 'tel:0475123456'],
    ['020-1234567 / 06-12345678', 'tel:0201234567'],
    ['020 123 4567 ext. 12', 'tel:0201234567'],
    ['06 12345678 (9-17h)', 'tel:0612345678'],
    ['Mobile: 06 12345678', 'tel:0612345678'],
    ['112', 'tel:112'],
  ])('converts %j to %s', (phone, expected) => {
    expect(createPhoneUrl('tel', phone)).toBe(expected);
  });

  it('supports the sms scheme', () => {
    expect(createPhoneUrl('sms', '+31 6 1234 5678')).toBe('sms:+31612345678');
  });

  it.each([null, '', 'Radio channel 4'])('returns null for %j', (phone) => {
    expect(createPhoneUrl('tel', phone)).toBeNull();
  });
});

describe('createEmailUrl', () => {
  it.each([
    [' office@example.com ', 'mailto:office@example.com'],
    ['Office <office@example.com>', 'mailto:office@example.com'],
    ['crew+gala@example.com', 'mailto:crew%2Bgala@example.com'],
  ])('converts %j to %s', (email, expected) => {
    expect(createEmailUrl(email)).toBe(expected);
  });

  it('encodes text that would be a mail header', () => {
    expect(createEmailUrl('a@example.com?subject=x')).toBe('mailto:a@example.com%3Fsubject%3Dx');
  });

  it.each([null, '', 'none'])('returns null for %j', (email) => {
    expect(createEmailUrl(email)).toBeNull();
  });
});
