import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { IconSquare } from '@/components/IconSquare';
import { RowCard } from '@/components/RowCard';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { showErrorToast } from '@/components/toasts';
import { useLinkActions } from '@/components/useLinkActions';
import { usePreference, useUserPreference } from '@/components/usePreferences';
import { usePushController } from '@/hooks/usePushController';
import { useServices } from '@/hooks/useServices';
import { useIsOnline } from '@/hooks/useSession';
import { useFormatters } from '@/i18n/useFormatters';

import { ChoiceRow } from './ChoiceRow';

const REMINDER_LEAD_MINUTES = [30, 60, 120, 180, 720];

export function NotificationSection() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { reportError } = useServices();
  const { openSettings } = useLinkActions();
  const isOnline = useIsOnline();
  const controller = usePushController();
  const { permission, isGatewayAvailable } = useStore(controller.store);
  const [isPushDisabled, setIsPushDisabled] = useUserPreference('pushDisabledUserIds');
  const [reminderMinutes, setReminderMinutes] = usePreference('shiftReminderMinutes');
  const [isTimerReminderEnabled, setIsTimerReminderEnabled] =
    usePreference('isTimerReminderEnabled');
  const isGranted = permission === 'granted';
  const isDenied = permission === 'denied';

  /** Turning a notification on needs the phone's permission; turning it off does not. */
  async function changeSetting(isEnabled: boolean, save: () => Promise<boolean>): Promise<void> {
    try {
      if (!isEnabled || (await controller.requestPermission())) await save();
    } catch (error) {
      reportError(error);
      showErrorToast(t('common.actionFailed'));
    }
  }

  const reminderOptions = [
    { id: null, label: t('settings.notifications.off') },
    ...REMINDER_LEAD_MINUTES.map((minutes) => ({
      id: String(minutes),
      label: t('settings.notifications.before', { duration: formatDuration(minutes) }),
    })),
  ];

  return (
    <Section title={t('notifications.title')}>
      {isDenied && (
        <Banner
          tone="warning"
          icon={BellOff}
          title={t('settings.notifications.deniedTitle')}
          message={t('settings.notifications.deniedMessage')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
      {isGranted && !isPushDisabled && isOnline && !isGatewayAvailable && (
        <Banner tone="warning" message={t('settings.notifications.unavailable')} />
      )}
      <RowCard>
        <SwitchRow
          label={t('notifications.channels.updates')}
          description={t('settings.notifications.pushDescription')}
          leading={<IconSquare icon={Bell} />}
          value={isGranted && !isPushDisabled}
          isDisabled={isDenied}
          onChange={(isEnabled) =>
            void changeSetting(isEnabled, () => setIsPushDisabled(!isEnabled))
          }
        />
        <ChoiceRow
          title={t('settings.notifications.shiftReminder')}
          leading={<IconSquare icon={AlarmClock} tone="warning" />}
          options={reminderOptions}
          selectedId={isGranted && reminderMinutes !== null ? String(reminderMinutes) : null}
          isDisabled={isDenied}
          onSelect={(id) =>
            void changeSetting(id !== null, () =>
              setReminderMinutes(id === null ? null : Number(id)),
            )
          }
        />
        <SwitchRow
          label={t('settings.notifications.timerReminder')}
          description={t('settings.notifications.timerDescription')}
          leading={<IconSquare icon={Timer} tone="pink" />}
          value={isGranted && isTimerReminderEnabled}
          isDisabled={isDenied}
          onChange={(isEnabled) =>
            void changeSetting(isEnabled, () => setIsTimerReminderEnabled(isEnabled))
          }
        />
      </RowCard>
    </Section>
  );
}
