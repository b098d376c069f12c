export const calendar = {
  title: 'Calendar',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  shiftCount_one: '{{count}} shift',
  shiftCount_other: '{{count}} shifts',
  noShifts: 'No shifts on this day',
  setAvailability: 'Set your availability',
} as const;
