import type { AppServices, FirebaseClients } from '../appServices';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { clock } from './clock';
import { createConnectivityService } from './connectivity';
import { createDateTimePickerService } from './dateTimePicker';
import { documents } from './documents';
import { files } from './files';
import { links } from './links';
import { createPushService } from './push';
import { createReminderService } from './reminders';
import { reportError } from './reportError';
import { storage } from './storage';
import { createSystemService } from './system';
import { widget } from './widget';

/** Call this once, at start: it holds the splash screen and listens for notification taps. */
export function createNativeServices({
  firebase,
}: {
  firebase: FirebaseClients;
}): Omit<AppServices, 'media'> {
  return {
    firebase,
    storage,
    files,
    clock,
    connectivity: createConnectivityService(),
    system: createSystemService(),
    links,
    biometrics,
    dateTimePicker: createDateTimePickerService(),
    camera,
    documents,
    push: createPushService(),
    reminders: createReminderService(),
    widget,
    reportError,
  };
}
