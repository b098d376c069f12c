import type { Translation } from '../../translation';
import type { damage as english } from '../en/damage';

export const damage: Translation<typeof english> = {
  reportDamage: 'Schade melden',
  reportDefect: 'Defect melden',
  unknownItem: 'Onbekend artikel',
  unknownVehicle: 'Onbekend voertuig',
  resolved: 'Opgelost',
  severity: 'Ernst',
  severities: { low: 'Licht', medium: 'Matig', high: 'Ernstig' },
  severityBadges: { low: 'Licht', medium: 'Matig', high: 'Ernstig' },
  severityHints: {
    low: 'Werkt nog en is veilig te gebruiken.',
    medium: 'Nog bruikbaar, maar moet snel gerepareerd worden.',
    high: 'Onveilig of werkt niet. Niet gebruiken.',
  },
  camera: {
    torchOn: 'Lamp aanzetten',
    torchOff: 'Lamp uitzetten',
    failedTitle: 'De camera start niet',
    failedMessage: 'Misschien gebruikt een andere app de camera.',
  },
  photo: {
    title: 'Foto',
    add: 'Foto toevoegen',
    itemHint: 'Laat de schade van dichtbij zien',
    vehicleHint: 'Optioneel',
    take: 'Foto maken',
    retake: 'Opnieuw',
    remove: 'Wissen',
    choose: 'Kies uit je foto’s',
    enlarge: 'Foto vergroten',
    offline: 'De foto wordt geladen zodra je online bent.',
    loadFailed: 'De foto kon niet worden geladen.',
    denied:
      'Showday heeft de camera nodig om de schade te fotograferen. Sta dit toe in de instellingen van je telefoon.',
    failed: 'De foto kon niet worden toegevoegd. Probeer het opnieuw.',
  },
  form: {
    description: 'Omschrijving',
    placeholder: 'Wat is er mis, en waar?',
    submit: 'Melding versturen',
    saved: 'Melding opgeslagen',
    errors: {
      tooShort: 'Omschrijf het probleem in minstens {{min}} tekens.',
      tooLong: 'Gebruik hoogstens {{max}} tekens.',
    },
  },
  detail: {
    damageTitle: 'Schademelding',
    defectTitle: 'Defectmelding',
    reportedAt: 'Gemeld · {{time}}',
    resolvedAt: 'Opgelost · {{time}}',
    resolve: 'Markeren als opgelost',
    confirmTitle: 'Is deze melding opgelost?',
    confirmMessage: 'De crew ziet de melding dan niet meer als open. Heropenen kan niet.',
    confirm: 'Ja, opgelost',
    done: 'Melding opgelost',
  },
  list: {
    title: 'Schademeldingen',
    filter: 'Status',
    openCount: 'Open · {{count}}',
    recentDays: 'Laatste {{count}} dagen',
    empty: {
      open: {
        title: 'Geen open meldingen',
        message: 'Schade en defecten die de crew meldt, staan hier.',
      },
      resolved: {
        title: 'Recent niets opgelost',
        message: 'Opgeloste meldingen blijven hier {{count}} dagen staan.',
      },
    },
  },
};
