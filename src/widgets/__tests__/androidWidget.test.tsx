import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import {
  createWidgetState,
  LATER_SHIFT,
  OVERNIGHT_SHIFT,
} from '@/domain/widget/__tests__/widgetBuilders';

import { registerAndroidWidgetTask, updateAndroidWidget } from '../androidWidget';
import { WIDGET_COLORS } from '../widgetColors';

const WIDGET_INFO = { widgetName: 'NextShift', widgetId: 7, width: 160, height: 120 };
const mockDrawWidget = jest.fn();

// Only the native bridge is replaced, so the library builds and validates the real view tree.
jest.mock('react-native-android-widget/src/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async () => [{ widgetName: 'NextShift', widgetId: 7, width: 320, height: 120 }],
    drawWidgetById: (...parameters) => mockDrawWidget(...parameters),
  },
}));

async function runWidgetTask(widgetAction) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerAndroidWidgetTask();
  await registerHeadlessTask.mock.lastCall[1]()({ ...WIDGET_INFO, widgetAction });
}

async function drawShifts(shifts) {
  await updateAndroidWidget(createWidgetState(shifts));
  await waitFor(() => expect(mockDrawWidget).toHaveBeenCalled());
}

function getDrawnTrees() {
  return mockDrawWidget.mock.lastCall[0];
}

function getTexts(node) {
  return node.type === 'TextWidget' ? [node.props.text] : node.children.flatMap(getTexts);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-15T08:00') });
  mockDrawWidget.mockClear();
  await AsyncStorage.clear();
});

test('shows "No shifts planned" before the app has run', async () => {
  await runWidgetTask('WIDGET_ADDED');

  expect(getTexts(getDrawnTrees().light)).toEqual(['Next shift', 'No shifts planned']);
});

test('draws the next shift at an update', async () => {
  await drawShifts([OVERNIGHT_SHIFT, LATER_SHIFT]);

  expect(getTexts(getDrawnTrees().light)).toEqual([
    'Volgende dienst',
    'Date a',
    'Time a',
    'Project a',
    'Location a',
  ]);
});

test('links to the shift', async () => {
  await drawShifts([OVERNIGHT_SHIFT]);

  expect(getDrawnTrees().light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: OVERNIGHT_SHIFT.link },
  });
});

test('draws a variant with the dark colours', async () => {
  await drawShifts([OVERNIGHT_SHIFT]);

  expect(JSON.stringify(getDrawnTrees().dark)).toContain(WIDGET_COLORS.dark.text);
});

test('advances to the next persisted shift at a periodic update', async () => {
  await drawShifts([OVERNIGHT_SHIFT, LATER_SHIFT]);
  jest.setSystemTime(OVERNIGHT_SHIFT.end);

  await runWidgetTask('WIDGET_UPDATE');

  expect(getTexts(getDrawnTrees().light)).toContain('Project b');
});

test('keeps no shift after an update without shifts', async () => {
  await drawShifts([OVERNIGHT_SHIFT]);
  await drawShifts([]);

  await runWidgetTask('WIDGET_UPDATE');

  expect(getTexts(getDrawnTrees().light)).toEqual(['Volgende dienst', 'Geen diensten gepland']);
});
