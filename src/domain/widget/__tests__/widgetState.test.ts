import { selectWidgetShift } from '../widgetState';
import { createWidgetState, LATER_SHIFT, OVERNIGHT_SHIFT } from './widgetBuilders';

const state = createWidgetState([OVERNIGHT_SHIFT, LATER_SHIFT]);

test('selects the first shift before it starts', () => {
  expect(selectWidgetShift(state, Date.parse('2027-01-15T08:00'))).toBe(OVERNIGHT_SHIFT);
});

test('keeps an 18:00 to 02:00 shift at 00:30', () => {
  expect(selectWidgetShift(state, Date.parse('2027-01-16T00:30'))).toBe(OVERNIGHT_SHIFT);
});

test('selects the next shift exactly at the end of the previous one', () => {
  expect(selectWidgetShift(state, OVERNIGHT_SHIFT.end)).toBe(LATER_SHIFT);
});

test('returns null after the last shift', () => {
  expect(selectWidgetShift(state, LATER_SHIFT.end)).toBeNull();
});

test('returns null without shifts', () => {
  expect(selectWidgetShift(createWidgetState([]), 0)).toBeNull();
});
