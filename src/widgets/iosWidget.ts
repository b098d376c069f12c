import { uniq } from 'es-toolkit/array';
import { createWidget, type WidgetTimelineEntry } from 'expo-widgets';

import { PLANNING_LINK } from '@/domain/links';
import { selectWidgetShift, type WidgetState } from '@/domain/widget/widgetState';

import { IosWidgetLayout, type IosWidgetProps } from './IosWidgetLayout';
import { WIDGET_COLORS } from './widgetColors';
import { INITIAL_WIDGET_STATE, WIDGET_NAME } from './widgetDefaults';

// This stores the layout where the widget extension reads it.
const nextShiftWidget = createWidget<IosWidgetProps>(WIDGET_NAME, IosWidgetLayout);

function createTimelineEntry(
  state: WidgetState,
  timestamp: number,
): WidgetTimelineEntry<IosWidgetProps> {
  const shift = selectWidgetShift(state, timestamp);
  return {
    date: new Date(timestamp),
    props: {
      title: state.title,
      emptyText: state.emptyText,
      link: shift?.link ?? PLANNING_LINK,
      colors: WIDGET_COLORS,
      ...(shift && { shift }),
    },
  };
}

/** Schedules an entry for now and for each shift's end, so the widget advances without the app. */
export function updateIosWidget(state: WidgetState): void {
  const now = Date.now();
  const endTimestamps = uniq(state.shifts.map((shift) => shift.end))
    .filter((end) => end > now)
    .sort((first, second) => first - second);
  nextShiftWidget.updateTimeline(
    [now, ...endTimestamps].map((timestamp) => createTimelineEntry(state, timestamp)),
  );
}

/** Without a timeline entry, WidgetKit shows only a redacted placeholder. */
export async function initializeIosWidget(): Promise<void> {
  const timeline = await nextShiftWidget.getTimeline();
  if (timeline.length === 0) updateIosWidget(INITIAL_WIDGET_STATE);
}
