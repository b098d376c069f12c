import type { WidgetShift, WidgetState } from '../widgetState';

export function createWidgetShift(id: string, start: string, end: string): WidgetShift {
  return {
    start: Date.parse(start),
    end: Date.parse(end),
    dateText: `Date ${id}`,
    timeText: `Time ${id}`,
    projectName: `Project ${id}`,
    locationName: `Location ${id}`,
    link: `showday://shifts/${id}`,
  };
}

export function createWidgetState(shifts: WidgetShift[]): WidgetState {
  return { title: 'Volgende dienst', emptyText: 'Geen diensten gepland', shifts };
}

export const OVERNIGHT_SHIFT = createWidgetShift('a', '2027-01-15T18:00', '2027-01-16T02:00');
export const LATER_SHIFT = createWidgetShift('b', '2027-01-17T09:00', '2027-01-17T17:00');
