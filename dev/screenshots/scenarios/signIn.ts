import { DEMO_PASSWORD, getDemoEmail } from '../../demo/people';
import type { Scenario, ScenarioContext } from '../scenario';

async function submitForm(
  { fill, tap, t }: ScenarioContext,
  email: string,
  password: string,
): Promise<void> {
  await fill(t('signIn.email'), email);
  await fill(t('signIn.password'), password);
  await tap(t('signIn.submit'));
}

async function openPasswordReset({ fill, tap, t }: ScenarioContext): Promise<void> {
  await fill(t('signIn.email'), getDemoEmail('sam'));
  await tap(t('signIn.forgotPassword'));
}

export const scenarios: Scenario[] = [
  { name: 'form', user: null },
  { name: 'missing-input', user: null, steps: (context) => submitForm(context, 'sam', '') },
  {
    name: 'wrong-credentials',
    user: null,
    steps: (context) => submitForm(context, getDemoEmail('sam'), 'wrong-password'),
  },
  {
    name: 'deactivated',
    user: null,
    steps: (context) => submitForm(context, getDemoEmail('bram'), DEMO_PASSWORD),
  },
  {
    name: 'offline',
    user: null,
    isOffline: true,
    steps: (context) => submitForm(context, getDemoEmail('sam'), DEMO_PASSWORD),
  },
  {
    name: 'session-ended',
    // Drops Auth's own session and keeps the app's, as a revoked token does.
    async steps({ page, t }) {
      await page.evaluate(() => {
        Object.keys(localStorage)
          .filter((key) => key.startsWith('firebase:'))
          .forEach((key) => localStorage.removeItem(key));
      });
      await page.reload();
      await page.getByText(t('signIn.notice.sessionEnded.title')).waitFor();
    },
  },
  { name: 'password-reset', user: null, steps: openPasswordReset },
  {
    name: 'password-reset-sent',
    user: null,
    async steps(context) {
      await openPasswordReset(context);
      await context.fill(context.t('signIn.email'), getDemoEmail('mila'));
      await context.tap(context.t('signIn.reset.submit'));
    },
  },
];
