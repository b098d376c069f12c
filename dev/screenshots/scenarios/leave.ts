import { addDays, toLocalDate } from '@/domain/dates';

import { relaunchWithoutCache } from '../relaunch';
import type { Scenario } from '../scenario';

const link = 'showday://leave';

export const scenarios: Scenario[] = [
  { name: 'requests', link },
  { name: 'empty', user: 'yara', link },
  { name: 'withdraw', link, steps: ({ tap, t }) => tap(t('leave.withdraw.action')) },
  { name: 'form', link, steps: ({ tap, t }) => tap(t('leave.request')) },
  {
    name: 'form-warnings',
    link,
    async steps({ tap, fill, t }) {
      await tap(t('leave.request'));
      await tap(t('leave.form.to'));
      await fill('Date picker', addDays(toLocalDate(Date.now()), 40));
      await tap(t('common.done'));
    },
  },
  {
    name: 'form-error',
    link,
    async steps({ tap, fill, t }) {
      await tap(t('leave.request'));
      await fill(t('leave.form.hours'), '80');
      await tap(t('availability.submit'));
    },
  },
  {
    name: 'queued',
    user: 'yara',
    link,
    isOffline: true,
    async steps({ tap, fill, t }) {
      await tap(t('leave.request'));
      await fill(t('leave.form.hours'), '8');
      await tap(t('availability.submit'));
    },
  },
  { name: 'offline-without-cache', steps: ({ page }) => relaunchWithoutCache(page, link) },
];
