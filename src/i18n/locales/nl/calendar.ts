import type { Translation } from '../../translation';
import type { calendar as english } from '../en/calendar';

export const calendar: Translation<typeof english> = {
  title: 'Kalender',
  previousMonth: 'Vorige maand',
  nextMonth: 'Volgende maand',
  shiftCount_one: '{{count}} dienst',
  shiftCount_other: '{{count}} diensten',
  noShifts: 'Geen diensten',
  setAvailability: 'Geef je beschikbaarheid door',
};
