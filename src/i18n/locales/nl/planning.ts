import type { Translation } from '../../translation';
import type { planning as english } from '../en/planning';

export const planning: Translation<typeof english> = {
  greeting: {
    morning: 'Goedemorgen, {{name}}',
    afternoon: 'Goedemiddag, {{name}}',
    evening: 'Goedenavond, {{name}}',
    short: 'Hoi, {{name}}',
  },
  nextShift: 'Volgende dienst',
  currentShift: 'Huidige dienst',
  startsIn: 'Over {{duration}}',
  endsIn: 'Nog {{duration}}',
  timerRunning: 'Ingeklokt sinds {{time}}',
  openInMaps: 'Open in Kaarten',
  yourCallTime: 'Je calltijd is {{time}}',
  empty: {
    title: 'Geen komende diensten',
    message: 'Nieuwe diensten verschijnen hier zodra je planner ze inplant.',
    action: 'Beschikbaarheid invullen',
  },
  shift: {
    title: 'Dienst',
    edit: 'Dienst bewerken',
    location: 'Locatie',
    notes: 'Notities',
    projectDetails: 'Projectdetails',
    projectContents: 'Crew, materiaal en taken',
    callsheetContents: 'Calltijden, logistiek en contacten',
    noCallsheet: 'Geen callsheet voor deze dag',
    notFoundTitle: 'Deze dienst bestaat niet meer',
    notFoundMessage: 'De dienst is geannuleerd of naar een collega gegaan.',
  },
  callsheet: {
    title: 'Callsheet',
    share: 'Callsheet delen',
    callTimes: 'Calltijden',
    logistics: 'Logistiek',
    contacts: 'Contacten',
    call: 'Bel {{name}}',
    message: 'Stuur een bericht naar {{name}}',
    email: 'Mail {{name}}',
    emptyTitle: 'Nog niets te zien',
    emptyMessage: 'Calltijden, logistiek en contacten verschijnen zodra je planner ze toevoegt.',
    notFoundTitle: 'Dit callsheet bestaat niet meer',
  },
};
