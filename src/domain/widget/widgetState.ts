/** A shift with its text already formatted, because a widget runs without the app. */
export interface WidgetShift {
  start: number;
  end: number;
  dateText: string;
  timeText: string;
  projectName: string;
  locationName: string;
  link: string;
}

export interface WidgetState {
  title: string;
  emptyText: string;
  /** The upcoming shifts, ordered by start. */
  shifts: WidgetShift[];
}

/** Chooses the shift that both platforms' widgets show at `now`. */
export function selectWidgetShift(state: WidgetState, now: number): WidgetShift | null {
  return state.shifts.find((shift) => shift.end > now) ?? null;
}
