import type { Translation } from '../../translation';
import type { notifications as english } from '../en/notifications';

export const notifications: Translation<typeof english> = {
  title: 'Meldingen',
  bellWithUnread: 'Meldingen, {{count}} ongelezen',
};
