import { format } from 'date-fns/format';

import { toDatetime } from '../dates';
import type { ShiftSummary, UserNotification } from '../schemas/notification';
import type { Locale } from '../schemas/user';
import type { NotificationTexts } from './locales/en';
import { NOTIFICATION_TEXTS } from './notificationTexts';
import {
  getShiftDetails,
  listShiftChanges,
  type ShiftChange,
  type TimeZoneConverter,
} from './shiftChanges';

export interface NotificationDescription {
  title: string;
  /** One or more lines. */
  body: string;
  /** A few words for the row of the shift or request, such as "Start was 17:00". */
  marker: string;
}

type DecisionPayload = Extract<UserNotification, { kind: 'requestDecided' }>['payload'];

function joinNonEmpty(parts: (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function formatDate(date: string, texts: NotificationTexts): string {
  return format(toDatetime(date), texts.datePattern, { locale: texts.dateLocale });
}

function describeShift(
  shift: ShiftSummary,
  texts: NotificationTexts,
  timeZone: TimeZoneConverter,
): string {
  const { date, start, end } = getShiftDetails(shift, timeZone);
  const period = `${formatDate(date, texts)}, ${start}–${end}`;
  return joinNonEmpty([period, shift.role, shift.locationName], ' · ');
}

function describeChange(
  { detail, previous, value }: ShiftChange,
  texts: NotificationTexts,
): { line: string; marker: string } {
  if (detail === 'notes') return { line: texts.notesChanged, marker: texts.notesChanged };

  const label = texts.labels[detail];
  if (previous === '' || value === '') {
    const line = value === '' ? texts.describeRemoved(label) : texts.describeAdded(label, value);
    return { line, marker: line };
  }

  const formatValue = (text: string): string =>
    detail === 'date' ? formatDate(text, texts) : text;
  return {
    line: texts.describeReplaced(label, formatValue(previous), formatValue(value)),
    marker: texts.describePrevious(label, formatValue(previous)),
  };
}

function describeDecision(
  { collection, decision, from, to, comment }: DecisionPayload,
  texts: NotificationTexts,
): NotificationDescription {
  const dates = from === to ? [from] : [from, to];
  const period = dates.map((date) => formatDate(date, texts)).join(' – ');
  return {
    title: texts.decisionTitles[collection][decision],
    body: joinNonEmpty([period, comment], '\n'),
    marker: texts.markers[decision],
  };
}

export function describeNotification(
  notification: UserNotification,
  locale: Locale,
  timeZone: TimeZoneConverter,
): NotificationDescription {
  const texts = NOTIFICATION_TEXTS[locale];
  if (notification.kind === 'requestDecided') return describeDecision(notification.payload, texts);

  const { shift } = notification.payload;
  const changes =
    notification.kind === 'shiftChanged'
      ? listShiftChanges(notification.payload.previous, shift, timeZone)
      : [];
  const changeTexts = changes.map((change) => describeChange(change, texts));
  return {
    title: joinNonEmpty([texts.titles[notification.kind], shift.projectName], ': '),
    body: [...changeTexts.map(({ line }) => line), describeShift(shift, texts, timeZone)].join(
      '\n',
    ),
    marker: changeTexts[0]?.marker ?? texts.markers[notification.kind],
  };
}
