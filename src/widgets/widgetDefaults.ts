import type { WidgetState } from '@/domain/widget/widgetState';

/** Must equal the name of both widgets in app.config.ts. */
export const WIDGET_NAME = 'NextShift';

/** What a widget shows until the app has updated it once. */
export const INITIAL_WIDGET_STATE: WidgetState = {
  title: 'Next shift',
  emptyText: 'No shifts planned',
  shifts: [],
};
