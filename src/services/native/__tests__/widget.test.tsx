import { createWidgetState, OVERNIGHT_SHIFT } from '@/domain/widget/__tests__/widgetBuilders';
import { updateAndroidWidget } from '@/widgets/androidWidget';
import { initializeIosWidget, updateIosWidget } from '@/widgets/iosWidget';

import { registerWidget, widget } from '../widget';
import { describePlatform } from './platformTests';

jest.mock('../lazyModules', () => ({
  importIosWidget: async () => jest.requireMock('@/widgets/iosWidget'),
}));
jest.mock('@/widgets/androidWidget', () => ({
  registerAndroidWidgetTask: jest.fn(),
  updateAndroidWidget: jest.fn(),
}));
jest.mock('@/widgets/iosWidget', () => ({
  initializeIosWidget: jest.fn(async () => undefined),
  updateIosWidget: jest.fn(),
}));

const state = createWidgetState([OVERNIGHT_SHIFT]);

describePlatform('ios', () => {
  test('initializes the widget once, before the first update', async () => {
    registerWidget();
    await widget.update(state);

    expect(updateIosWidget).toHaveBeenCalledWith(state);
    expect(initializeIosWidget).toHaveBeenCalledTimes(1);
    expect(initializeIosWidget.mock.invocationCallOrder[0]).toBeLessThan(
      updateIosWidget.mock.invocationCallOrder[0],
    );
  });
});

describePlatform('android', () => {
  test('updates only the Android widget', async () => {
    registerWidget();
    await widget.update(state);

    expect(updateAndroidWidget).toHaveBeenCalledWith(state);
    expect(initializeIosWidget).not.toHaveBeenCalled();
  });
});
