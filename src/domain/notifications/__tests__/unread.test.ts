import { createNotification, createShiftSummary } from '../../../../tests/support/builders';
import { listUnreadOfShift, mergeShiftNotifications } from '../unread';

const original = createShiftSummary({ role: 'Stagehand' });
const renamed = { ...original, role: 'Rigger' };
const annotated = { ...renamed, notes: 'Bring gloves' };

function createChange(previous, shift, overrides = {}) {
  return createNotification({
    kind: 'shiftChanged',
    payload: { shiftId: 'shift-1', previous, shift },
    ...overrides,
  });
}

test('lists only the unread notifications of the shift, oldest first', () => {
  const older = createChange(original, renamed, { createdAt: 1 });
  const newer = createChange(renamed, annotated, { createdAt: 2 });
  const read = createNotification({ readAt: 1 });
  const other = createNotification({ payload: { shiftId: 'shift-2', shift: original } });
  expect(listUnreadOfShift([newer, read, other, older], 'shift-1')).toEqual([older, newer]);
});

test('merges consecutive changes into the difference from the last seen version', () => {
  const merged = mergeShiftNotifications([
    createChange(original, renamed),
    createChange(renamed, annotated),
  ]);
  expect(merged?.payload).toMatchObject({ previous: original, shift: annotated });
});

test('treats a changed shift that was never opened as new', () => {
  const created = createNotification();
  expect(mergeShiftNotifications([created, createChange(original, renamed)])).toBe(created);
});

test('returns null without unread notifications', () => {
  expect(mergeShiftNotifications([])).toBeNull();
});
