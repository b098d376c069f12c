import type { Scenario } from '../scenario';

const link = 'showday://more';

export const scenarios: Scenario[] = [
  { name: 'crew', link },
  { name: 'planner', user: 'noor', link },
];
