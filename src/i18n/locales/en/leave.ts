export const leave = {
  title: 'Leave',
  request: 'Request leave',
  remaining: 'Remaining leave',
  remainingHint: '{{hours}} remaining',
  pendingRequests: 'Pending requests',
  thisRequest: 'This request',
  balanceAfter: 'Balance afterwards',
  upcoming: 'Upcoming',
  past: 'Earlier',
  dayCount_one: '{{count}} day',
  dayCount_other: '{{count}} days',
  empty: {
    title: 'No leave requests',
    message: 'Ask for days off here. You get a notification when your planner decides.',
  },
  withdraw: {
    action: 'Withdraw',
    title: 'Withdraw this request?',
    confirm: 'Withdraw request',
    cancel: 'Keep request',
    done: 'Request withdrawn',
  },
  form: {
    from: 'First day',
    to: 'Last day',
    hours: 'Leave hours',
    proposal: 'Your contract gives {{hours}} for the weekdays in this period.',
    noProposal: 'Your contract has no hours on these days. Enter what you would have worked.',
    useProposal: 'Use {{hours}}',
    overlap: {
      pending: 'You already asked for leave on {{dates}}.',
      accepted: 'You already have leave on {{dates}}.',
    },
    negativeBalance:
      'This is {{hours}} more than you have left. Your planner decides whether that’s possible.',
  },
  errors: {
    endBeforeStart: 'The last day is before the first day.',
    tooManyDays: 'Request at most one year at a time.',
    invalidHours: 'Enter the hours as a number, such as 8 or 7.5.',
    tooManyHours: 'That is more than 24 hours a day.',
  },
} as const;
