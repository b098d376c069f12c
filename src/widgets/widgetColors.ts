type HexColor = `#${string}`;

export interface WidgetColors {
  backgroundStart: HexColor;
  backgroundEnd: HexColor;
  text: HexColor;
  secondaryText: HexColor;
  primary: HexColor;
}

export const WIDGET_COLORS: Record<'light' | 'dark', WidgetColors> = {
  light: {
    backgroundStart: '#E3F0FC',
    backgroundEnd: '#FFFFFF',
    text: '#12162A',
    secondaryText: '#555B6E',
    primary: '#0667B3',
  },
  dark: {
    backgroundStart: '#17304D',
    backgroundEnd: '#1A2033',
    text: '#F2F4FB',
    secondaryText: '#A3ABC2',
    primary: '#6CB8FF',
  },
};
