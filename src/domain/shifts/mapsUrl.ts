import type { Shift } from '../schemas/shift';

type ShiftLocation = Pick<Shift, 'locationName' | 'address' | 'lat' | 'lng'>;

/** Prefers the coordinates, then the address, then the name. Returns null without any of them. */
export function createMapsUrl(
  { locationName, address, lat, lng }: ShiftLocation,
  platform: 'ios' | 'android',
): string | null {
  const name = encodeQueryText(locationName);
  const addressText = encodeQueryText(address);

  if (lat !== null && lng !== null) {
    const coordinates = `${lat},${lng}`;
    const label = name || addressText || coordinates;
    return platform === 'ios'
      ? `https://maps.apple.com/?ll=${coordinates}&q=${label}`
      : `geo:0,0?q=${coordinates}(${label})`;
  }

  const query = addressText || name;
  if (query === '') return null;
  return platform === 'ios' ? `https://maps.apple.com/?q=${query}` : `geo:0,0?q=${query}`;
}

/** Parentheses delimit the label of a geo URI, and encodeURIComponent leaves them unescaped. */
function encodeQueryText(text: string): string {
  return encodeURIComponent(text.trim().replace(/\s+/g, ' '))
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
}
