import type { Translation } from '../../translation';
import type { projects as english } from '../en/projects';

export const projects: Translation<typeof english> = {
  title: 'Projecten',
  project: 'Project',
  search: 'Zoek op naam of klant',
  all: 'Alle projecten',
  mine: 'Mijn projecten',
  status: { active: 'Actief', planned: 'Gepland', done: 'Afgerond' },
  showOlder: 'Toon oudere projecten',
  olderUnavailable: 'Oudere projecten konden niet worden geladen.',
  noOlder: 'Er zijn geen oudere projecten.',
  call: 'Bel {{name}}',
  callTimeCount_one: '{{count}} calltijd',
  callTimeCount_other: '{{count}} calltijden',
  quantity: '{{quantity}}×',
  taskProgress: '{{doneCount}} van {{totalCount}} klaar',
  notFound: 'Dit project bestaat niet meer',
  tabs: {
    crew: 'Crew',
    equipment: 'Materiaal',
    areas: 'Zones',
    tasks: 'Taken',
    callsheets: 'Callsheets',
  },
  empty: {
    all: { title: 'Geen projecten', message: 'Projecten verschijnen hier zodra ze gepland zijn.' },
    mine: {
      title: 'Nog geen projecten',
      message: 'Een project verschijnt hier zodra je er een dienst hebt.',
    },
    crew: {
      title: 'Nog geen crew',
      message: 'Collega’s verschijnen hier zodra ze een dienst hebben.',
    },
    equipment: { title: 'Nog geen materiaal', message: 'Voor dit project is niets geboekt.' },
    areas: { title: 'Geen zones', message: 'Dit project is niet in zones verdeeld.' },
    tasks: { title: 'Geen taken', message: 'Voor dit project valt niets af te vinken.' },
    callsheets: {
      title: 'Nog geen callsheets',
      message: 'Ze verschijnen hier zodra je planner ze heeft gemaakt.',
    },
  },
};
