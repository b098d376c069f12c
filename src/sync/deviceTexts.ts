import { memoize } from 'es-toolkit/function';

import { toLocalDate } from '@/domain/dates';
import { getShiftLink, HOURS_LINK } from '@/domain/links';
import type { PlannedReminder } from '@/domain/notifications/reminders';
import type { Project } from '@/domain/schemas/project';
import type { Locale } from '@/domain/schemas/user';
import type { WidgetTexts } from '@/domain/widget/buildWidgetState';
import { createFormatters } from '@/i18n/createFormatters';
import { createI18n } from '@/i18n/createI18n';
import type { ChannelNames, PushMessage } from '@/services/notificationServices';
import { indexDocuments } from '@/store/documentSelectors';

/** The texts that the operating system shows outside the app. */
interface DeviceTexts extends WidgetTexts {
  channelNames: ChannelNames;
  describeReminder(reminder: PlannedReminder): Omit<PushMessage, 'userId'>;
}

const getLocaleTools = memoize((locale: Locale) => ({
  t: createI18n(locale).t,
  ...createFormatters(locale),
}));

export function createDeviceTexts(locale: Locale, projects: readonly Project[] = []): DeviceTexts {
  const { t, formatDate, formatTime, formatTimeRange } = getLocaleTools(locale);

  // Dates are absolute, because the text can be shown days after it was formatted.
  const describeShift: WidgetTexts['describeShift'] = ({ start, end, projectId }) => ({
    dateText: formatDate(toLocalDate(start)),
    timeText: formatTimeRange(start, end),
    projectName: indexDocuments(projects).get(projectId)?.name ?? t('common.unknownProject'),
  });

  return {
    title: t('notifications.widget.title'),
    emptyText: t('notifications.widget.empty'),
    channelNames: {
      updates: t('notifications.channels.updates'),
      reminders: t('notifications.channels.reminders'),
    },
    describeShift,
    describeReminder(reminder) {
      if (reminder.kind === 'timer') {
        return {
          title: t('notifications.timerReminder.title'),
          body: t('notifications.timerReminder.body'),
          link: HOURS_LINK,
        };
      }
      const { shift } = reminder;
      const { dateText, timeText, projectName } = describeShift(shift);
      return {
        title: t('notifications.shiftReminder', { projectName, time: formatTime(shift.start) }),
        body: [`${dateText}, ${timeText}`, shift.role, shift.locationName]
          .filter(Boolean)
          .join(' · '),
        link: getShiftLink(shift.id),
      };
    },
  };
}
