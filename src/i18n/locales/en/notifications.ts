export const notifications = {
  title: 'Notifications',
  bellWithUnread: 'Notifications, {{count}} unread',
} as const;
