import { Platform } from 'react-native';

import { registerAndroidWidgetTask, updateAndroidWidget } from '@/widgets/androidWidget';

import type { WidgetService } from '../notificationServices';
import { reportError } from './reportError';

/** The module imports SwiftUI views, which Android does not have. */
function importIosWidget(): Promise<typeof import('@/widgets/iosWidget')> {
  return import('@/widgets/iosWidget');
}

/** Each phone entry point calls this at start: Android draws the widget without mounting the app. */
export function registerWidget(): void {
  if (Platform.OS === 'android') {
    registerAndroidWidgetTask();
  } else {
    importIosWidget()
      .then(({ initializeIosWidget }) => initializeIosWidget())
      .catch(reportError);
  }
}

export const widget: WidgetService = {
  async update(state) {
    if (Platform.OS === 'android') {
      await updateAndroidWidget(state);
    } else {
      const { updateIosWidget } = await importIosWidget();
      updateIosWidget(state);
    }
  },
};
