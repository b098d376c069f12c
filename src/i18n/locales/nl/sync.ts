import type { Translation } from '../../translation';
import type { sync as english } from '../en/sync';

export const sync: Translation<typeof english> = {
  title: 'Synchronisatie',
  upToDate: 'Alles is bijgewerkt',
  connection: {
    label: 'Verbinding',
    online: 'Online',
    offline: 'Offline',
    unreachable: 'Server niet bereikbaar',
  },
  lastSynced: 'Laatst bijgewerkt',
  neverSynced: 'Nog niet',
  syncNow: 'Nu bijwerken',
  explanation:
    'Wijzigingen worden eerst op je telefoon bewaard, en verstuurd als Showday open en online is.',
  rejectedSection: 'Niet opgeslagen',
  pendingSection: 'Wacht op verzending',
  rejectedToast:
    'Een van je wijzigingen is niet opgeslagen. Kijk bij Synchronisatie in Instellingen.',
  serverVersion: 'Huidige versie',
  applyAgain: 'Opnieuw toepassen',
  discard: {
    action: 'Weggooien',
    title: 'Deze wijziging weggooien?',
    message: '{{title}}\n{{values}}\n\nJe kunt dit daarna niet terughalen.',
    confirm: 'Wijziging weggooien',
  },
  withdrawal: 'Verlofaanvraag intrekken',
  collections: {
    timeEntries: 'Uren',
    availability: 'Beschikbaarheid',
    leaveRequests: 'Verlofaanvraag',
    tasks: 'Taak',
    receipts: 'Bon',
    damageReports: 'Schademelding',
    odometerLogs: 'Kilometerstand',
    notifications: 'Melding',
  },
  causes: {
    conflict:
      'Dit is door je planner of op een andere telefoon aangepast voordat jouw wijziging binnenkwam.',
    removed: 'Dit is verwijderd voordat jouw wijziging binnenkwam.',
    timerRunning: 'Er liep al een timer op een andere telefoon. Klok daar eerst uit.',
    refused:
      'De server heeft dit niet geaccepteerd. Gebeurt het opnieuw, geef de gegevens dan door aan je planner.',
    receiptProcessed: 'Deze bon is verwerkt en kan niet meer worden aangepast.',
    leaveDecided: 'Je planner heeft al over deze aanvraag beslist.',
    odometerRefused: 'Er is al een hogere stand doorgegeven, of het voertuig is verwijderd.',
    taskRefused: 'Deze taak is verwijderd of is niet meer van jou.',
  },
  values: {
    deleted: 'Verwijderd',
    reviewed: 'Gecontroleerd',
    flagged: 'Gemarkeerd',
    available: 'Beschikbaar',
    unavailable: 'Niet beschikbaar',
    partial: 'Deels beschikbaar',
    accepted: 'Goedgekeurd',
    declined: 'Afgewezen',
    done: 'Klaar',
    open: 'Open',
    low: 'Lichte schade',
    medium: 'Matige schade',
    high: 'Ernstige schade',
    km: '{{km}} km',
  },
};
