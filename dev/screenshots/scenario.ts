import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { DemoUserId } from '../demo/people';
import type { FakeServices } from '../fakes/fakeServices';

export interface ScenarioContext {
  page: Page;
  /** Translates into the language of this run. */
  t: TFunction;
  /** Clicks the last visible control or text with this name; a sheet's content comes last. */
  tap(name: string | RegExp): Promise<void>;
  /** Types in the last visible field with this label. */
  fill(label: string | RegExp, text: string): Promise<void>;
  /** Scrolls the visible screen or sheet to its end. */
  scrollToEnd(): Promise<void>;
}

/** One screen in one state. Each file in scenarios/ exports a list of these as `scenarios`. */
export interface Scenario {
  name: string;
  /** Defaults to `sam`. Null starts signed out. */
  user?: DemoUserId | null;
  /** The deep link to open, such as `showday://hours`. */
  link?: string;
  /** Goes offline after the link has loaded and before the steps, so no write reaches the server. */
  isOffline?: boolean;
  /** Scripts the fakes before launch. It runs in the page, so it can use only its parameter. */
  configure?: (fakes: FakeServices) => void;
  steps?: (context: ScenarioContext) => Promise<void>;
}
