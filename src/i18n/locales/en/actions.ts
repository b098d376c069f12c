export const actions = {
  saveFailed: 'This was not saved. Check that your phone has free storage and try again.',
  timerRunning: 'You’re already clocked in. Clock out first.',
  offline: 'You’re offline, last synced {{time}}. Changes need a connection.',
  conflict: 'Someone changed this just now. Check the latest version.',
  notFound: 'This no longer exists.',
  denied: 'Your account is not allowed to do this.',
} as const;
