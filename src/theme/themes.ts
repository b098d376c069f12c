export type ToneName =
  'primary' | 'success' | 'warning' | 'danger' | 'violet' | 'pink' | 'teal' | 'neutral';

/** A foreground `color` and the background `tint` on which it is readable. */
export interface Tone {
  color: string;
  tint: string;
}

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: {
    background: readonly [string, string, string];
    surface: string;
    input: string;
    border: string;
    text: string;
    textSecondary: string;
    /** Text and icons on a background of any tone's `color`. */
    onTone: string;
    scrim: string;
    truss: string;
  };
  tones: Record<ToneName, Tone>;
  cardShadow: string;
  overlayShadow: string;
  beamOpacity: number;
}

export const themes: Record<Theme['colorScheme'], Theme> = {
  light: {
    colorScheme: 'light',
    colors: {
      background: ['#D8E5F7', '#ECEEF9', '#F3E2DF'],
      surface: '#FFFFFF',
      input: '#F3F5FA',
      border: '#E4E7F0',
      text: '#12162A',
      textSecondary: '#555B6E',
      onTone: '#FFFFFF',
      scrim: '#12162A',
      truss: '#27406B',
    },
    tones: {
      primary: { color: '#0667B3', tint: '#E3F0FC' },
      success: { color: '#15733F', tint: '#E0F5E8' },
      warning: { color: '#945200', tint: '#FFF0D6' },
      danger: { color: '#BE2530', tint: '#FDE7E8' },
      violet: { color: '#6440C9', tint: '#EFE9FD' },
      pink: { color: '#B82562', tint: '#FDE6EF' },
      teal: { color: '#0A6C73', tint: '#DDF4F5' },
      neutral: { color: '#555B6E', tint: '#F3F5FA' },
    },
    // The negative spread keeps the shadow below its view, so a card of separate rows has no seams.
    cardShadow: '0 10px 16px -8px rgba(30, 41, 82, 0.14)',
    overlayShadow: '0 2px 24px rgba(30, 41, 82, 0.2)',
    beamOpacity: 0.3,
  },
  dark: {
    colorScheme: 'dark',
    colors: {
      background: ['#111B36', '#0D1324', '#1B1424'],
      surface: '#1A2033',
      input: '#252C44',
      border: '#2C3450',
      text: '#F2F4FB',
      textSecondary: '#A3ABC2',
      onTone: '#06182B',
      scrim: '#000000',
      truss: '#5A6C99',
    },
    tones: {
      primary: { color: '#6CB8FF', tint: '#17304D' },
      success: { color: '#62D694', tint: '#173528' },
      warning: { color: '#FFC163', tint: '#3A2D14' },
      danger: { color: '#FF8E96', tint: '#421E25' },
      violet: { color: '#B9A2FF', tint: '#2C2450' },
      pink: { color: '#FF93BE', tint: '#421F31' },
      teal: { color: '#5FD4DC', tint: '#143438' },
      neutral: { color: '#A3ABC2', tint: '#252C44' },
    },
    cardShadow: '0 10px 16px -8px rgba(0, 0, 0, 0.4)',
    overlayShadow: '0 2px 24px rgba(0, 0, 0, 0.6)',
    beamOpacity: 0.28,
  },
};
