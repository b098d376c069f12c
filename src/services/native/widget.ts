import { once } from 'es-toolkit/function';
import { Platform } from 'react-native';

import { registerAndroidWidgetTask, updateAndroidWidget } from '@/widgets/androidWidget';

import type { WidgetService } from '../notificationServices';
import { importIosWidget } from './lazyModules';
import { reportError } from './reportError';

const loadIosWidget = once(async () => {
  const { initializeIosWidget, updateIosWidget } = await importIosWidget();
  await initializeIosWidget().catch(reportError);
  return { updateIosWidget };
});

/** Each phone entry point calls this at start: Android draws the widget without mounting the app. */
export function registerWidget(): void {
  if (Platform.OS === 'android') {
    registerAndroidWidgetTask();
  } else {
    loadIosWidget().catch(reportError);
  }
}

export const widget: WidgetService = {
  async update(state) {
    if (Platform.OS === 'android') {
      await updateAndroidWidget(state);
    } else {
      const { updateIosWidget } = await loadIosWidget();
      updateIosWidget(state);
    }
  },
};
