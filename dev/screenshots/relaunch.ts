import type { Page } from 'playwright-core';

import { CACHE_KEY_PREFIX } from '@/repositories/storageKeys';

import { openLinkOnPage, waitForLaunch } from './previewPage';
import { waitUntilSettled } from './scenarioContext';

const FIRESTORE_URL_PATTERN = /google\.firestore|\/databases\//;

const MAX_TIMER_DELAY_MS = 2000;

const LONG_TEXTS_BY_DEMO_TEXT = {
  'Sam de Vries': 'Maximiliaan-Alexander van Oldenbarneveldt tot Westerflier',
  'Harbour Lights Gala': 'International Harbour Lights Charity Gala and Awards Ceremony',
  'Lighting technician': 'Senior lighting technician and follow spot operator',
  'Bouwmarkt De Hamer': 'Bouwmaterialengroothandel Van den Heuvel & Zonen Amsterdam-Zuidoost',
  'Moving head spot 700 W': 'Weatherproof moving head profile spot 700 W with framing shutters',
  'Box truck 12 t': 'Box truck 12 t with tail lift, sleeper cab and tandem axle trailer',
};

export async function relaunchApp(page: Page): Promise<void> {
  await page.reload();
  await waitForLaunch(page);
}

/** Firestore's requests get no response, so the app shows only what is in its storage. */
async function relaunchWithoutServer(page: Page, link: string): Promise<void> {
  await page.route(FIRESTORE_URL_PATTERN, () => undefined);
  await relaunchApp(page);
  await openLinkOnPage(page, link);
}

export async function relaunchWithoutCache(page: Page, link: string): Promise<void> {
  await page.addInitScript((prefix) => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(prefix)) localStorage.removeItem(key);
    }
  }, CACHE_KEY_PREFIX);
  await relaunchWithoutServer(page, link);
}

/** Skips the timeouts after which the app would report that it is offline. */
export async function relaunchDuringFirstLoad(page: Page, link: string): Promise<void> {
  await page.addInitScript((maxDelayMs) => {
    const scheduleTimeout = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: () => void, delayMs = 0) =>
        delayMs > maxDelayMs ? 0 : scheduleTimeout(handler, delayMs),
    });
  }, MAX_TIMER_DELAY_MS);
  await relaunchWithoutCache(page, link);
}

/** Empties the stored results of the queries whose key starts with `queryKey`. */
export async function relaunchWithEmptyQuery(
  page: Page,
  link: string,
  queryKey: string,
): Promise<void> {
  await page.addInitScript((keyPart) => {
    for (const [key, value] of Object.entries<string>(localStorage)) {
      if (key.includes(keyPart) && value.startsWith('[')) localStorage.setItem(key, '[]');
    }
  }, `/${queryKey}`);
  await relaunchWithoutServer(page, link);
}

/** Lengthens the stored names in `LONG_TEXTS_BY_DEMO_TEXT`. */
export async function relaunchWithLongNames(page: Page, link: string): Promise<void> {
  await page.addInitScript((replacements) => {
    for (const [demoText, longText] of replacements) {
      for (const [key, value] of Object.entries<string>(localStorage)) {
        localStorage.setItem(key, value.replaceAll(`"${demoText}"`, `"${longText}"`));
      }
    }
  }, Object.entries(LONG_TEXTS_BY_DEMO_TEXT));
  await relaunchWithoutServer(page, link);
  await waitUntilSettled(page);
}
