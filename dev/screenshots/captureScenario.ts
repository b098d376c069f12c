import { rm } from 'node:fs/promises';

import { memoize } from 'es-toolkit/function';
import type { Browser, BrowserContextOptions, Frame, Page } from 'playwright-core';

import type { Locale } from '@/domain/schemas/user';
import type { ColorScheme } from '@/services/systemServices';

import { DEMO_PASSWORD, getDemoEmail, type DemoUserId } from '../demo/people';
import {
  createPhonePage,
  openLinkOnPage,
  PREVIEW_URL,
  signInOnPage,
  waitForLaunch,
} from './previewPage';
import type { Scenario } from './scenario';
import { createScenarioContext, waitUntilSettled } from './scenarioContext';

const OUTPUT_DIRECTORY = 'screenshots';
const DEFAULT_USER: DemoUserId = 'sam';

export const HEIGHTS_BY_WIDTH = { '320': 640, '390': 844, '430': 932 };

export interface CaptureOptions {
  width: keyof typeof HEIGHTS_BY_WIDTH;
  language: Locale;
  schemes: ColorScheme[];
}

/** tsx wraps named functions in `__name`, also those that Playwright sends to the page. */
const NAME_HELPER_SCRIPT = 'window.__name = (target) => target';

function printPageErrors(page: Page, scenarioName: string): void {
  const printError = (text: string): void =>
    console.warn(`  ${scenarioName}: ${text.slice(0, 600)}`);
  page.on('pageerror', (error) => printError(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = message.text();
    const isError = message.type() === 'error' || text.startsWith('The app reported an error');
    if (isError && !text.includes('ERR_INTERNET_DISCONNECTED')) printError(text);
  });
}

async function saveScreenshot(page: Page, path: string): Promise<void> {
  await page.screenshot({ path });
  console.log(path);
}

/** Chromium draws a PDF some seconds after its iframe has loaded, in a frame of its own viewer. */
async function waitForPdf(page: Page): Promise<void> {
  if (!(await page.getByTitle('PDF', { exact: true }).isVisible())) return;
  const isContentFrame = (frame: Frame): boolean =>
    frame.parentFrame()?.url().startsWith('chrome-extension:') ?? false;
  const contentFrame =
    page.frames().find(isContentFrame) ??
    (await page.waitForEvent('framenavigated', isContentFrame));
  // The viewer sizes this element when it knows the document's pages.
  await contentFrame.locator('#sizer[style*=height]').waitFor({ state: 'attached' });
}

/** Returns a function that captures a scenario in each colour scheme. It signs each user in once. */
export function createScenarioCapturer(
  browser: Browser,
  bundle: string,
  { width, language, schemes }: CaptureOptions,
): (scenario: Scenario) => Promise<void> {
  async function createPage(options: BrowserContextOptions): Promise<Page> {
    const page = await createPhonePage(browser, options);
    await page.route(/\/index\.ts\.bundle/, (route) =>
      route.fulfill({ body: bundle, contentType: 'text/javascript; charset=utf-8' }),
    );
    await page.addInitScript(NAME_HELPER_SCRIPT);
    return page;
  }

  const getSignedInState = memoize(async (userId: DemoUserId) => {
    const page = await createPage({});
    printPageErrors(page, `sign-in of ${userId}`);
    await page.goto(PREVIEW_URL);
    await signInOnPage(page, getDemoEmail(userId), DEMO_PASSWORD);
    await waitUntilSettled(page);
    const storageState = await page.context().storageState();
    await page.close();
    return storageState;
  });

  async function runScenario(page: Page, scenario: Scenario): Promise<void> {
    if (scenario.configure) {
      await page.addInitScript(`window.configureShowday = ${scenario.configure}`);
    }
    await page.goto(PREVIEW_URL);
    await waitForLaunch(page);
    if (scenario.link) await openLinkOnPage(page, scenario.link);
    await waitUntilSettled(page);
    if (scenario.isOffline) await page.context().setOffline(true);
    await scenario.steps?.(createScenarioContext(page, language));
    await waitUntilSettled(page);
    await waitForPdf(page);
  }

  function getOutputPath(name: string, variant: ColorScheme | 'failed'): string {
    const languageSuffix = language === 'en' ? '' : `-${language}`;
    const widthSuffix = width === '390' ? '' : `-${width}`;
    return `${OUTPUT_DIRECTORY}/${name}${languageSuffix}${widthSuffix}-${variant}.png`;
  }

  return async (scenario) => {
    const { name, user = DEFAULT_USER } = scenario;
    const page = await createPage({
      storageState: user === null ? undefined : await getSignedInState(user),
      viewport: { width: Number(width), height: HEIGHTS_BY_WIDTH[width] },
      deviceScaleFactor: 2,
      locale: language === 'nl' ? 'nl-NL' : 'en-GB',
      colorScheme: schemes[0],
    });
    printPageErrors(page, name);
    await rm(getOutputPath(name, 'failed'), { force: true });
    try {
      await runScenario(page, scenario);
      for (const colorScheme of schemes) {
        await page.emulateMedia({ colorScheme });
        await waitUntilSettled(page);
        await saveScreenshot(page, getOutputPath(name, colorScheme));
      }
    } catch (error) {
      await saveScreenshot(page, getOutputPath(name, 'failed'));
      throw error;
    } finally {
      await page.close();
    }
  };
}
