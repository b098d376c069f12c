import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';

import type {} from '../browser/previewWindow';
import { PREVIEW_PORT } from '../scripts/ports';
import { findChromium } from '../scripts/prerequisites';

export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`;

const ACTION_TIMEOUT_MS = 30_000;
const LOAD_TIMEOUT_MS = 120_000;

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: ['--disable-quic'] });
}

/** Returns a blank phone-sized page with storage of its own. */
export async function createPhonePage(
  browser: Browser,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    reducedMotion: 'reduce',
    ...options,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  // Without Metro's sockets, saving a file does not reload the page halfway through a run.
  await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
  return page;
}

export async function waitForLaunch(page: Page): Promise<void> {
  await page.waitForFunction(() => window.showday?.system.isSplashScreenVisible === false);
}

/** Signs in through the English form, and waits for the tabs. */
export async function signInOnPage(page: Page, email: string, password: string): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('tablist').first().waitFor();
}

/** Opens a deep link in the running app. */
export async function openLinkOnPage(page: Page, url: string): Promise<void> {
  await page.waitForFunction((link) => window.showday?.links.emitUrl(link), url);
}
