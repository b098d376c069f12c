import type { Translation } from '../../translation';
import type { vehicles as english } from '../en/vehicles';

export const vehicles: Translation<typeof english> = {
  title: 'Voertuigen',
  vehicle: 'Voertuig',
  search: 'Zoek op naam of kenteken',
  km: '{{km}} km',
  defectCount_one: '{{count}} open defect',
  defectCount_other: '{{count}} open defecten',
  empty: {
    title: 'Nog geen voertuigen',
    message: 'Voertuigen staan hier zodra je bedrijf ze toevoegt.',
  },
  odometer: 'Kilometerstand',
  openDefects: 'Open defecten',
  noDefects: 'Geen open defecten',
  recentReadings: 'Recente standen',
  noReadings: 'Geen standen in de laatste 30 dagen',
  lastReading: 'De laatste stand is {{km}} km.',
  reading: {
    title: 'Km invoeren',
    km: 'Stand in km',
    date: 'Datum',
    save: 'Stand opslaan',
    saved: 'Stand opgeslagen',
    confirmTitle: 'Klopt {{km}} km?',
    confirmMessage:
      'Dat is {{increase}} km meer dan de laatste stand. Alleen een planner kan dit daarna verlagen.',
    confirm: 'Ja, opslaan',
    cancel: 'Stand aanpassen',
  },
  correction: {
    action: 'Corrigeren',
    title: 'Stand corrigeren',
    km: 'Juiste stand in km',
    save: 'Correctie opslaan',
    saved: 'Kilometerstand gecorrigeerd',
    confirmTitle: 'Stand op {{km}} km zetten?',
    confirmMessage: 'Hogere standen die al zijn ingevoerd, worden verlaagd naar {{km}} km.',
    confirm: 'Ja, corrigeren',
  },
  errors: {
    required: 'Vul de stand in.',
    notWholeNumber: 'Vul hele kilometers in, zonder decimalen.',
    tooHigh: 'Een stand heeft hoogstens 7 cijfers.',
    belowLastReading: 'Lager dan de laatste stand, {{km}} km.',
  },
};
