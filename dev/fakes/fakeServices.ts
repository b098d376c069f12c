import { createFakeBiometrics, type FakeBiometrics } from './fakeBiometrics';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeConnectivity, type FakeConnectivity } from './fakeConnectivity';
import { createFakeDateTimePicker, type FakeDateTimePicker } from './fakeDateTimePicker';
import { createFakeDocuments, type FakeDocuments } from './fakeDocuments';
import { createFakeLinks, type FakeLinks } from './fakeLinks';
import { createFakePushService, type FakePushService } from './fakePushService';
import { createFakeReminders, type FakeReminders } from './fakeReminders';
import { createFakeSystem, type FakeSystem } from './fakeSystem';
import { createFakeWidget, type FakeWidget } from './fakeWidget';
import { BLANK_IMAGES, type ImageSource } from './imageSource';
import { createInMemoryFileStore, type InMemoryFileStore } from './inMemoryFileStore';
import { createInMemoryStorage, type InMemoryStorage } from './inMemoryStorage';

/** Every member of AppServices except `firebase` and `media`, which use the emulators. */
export interface FakeServices {
  storage: InMemoryStorage;
  files: InMemoryFileStore;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  system: FakeSystem;
  links: FakeLinks;
  biometrics: FakeBiometrics;
  dateTimePicker: FakeDateTimePicker;
  camera: FakeCamera;
  documents: FakeDocuments;
  push: FakePushService;
  reminders: FakeReminders;
  widget: FakeWidget;
  reportedErrors: unknown[];
  reportError(error: unknown): void;
}

interface FakeServiceOptions {
  files?: InMemoryFileStore;
  images?: ImageSource;
}

/** The fakes import no React Native module, so they also run in plain Node. */
export function createFakeServices({
  files = createInMemoryFileStore(),
  images = BLANK_IMAGES,
}: FakeServiceOptions = {}): FakeServices {
  const clock = createFakeClock();
  const system = createFakeSystem();
  const reportedErrors: unknown[] = [];
  return {
    storage: createInMemoryStorage(),
    files,
    clock,
    connectivity: createFakeConnectivity(),
    system,
    links: createFakeLinks(),
    biometrics: createFakeBiometrics(),
    dateTimePicker: createFakeDateTimePicker(
      process.env.EXPO_OS === 'android' ? 'dialog' : 'inline',
    ),
    camera: createFakeCamera(files, images),
    documents: createFakeDocuments(files, images, clock),
    push: createFakePushService(system.createId),
    reminders: createFakeReminders(),
    widget: createFakeWidget(),
    reportedErrors,
    reportError: (error) => void reportedErrors.push(error),
  };
}
