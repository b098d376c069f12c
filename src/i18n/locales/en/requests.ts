export const requests = {
  title: 'Requests',
  leave: 'Leave · {{duration}}',
  leaveLeft: '{{duration}} leave left',
  leaveAfter: '{{duration}} leave left, {{after}} after this',
  collisions_one: 'Collides with {{count}} shift',
  collisions_other: 'Collides with {{count}} shifts',
  moreCollisions: 'and {{count}} more',
  shiftsUnknown: 'Shifts could not be checked',
  comment: 'Comment (optional)',
  accepted: {
    action: 'Accept',
    actionFor: 'Accept request of {{name}}',
    confirm: 'Accept request',
    done: 'Request accepted',
  },
  declined: {
    action: 'Decline',
    actionFor: 'Decline request of {{name}}',
    confirm: 'Decline request',
    done: 'Request declined',
  },
  empty: {
    title: 'No pending requests',
    message: 'New availability and leave requests appear here.',
  },
} as const;
