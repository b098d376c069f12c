import type { Scenario, ScenarioContext } from '../scenario';

const HOURS_REVIEW = { user: 'noor', link: 'showday://planner/hours' } as const;

async function openPersonWeek({ tap }: ScenarioContext): Promise<void> {
  await tap(/Sam /);
}

export const scenarios: Scenario[] = [
  { name: 'week', ...HOURS_REVIEW },
  { name: 'person', ...HOURS_REVIEW, steps: openPersonWeek },
  { name: 'week-end', ...HOURS_REVIEW, steps: ({ scrollToEnd }) => scrollToEnd() },
  {
    name: 'person-end',
    ...HOURS_REVIEW,
    async steps(context) {
      await openPersonWeek(context);
      await context.scrollToEnd();
    },
  },
  { name: 'person-long-name', ...HOURS_REVIEW, steps: ({ tap }) => tap(/^Thijs/) },
  { name: 'person-empty', ...HOURS_REVIEW, steps: ({ tap }) => tap(/^Eva/) },
  {
    name: 'flag-without-comment',
    ...HOURS_REVIEW,
    async steps(context) {
      await context.tap(context.t('common.previousWeek'));
      await openPersonWeek(context);
      await context.tap(/\d\d:\d\d – \d\d:\d\d/);
      await context.fill(context.t('review.comment'), '');
      await context.tap(context.t('review.actions.flagged'));
    },
  },
  {
    name: 'offline-uncached-week',
    ...HOURS_REVIEW,
    isOffline: true,
    steps: ({ tap, t }) => tap(t('common.nextWeek')),
  },
  {
    name: 'empty',
    ...HOURS_REVIEW,
    async steps({ tap, fill, t }) {
      await tap(t('common.nextWeek'));
      await tap(t('review.everyone'));
      await fill(t('common.search'), 'Bram');
      await tap(/^Bram/);
    },
  },
  {
    name: 'running-entry',
    ...HOURS_REVIEW,
    async steps({ tap, t }) {
      await tap(/^Joris/);
      await tap(t('review.running'));
    },
  },
];
