import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';

import { createMediaStore } from '@/repositories/mediaStore';
import type { AppServices } from '@/services/appServices';
import type { LinkService } from '@/services/systemServices';

import { createEmulatorClients } from '../emulators/emulatorClients';
import { DEV_EMULATORS, TEST_EMULATORS } from '../emulators/emulatorSets';
import type { FakeConnectivity } from '../fakes/fakeConnectivity';
import { createFakeServices } from '../fakes/fakeServices';
import { createSamplePush } from '../fakes/samplePush';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createCameraPreview } from './cameraPreview';
import { canvasImages } from './canvasImages';
import { createPdfViewer } from './pdfViewer';
import { loadPersistentFiles } from './persistentFiles';
import type { PreviewControls } from './previewWindow';

function syncConnectivity(connectivity: FakeConnectivity): void {
  const updateConnection = (): void => connectivity.setConnected(navigator.onLine);
  updateConnection();
  window.addEventListener('online', updateConnection);
  window.addEventListener('offline', updateConnection);
  document.addEventListener('visibilitychange', () => connectivity.setForeground(!document.hidden));
}

/** Also opens an https URL in a new tab, except under WebDriver. */
function createBrowserLinks(links: LinkService): LinkService {
  return {
    ...links,
    async openUrl(url) {
      await links.openUrl(url);
      console.info(`Opened ${url}`);
      if (url.startsWith('https:') && !navigator.webdriver) window.open(url, '_blank', 'noopener');
    },
  };
}

/** Reads `?link=showday://hours` as the launch link, and `?emulators=test` as the emulator set. */
export async function createBrowserServices(): Promise<AppServices> {
  const parameters = new URLSearchParams(window.location.search);
  const emulators = parameters.get('emulators') === 'test' ? TEST_EMULATORS : DEV_EMULATORS;
  const firebase = createEmulatorClients({
    projectId: emulators.projectId,
    ports: emulators.ports,
    authPersistence: browserLocalPersistence,
  });

  const fakes = createFakeServices({ files: await loadPersistentFiles(), images: canvasImages });
  fakes.links.initialUrl = parameters.get('link');
  fakes.system.languageCodes = navigator.languages.map((tag) => new Intl.Locale(tag).language);
  syncConnectivity(fakes.connectivity);

  const controls: PreviewControls = {
    ...fakes,
    receiveSamplePush: () => fakes.push.emitMessage(createSamplePush(firebase)),
  };
  window.showday = controls;
  window.parent.showday = controls;
  window.configureShowday?.(fakes);

  return {
    ...fakes,
    firebase,
    storage: AsyncStorage,
    media: createMediaStore(firebase.functions, fakes.files),
    links: createBrowserLinks(fakes.links),
    dateTimePicker: { presentation: 'inline', Picker: BrowserDateTimePicker },
    camera: { ...fakes.camera, Preview: createCameraPreview(fakes.camera) },
    documents: { ...fakes.documents, PdfViewer: createPdfViewer(fakes.documents) },
    reportError(error) {
      fakes.reportError(error);
      console.warn('The app reported an error:', error);
    },
  };
}
