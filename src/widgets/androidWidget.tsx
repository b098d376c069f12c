import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { selectWidgetShift, type WidgetState } from '@/domain/widget/widgetState';

import { AndroidWidgetLayout } from './AndroidWidgetLayout';
import { WIDGET_COLORS } from './widgetColors';
import { INITIAL_WIDGET_STATE, WIDGET_NAME } from './widgetDefaults';

// Increase the version when WidgetState changes: the task can run before the updated app does.
const STATE_STORAGE_KEY = 'widget.state.v1';
const MEDIUM_MIN_WIDTH_DP = 240;

function createRepresentation(state: WidgetState, { width }: WidgetInfo): WidgetRepresentation {
  const props = {
    title: state.title,
    emptyText: state.emptyText,
    shift: selectWidgetShift(state, Date.now()),
    isSmall: width < MEDIUM_MIN_WIDTH_DP,
  };
  return {
    light: <AndroidWidgetLayout {...props} colors={WIDGET_COLORS.light} />,
    dark: <AndroidWidgetLayout {...props} colors={WIDGET_COLORS.dark} />,
  };
}

/** Android runs the task when a widget is added or resized, and at each periodic update. */
export function registerAndroidWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const json = await AsyncStorage.getItem(STATE_STORAGE_KEY);
    const state: WidgetState = json === null ? INITIAL_WIDGET_STATE : JSON.parse(json);
    renderWidget(createRepresentation(state, widgetInfo));
  });
}

export async function updateAndroidWidget(state: WidgetState): Promise<void> {
  await AsyncStorage.setItem(STATE_STORAGE_KEY, JSON.stringify(state));
  await requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: (widgetInfo) => createRepresentation(state, widgetInfo),
  });
}
