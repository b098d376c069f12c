export const settings = {
  title: 'Settings',
  thisPhone: 'This phone',
  version: 'Showday {{version}}',
  account: {
    roles: { crew: 'Crew', planner: 'Planner', admin: 'Administrator' },
    employment: { employee: 'Employee', freelancer: 'Freelancer' },
    contract: 'Contract of {{hours}} hours a week',
    noContract: 'No contract hours',
  },
  notifications: {
    pushDescription: 'Your shifts and requests',
    shiftReminder: 'Shift reminder',
    off: 'Off',
    before: '{{duration}} before the start',
    timerReminder: 'Clock-out reminder',
    timerDescription: 'When your timer passes 16 hours',
    deniedTitle: 'Notifications are off',
    deniedMessage: 'Allow them in your phone’s settings, or you could miss a changed shift.',
    unavailable:
      'This phone can’t receive schedule updates right now. You’ll still find them under the bell on Planning.',
  },
  display: {
    title: 'Display',
    appearance: 'Appearance',
    language: 'Language',
    system: 'Same as phone',
    light: 'Light',
    dark: 'Dark',
  },
  lock: {
    genericName: 'App lock',
    names: {
      faceId: 'Face ID',
      touchId: 'Touch ID',
      face: 'Face unlock',
      fingerprint: 'Fingerprint',
      passcode: 'Passcode',
    },
    description: 'Lock Showday when it starts',
    needsPasscode: 'Set a passcode on your phone first',
    enablePrompt: 'Turn on the lock for Showday',
    enableFailed: 'The lock was not turned on. Try again.',
    lockedTitle: 'Showday is locked',
    lockedMessage: 'Unlock to see your shifts and hours.\nCancelling signs you out.',
    unlockPrompt: 'Unlock Showday',
    unlockWith: {
      faceId: 'Unlock with Face ID',
      touchId: 'Unlock with Touch ID',
      face: 'Unlock with your face',
      fingerprint: 'Unlock with your fingerprint',
      passcode: 'Unlock with your passcode',
    },
    interrupted: 'Unlocking did not finish. Try again.',
    passcodeRemoved:
      'This phone no longer has a passcode, so the lock can’t be used. Sign in again to turn it off.',
    usePassword: 'Sign in with your password',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Showday?',
    message:
      'This phone stops showing your shifts and notifications. You need a connection to sign in again.',
    pendingTitle_one: '{{count}} change has not synced',
    pendingTitle_other: '{{count}} changes have not synced',
    pendingMessage_one:
      'Your planner can’t see it yet. It stays on this phone and is sent when you sign in here again.',
    pendingMessage_other:
      'Your planner can’t see them yet. They stay on this phone and are sent when you sign in here again.',
    confirmPending: 'Sign out anyway',
  },
  storageError: {
    title: 'Showday couldn’t start',
    message:
      'Your phone’s storage could not be read. Free up some space or restart your phone. Don’t remove the app: it may hold changes that have not synced.',
  },
} as const;
