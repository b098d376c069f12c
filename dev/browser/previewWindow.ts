import type { FakeServices } from '../fakes/fakeServices';

export interface PreviewControls extends FakeServices {
  receiveSamplePush(): void;
}

declare global {
  interface Window {
    /** The fakes of the running preview, for the browser console and for Playwright. */
    showday: PreviewControls;
    /** When defined before the page loads, it scripts the fakes before the app starts. */
    configureShowday?(fakes: FakeServices): void;
  }
}
