import type { Translation } from '../../translation';
import type { requests as english } from '../en/requests';

export const requests: Translation<typeof english> = {
  title: 'Aanvragen',
  leave: 'Verlof · {{duration}}',
  leaveLeft: '{{duration}} verlof over',
  leaveAfter: '{{duration}} verlof over, hierna {{after}}',
  collisions_one: 'Botst met {{count}} dienst',
  collisions_other: 'Botst met {{count}} diensten',
  moreCollisions: 'en nog {{count}}',
  shiftsUnknown: 'Diensten niet gecontroleerd',
  comment: 'Opmerking (optioneel)',
  accepted: {
    action: 'Akkoord',
    actionFor: 'Akkoord met aanvraag van {{name}}',
    confirm: 'Aanvraag goedkeuren',
    done: 'Aanvraag goedgekeurd',
  },
  declined: {
    action: 'Afwijzen',
    actionFor: 'Aanvraag van {{name}} afwijzen',
    confirm: 'Aanvraag afwijzen',
    done: 'Aanvraag afgewezen',
  },
  empty: {
    title: 'Geen open aanvragen',
    message: 'Nieuwe beschikbaarheid en verlofaanvragen verschijnen hier.',
  },
};
