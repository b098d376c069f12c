export const notifications = {
  title: 'Notifications',
  bellWithUnread: 'Notifications, {{count}} unread',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No notifications',
  emptyMessage: 'Changes to your shifts and answers to your requests stay here for 30 days.',
  permission: {
    title: 'Know when plans change',
    explanation:
      'Showday tells you when a shift is added, changed or cancelled, and when your planner answers a request.',
    allow: 'Turn on notifications',
    decline: 'No thanks',
  },
  channels: { updates: 'Schedule updates', reminders: 'Reminders' },
  shiftReminder: '{{projectName}} starts at {{time}}',
  timerReminder: {
    title: 'Still working?',
    body: 'Your timer has been running for 16 hours. Clock out or correct your hours.',
  },
  widget: { title: 'Next shift', empty: 'No shifts planned' },
} as const;
