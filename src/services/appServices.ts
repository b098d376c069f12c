import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Firestore as FirestoreLite } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

import type { CameraService, DocumentService, FileStore, MediaStore } from './mediaServices';
import type { PushService, ReminderService, WidgetService } from './notificationServices';
import type {
  BiometricService,
  Clock,
  ConnectivityService,
  DateTimePickerService,
  KeyValueStorage,
  LinkService,
  SystemService,
} from './systemServices';

export interface FirebaseClients {
  auth: Auth;
  /** For listeners only. */
  firestore: Firestore;
  /**
   * For transactions. The full SDK awaits each commit on its one task queue and has no timeout, so
   * a commit without an answer would stop every later write and every listener.
   */
  firestoreLite: FirestoreLite;
  functions: Functions;
  /** Auth's REST endpoint that exchanges a refresh token, including the API key. */
  tokenEndpointUrl: string;
}

/** Everything that the app needs from outside JavaScript. Each entry point hands in its own set. */
export interface AppServices {
  firebase: FirebaseClients;
  storage: KeyValueStorage;
  files: FileStore;
  media: MediaStore;
  clock: Clock;
  connectivity: ConnectivityService;
  system: SystemService;
  links: LinkService;
  biometrics: BiometricService;
  dateTimePicker: DateTimePickerService;
  camera: CameraService;
  documents: DocumentService;
  push: PushService;
  reminders: ReminderService;
  widget: WidgetService;
  /** Records an error that the app recovers from without the user. */
  reportError(error: unknown): void;
}
