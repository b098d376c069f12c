import { enGB } from 'date-fns/locale/en-GB';

export const en = {
  dateLocale: enGB,
  datePattern: 'EEE d MMM',
  titles: {
    shiftCreated: 'New shift',
    shiftChanged: 'Shift changed',
    shiftCancelled: 'Shift cancelled',
  },
  decisionTitles: {
    availability: { accepted: 'Availability accepted', declined: 'Availability declined' },
    leaveRequests: { accepted: 'Leave accepted', declined: 'Leave declined' },
  },
  markers: {
    shiftCreated: 'New',
    shiftChanged: 'Changed',
    shiftCancelled: 'Cancelled',
    accepted: 'Accepted',
    declined: 'Declined',
  },
  labels: {
    date: 'Date',
    start: 'Start',
    end: 'End',
    locationName: 'Location',
    address: 'Address',
    role: 'Role',
    projectName: 'Project',
  },
  notesChanged: 'Notes changed',
  describeAdded: (label: string, value: string): string => `${label} is now ${value}`,
  describeRemoved: (label: string): string => `${label} removed`,
  describePrevious: (label: string, previous: string): string => `${label} was ${previous}`,
  describeReplaced: (label: string, previous: string, value: string): string =>
    `${label} was ${previous}, now ${value}`,
  moreUpdates: 'More updates in the app',
};

export type NotificationTexts = typeof en;
