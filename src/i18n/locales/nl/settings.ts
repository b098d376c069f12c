import type { Translation } from '../../translation';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
  title: 'Instellingen',
  thisPhone: 'Deze telefoon',
  version: 'Showday {{version}}',
  account: {
    roles: { crew: 'Crew', planner: 'Planner', admin: 'Beheerder' },
    employment: { employee: 'In loondienst', freelancer: 'Freelancer' },
    contract: 'Contract van {{hours}} uur per week',
    noContract: 'Geen contracturen',
  },
  notifications: {
    pushDescription: 'Je diensten en aanvragen',
    shiftReminder: 'Herinnering voor dienst',
    off: 'Uit',
    before: '{{duration}} van tevoren',
    timerReminder: 'Herinnering om uit te klokken',
    timerDescription: 'Als je timer 16 uur loopt',
    deniedTitle: 'Meldingen staan uit',
    deniedMessage:
      'Sta ze toe in de instellingen van je telefoon, anders mis je misschien een gewijzigde dienst.',
    unavailable:
      'Deze telefoon kan nu geen updates ontvangen. Je vindt ze wel onder de bel bij Planning.',
  },
  display: {
    title: 'Weergave',
    appearance: 'Thema',
    language: 'Taal',
    system: 'Zoals je telefoon',
    light: 'Licht',
    dark: 'Donker',
  },
  lock: {
    genericName: 'Appvergrendeling',
    names: {
      faceId: 'Face ID',
      touchId: 'Touch ID',
      face: 'Gezichtsherkenning',
      fingerprint: 'Vingerafdruk',
      passcode: 'Toegangscode',
    },
    description: 'Vergrendel Showday bij het opstarten',
    needsPasscode: 'Stel eerst een toegangscode in op je telefoon',
    enablePrompt: 'Zet de vergrendeling van Showday aan',
    enableFailed: 'De vergrendeling is niet aangezet. Probeer het opnieuw.',
    lockedTitle: 'Showday is vergrendeld',
    lockedMessage: 'Ontgrendel om je diensten en uren te zien. Als je annuleert, log je uit.',
    unlockPrompt: 'Ontgrendel Showday',
    unlockWith: {
      faceId: 'Ontgrendel met Face ID',
      touchId: 'Ontgrendel met Touch ID',
      face: 'Ontgrendel met je gezicht',
      fingerprint: 'Ontgrendel met je vinger',
      passcode: 'Ontgrendel met je code',
    },
    interrupted: 'Ontgrendelen is niet gelukt. Probeer het opnieuw.',
    passcodeRemoved:
      'Deze telefoon heeft geen toegangscode meer, dus de vergrendeling werkt niet. Log opnieuw in om die uit te zetten.',
    usePassword: 'Log in met je wachtwoord',
  },
  signOut: {
    action: 'Uitloggen',
    title: 'Uitloggen bij Showday?',
    message:
      'Je ziet je diensten en meldingen dan niet meer op deze telefoon. Om weer in te loggen heb je verbinding nodig.',
    pendingTitle_one: '{{count}} wijziging is nog niet verstuurd',
    pendingTitle_other: '{{count}} wijzigingen zijn nog niet verstuurd',
    pendingMessage_one:
      'Je planner ziet die nog niet. De wijziging blijft op deze telefoon en wordt verstuurd als je hier weer inlogt.',
    pendingMessage_other:
      'Je planner ziet ze nog niet. Ze blijven op deze telefoon en worden verstuurd als je hier weer inlogt.',
    confirmPending: 'Toch uitloggen',
  },
  storageError: {
    title: 'Showday kon niet starten',
    message:
      'De opslag van je telefoon is niet te lezen. Maak ruimte vrij of herstart je telefoon. Verwijder de app niet: er kunnen wijzigingen in staan die nog niet zijn verstuurd.',
  },
};
