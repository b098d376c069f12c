import { createMapsUrl } from '../mapsUrl';

const NO_LOCATION = { locationName: '', address: '', lat: null, lng: null };
const venue = {
  ...NO_LOCATION,
  locationName: 'RAI (Hall 7)',
  address: 'Europaplein 24,\nAmsterdam',
};

describe('createMapsUrl', () => {
  it.each([
    ['ios', 'https://maps.apple.com/?q=Europaplein%2024%2C%20Amsterdam'],
    ['android', 'geo:0,0?q=Europaplein%2024%2C%20Amsterdam'],
  ])('searches for the address on %s', (platform, expected) => {
    expect(createMapsUrl(venue, platform)).toBe(expected);
  });

  it.each([
    ['ios', 'https://maps.apple.com/?ll=52.341,4.889&q=RAI%20%28Hall%207%29'],
    ['android', 'geo:0,0?q=52.341,4.889(RAI%20%28Hall%207%29)'],
  ])('prefers labelled coordinates on %s', (platform, expected) => {
    expect(createMapsUrl({ ...venue, lat: 52.341, lng: 4.889 }, platform)).toBe(expected);
  });

  it('accepts a longitude of 0', () => {
    expect(createMapsUrl({ ...venue, lat: 51.5, lng: 0 }, 'ios')).toContain('ll=51.5,0');
  });

  it('ignores a latitude without a longitude', () => {
    expect(createMapsUrl({ ...venue, lat: 51.5 }, 'ios')).toBe(createMapsUrl(venue, 'ios'));
  });

  it('falls back to the encoded location name', () => {
    expect(createMapsUrl({ ...NO_LOCATION, locationName: 'Bar & Co #2' }, 'android')).toBe(
      'geo:0,0?q=Bar%20%26%20Co%20%232',
    );
  });

  it('returns null without a location', () => {
    expect(createMapsUrl({ ...NO_LOCATION, address: ' ' }, 'ios')).toBeNull();
  });
});
