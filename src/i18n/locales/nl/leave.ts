import type { Translation } from '../../translation';
import type { leave as english } from '../en/leave';

export const leave: Translation<typeof english> = {
  title: 'Verlof',
  request: 'Verlof aanvragen',
  remaining: 'Verlofsaldo',
  remainingHint: 'Nog {{hours}}',
  pendingRequests: 'Open aanvragen',
  thisRequest: 'Deze aanvraag',
  balanceAfter: 'Saldo daarna',
  upcoming: 'Aankomend',
  past: 'Eerder',
  dayCount_one: '{{count}} dag',
  dayCount_other: '{{count}} dagen',
  empty: {
    title: 'Geen verlofaanvragen',
    message: 'Vraag hier vrije dagen aan. Je krijgt een melding als je planner heeft beslist.',
  },
  withdraw: {
    action: 'Intrekken',
    title: 'Aanvraag intrekken?',
    confirm: 'Aanvraag intrekken',
    cancel: 'Laten staan',
    done: 'Aanvraag ingetrokken',
  },
  form: {
    from: 'Eerste dag',
    to: 'Laatste dag',
    hours: 'Verlofuren',
    proposal: 'Volgens je contract is dat {{hours}} voor de werkdagen in deze periode.',
    noProposal: 'Je contract heeft geen uren op deze dagen. Vul in wat je zou werken.',
    useProposal: 'Gebruik {{hours}}',
    overlap: {
      pending: 'Je hebt al verlof aangevraagd voor {{dates}}.',
      accepted: 'Je hebt al verlof op {{dates}}.',
    },
    negativeBalance: 'Dit is {{hours}} meer dan je over hebt. Je planner beslist of dat kan.',
  },
  errors: {
    endBeforeStart: 'De laatste dag ligt voor de eerste dag.',
    tooManyDays: 'Vraag maximaal een jaar per keer aan.',
    invalidHours: 'Vul de uren in als getal, zoals 8 of 7,5.',
    tooManyHours: 'Dat is meer dan 24 uur per dag.',
  },
};
