const MIN_FULL_NUMBER_DIGIT_COUNT = 9;

/** Returns null when `phone` contains no phone number. */
export function createPhoneUrl(scheme: 'tel' | 'sms', phone: string | null): string | null {
  const number = parsePhoneNumber(phone ?? '');
  return number === null ? null : `${scheme}:${number}`;
}

/** Returns null when `email` contains no address. Encoding keeps it from adding mail headers. */
export function createEmailUrl(email: string | null): string | null {
  const address = email?.split(/[\s<>,;]+/).find((word) => /^[^@]+@[^@]+$/.test(word));
  return address ? `mailto:${encodeURIComponent(address).replace('%40', '@')}` : null;
}

/** Returns the first number in `text` as digits with an optional "+", without an extension or a remark. */
function parsePhoneNumber(text: string): string | null {
  // Removes the trunk prefix of "+31 (0)20", and remarks such as "(9-17h)".
  const cleanText = text
    .replace(/\([^()]*\)/g, (group) => (/[a-z:]/i.test(group) ? ' ' : group))
    .replace(/^([^(]*\d[^(\d]*)\(0\)/, '$1');
  const candidate = /(\+ ?)?\(?\d[\d\s()./–-]+\d/.exec(cleanText)?.[0];
  if (candidate === undefined) return null;

  // A slash separates two numbers, or the area code from the rest, as in "0475/12 34 56".
  const parts = candidate.replace(/[^\d+/]/g, '').split('/');
  const [firstPart = ''] = parts;
  return firstPart.length >= MIN_FULL_NUMBER_DIGIT_COUNT ? firstPart : parts.slice(0, 2).join('');
}
