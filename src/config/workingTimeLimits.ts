/** The limits above which the planner screens show a working-time warning. */
export const WORKING_TIME_LIMITS = {
  minRestHours: 11,
  maxDutyHours: 12,
  maxWeekHours: 60,
  /** Work separated by a shorter gap counts as one duty. */
  dutyGapHours: 8,
};
