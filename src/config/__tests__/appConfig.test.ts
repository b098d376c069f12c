import { APP_SCHEME } from '@/domain/links';
import { WIDGET_NAME } from '@/widgets/widgetDefaults';

import config from '../../../app.config';

test('registers the scheme of the deep links', () => {
  expect(config.scheme).toBe(APP_SCHEME);
});

test.each(['expo-widgets', 'react-native-android-widget'])(
  'declares the widget to %s under the name that the app updates',
  (pluginName) => {
    expect(config.plugins).toContainEqual([
      pluginName,
      expect.objectContaining({ widgets: [expect.objectContaining({ name: WIDGET_NAME })] }),
    ]);
  },
);
