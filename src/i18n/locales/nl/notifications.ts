import type { Translation } from '../../translation';
import type { notifications as english } from '../en/notifications';

export const notifications: Translation<typeof english> = {
  title: 'Meldingen',
  bellWithUnread: 'Meldingen, {{count}} ongelezen',
  unread: 'Ongelezen',
  markAllRead: 'Markeer alles als gelezen',
  emptyTitle: 'Geen meldingen',
  emptyMessage:
    'Wijzigingen in je diensten en antwoorden op je aanvragen blijven hier 30 dagen staan.',
  permission: {
    title: 'Mis geen wijziging',
    explanation:
      'Showday laat het je weten als een dienst erbij komt, wijzigt of vervalt, en als je planner een aanvraag beantwoordt.',
    allow: 'Meldingen aanzetten',
    decline: 'Nee, bedankt',
  },
  channels: { updates: 'Planningsupdates', reminders: 'Herinneringen' },
  shiftReminder: '{{projectName}} begint om {{time}}',
  timerReminder: {
    title: 'Nog aan het werk?',
    body: 'Je timer loopt al 16 uur. Klok uit of pas je uren aan.',
  },
  widget: { title: 'Volgende dienst', empty: 'Geen diensten gepland' },
};
