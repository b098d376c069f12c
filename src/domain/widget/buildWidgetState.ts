import { getShiftLink } from '../links';
import type { Shift } from '../schemas/shift';
import { selectUpcomingShifts } from '../shifts/upcomingShifts';
import type { WidgetShift, WidgetState } from './widgetState';

/** The widget advances through these without the app, and iOS renders each one in advance. */
const MAX_WIDGET_SHIFT_COUNT = 30;

export interface WidgetTexts extends Pick<WidgetState, 'title' | 'emptyText'> {
  describeShift(shift: Shift): Pick<WidgetShift, 'dateText' | 'timeText' | 'projectName'>;
}

export function buildWidgetState(
  shifts: readonly Shift[],
  now: number,
  texts: WidgetTexts,
): WidgetState {
  return {
    title: texts.title,
    emptyText: texts.emptyText,
    shifts: selectUpcomingShifts(shifts, now)
      .slice(0, MAX_WIDGET_SHIFT_COUNT)
      .map((shift) => ({
        ...texts.describeShift(shift),
        start: shift.start,
        end: shift.end,
        locationName: shift.locationName,
        link: getShiftLink(shift.id),
      })),
  };
}
