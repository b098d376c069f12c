import type { Scenario } from '../scenario';

const link = 'showday://more';

export const scenarios: Scenario[] = [
  { name: 'crew', link },
  { name: 'long-name', user: 'thijs', link },
  { name: 'planner', user: 'noor', link },
];
