import { debounce } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';

import type { CollectionName, DocumentOf } from '@/domain/collections';
import { planReminders } from '@/domain/notifications/reminders';
import { isTimerRunning } from '@/domain/schemas/timeEntry';
import type { Locale } from '@/domain/schemas/user';
import type { Query } from '@/domain/sync/query';
import { buildWidgetState } from '@/domain/widget/buildWidgetState';
import type { WidgetState } from '@/domain/widget/widgetState';
import type { AppServices } from '@/services/appServices';
import type { Reminder } from '@/services/notificationServices';
import type { Unsubscribe } from '@/services/systemServices';
import { selectVisibleDocuments } from '@/store/documentSelectors';
import { selectLocale, type PreferencesStore } from '@/store/preferencesStore';

import { createDeviceTexts } from './deviceTexts';
import type { UserSession } from './userSession';

/** One sync changes the cache many times in a row. */
const UPDATE_DEBOUNCE_MS = 250;

/** Keeps the widget and the reminders equal to the session's data, also while the app is locked. */
export function startDeviceSync(
  services: AppServices,
  session: UserSession,
  preferences: PreferencesStore,
): Unsubscribe {
  const { userId, cacheStore, queue, queries } = session;
  const getLocale = (): Locale =>
    selectLocale(preferences.getState(), services.system.getLanguageCodes());
  const widget = createChangeWriter(services, (state: WidgetState) =>
    services.widget.update(state),
  );
  const reminders = createChangeWriter(services, (list: Reminder[]) =>
    services.reminders.replaceAll(list, createDeviceTexts(getLocale()).channelNames),
  );

  function selectDocuments<Name extends CollectionName>(
    query: Query<Name>,
  ): readonly DocumentOf<Name>[] {
    const serverDocuments = cacheStore.getState().results[query.key]?.documents;
    return selectVisibleDocuments(query, serverDocuments, queue.store.getState().mutations);
  }

  function updateDevice(): void {
    const { results } = cacheStore.getState();
    if (!results[queries.shifts.key] || !results[queries.projects.key]) return;

    const now = services.clock.now();
    const settings = preferences.getState();
    const texts = createDeviceTexts(getLocale(), selectDocuments(queries.projects));
    const shifts = selectDocuments(queries.shifts);
    const runningEntry = selectDocuments(queries.timeEntries).find(isTimerRunning) ?? null;

    widget.write(buildWidgetState(shifts, now, texts));
    reminders.write(
      planReminders(shifts, runningEntry, settings, now).map((reminder) => ({
        ...texts.describeReminder(reminder),
        id: reminder.id,
        triggerAt: reminder.triggerAt,
        userId,
      })),
    );
  }

  const scheduleUpdate = debounce(updateDevice, UPDATE_DEBOUNCE_MS);
  const unsubscribeFunctions = [
    ...[cacheStore, queue.store, preferences].map((store) =>
      store.subscribe(() => scheduleUpdate()),
    ),
    services.connectivity.onForegroundChange((isForeground) => {
      // The user may have allowed notifications in the phone's settings.
      if (isForeground) reminders.reset();
      // Timers do not run in the background, so a scheduled update cannot wait.
      updateDevice();
    }),
  ];
  scheduleUpdate();

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    scheduleUpdate.cancel();
  };
}

/** Skips a value that equals the last one written, because each write redraws or reschedules everything. */
function createChangeWriter<Value>(
  { reportError }: AppServices,
  writeValue: (value: Value) => Promise<void>,
): { write(value: Value): void; reset(): void } {
  let lastValue: Value | null = null;
  return {
    write(value) {
      if (isEqual(value, lastValue)) return;
      lastValue = value;
      writeValue(value).catch((error: unknown) => {
        lastValue = null;
        reportError(error);
      });
    },
    reset() {
      lastValue = null;
    },
  };
}
