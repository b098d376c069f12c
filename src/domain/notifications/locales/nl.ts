import { nl as dateLocale } from 'date-fns/locale/nl';

import type { NotificationTexts } from './en';

export const nl: NotificationTexts = {
  dateLocale,
  datePattern: 'EEEEEE d MMM',
  titles: {
    shiftCreated: 'Nieuwe dienst',
    shiftChanged: 'Dienst gewijzigd',
    shiftCancelled: 'Dienst geannuleerd',
  },
  decisionTitles: {
    availability: {
      accepted: 'Beschikbaarheid goedgekeurd',
      declined: 'Beschikbaarheid afgewezen',
    },
    leaveRequests: { accepted: 'Verlof goedgekeurd', declined: 'Verlof afgewezen' },
  },
  markers: {
    shiftCreated: 'Nieuw',
    shiftChanged: 'Gewijzigd',
    shiftCancelled: 'Geannuleerd',
    accepted: 'Goedgekeurd',
    declined: 'Afgewezen',
  },
  labels: {
    date: 'Datum',
    start: 'Begintijd',
    end: 'Eindtijd',
    locationName: 'Locatie',
    address: 'Adres',
    role: 'Functie',
    projectName: 'Project',
  },
  notesChanged: 'Notities gewijzigd',
  describeAdded: (label, value) => `${label} is nu ${value}`,
  describeRemoved: (label) => `${label} verwijderd`,
  describePrevious: (label, previous) => `${label} was ${previous}`,
  describeReplaced: (label, previous, value) => `${label} was ${previous}, nu ${value}`,
  moreUpdates: 'Meer meldingen in de app',
};
