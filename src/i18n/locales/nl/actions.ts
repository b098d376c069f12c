import type { Translation } from '../../translation';
import type { actions as english } from '../en/actions';

export const actions: Translation<typeof english> = {
  saveFailed:
    'Dit is niet opgeslagen. Controleer of je telefoon nog ruimte heeft en probeer het opnieuw.',
  timerRunning: 'Je bent al ingeklokt. Klok eerst uit.',
  offline: 'Je bent offline, bijgewerkt {{time}}. Wijzigen kan alleen met verbinding.',
  conflict: 'Iemand heeft dit net gewijzigd. Bekijk de nieuwste versie.',
  notFound: 'Dit bestaat niet meer.',
  denied: 'Je account mag dit niet doen.',
};
