import type { Page } from 'playwright-core';

import type { Locale } from '@/domain/schemas/user';
import { createI18n } from '@/i18n/createI18n';

import type { ScenarioContext } from './scenario';

const QUIET_PERIOD_MS = 500;
const SETTLE_TIMEOUT_MS = 8000;

/** Waits until the page has stopped changing. A screen that never stops is captured as it is. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    async ([quietPeriodMs, timeoutMs]) => {
      const deadline = Date.now() + timeoutMs;
      let previousHtml: string | null = null;
      const isBusy = (): boolean =>
        [...document.querySelectorAll('[aria-busy=true]')].some((node) => node.checkVisibility());
      while (Date.now() < deadline && (isBusy() || previousHtml !== document.body.innerHTML)) {
        previousHtml = document.body.innerHTML;
        await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
      }
      await document.fonts.ready;
    },
    [QUIET_PERIOD_MS, SETTLE_TIMEOUT_MS] as const,
  );
}

export function createScenarioContext(page: Page, locale: Locale): ScenarioContext {
  const isReachable = page.locator(':visible:not([aria-hidden=true] *)');
  const findLabel = (label: string | RegExp) => page.getByLabel(label, { exact: true });

  return {
    page,
    t: createI18n(locale).t,
    async tap(name) {
      const text = page.getByText(name, { exact: true });
      await findLabel(name).or(text).and(isReachable).last().click();
      await waitUntilSettled(page);
    },
    fill: (label, text) =>
      findLabel(label).and(page.locator('input:visible, textarea:visible')).last().fill(text),
    async scrollToEnd() {
      const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
      await page.mouse.move(width / 2, height * 0.7);
      await page.mouse.wheel(0, 100_000);
      await waitUntilSettled(page);
    },
  };
}
