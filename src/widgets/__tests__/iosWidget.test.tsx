import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import { runInNewContext } from 'node:vm';

import {
  createWidgetShift,
  createWidgetState,
  LATER_SHIFT,
  OVERNIGHT_SHIFT,
} from '@/domain/widget/__tests__/widgetBuilders';

import { initializeIosWidget, updateIosWidget } from '../iosWidget';
import { WIDGET_COLORS } from '../widgetColors';

jest.mock('expo-widgets', () => {
  const widget = { getTimeline: jest.fn(), updateTimeline: jest.fn() };
  return { createWidget: jest.fn(() => widget) };
});

const NOW = Date.parse('2027-01-15T08:00');
const [[, layoutSource]] = jest.mocked(createWidget).mock.calls;
const nativeWidget = jest.mocked(createWidget).mock.results[0].value;

function getTimeline() {
  return nativeWidget.updateTimeline.mock.lastCall[0];
}

/** Evaluates the layout as the extension does: with only @expo/ui and the JSX runtime in scope. */
function renderLayout(props, environment = {}) {
  const createNode = (type, nodeProps) => ({ type, props: nodeProps });
  const scope = {
    ...modifiers,
    ...Object.fromEntries(
      ['HStack', 'Image', 'Spacer', 'Text', 'VStack'].map((name) => [name, name]),
    ),
    _jsx: createNode,
    _jsxs: createNode,
    _jsxDEV: createNode,
    _jsxFileName: 'widget',
  };
  const layout = runInNewContext(`(${layoutSource})`, scope);
  return layout(props, { widgetFamily: 'systemSmall', colorScheme: 'light', ...environment });
}

function getTexts(node) {
  return typeof node === 'string' ? [node] : [node.props.children ?? []].flat().flatMap(getTexts);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  nativeWidget.updateTimeline.mockClear();
});

describe('timeline', () => {
  test('has an entry for now and for the end of each shift', () => {
    updateIosWidget(createWidgetState([OVERNIGHT_SHIFT, LATER_SHIFT]));

    expect(getTimeline().map(({ date, props }) => [date.getTime(), props.shift])).toEqual([
      [NOW, OVERNIGHT_SHIFT],
      [OVERNIGHT_SHIFT.end, LATER_SHIFT],
      [LATER_SHIFT.end, undefined],
    ]);
  });

  test('is chronological when a shift lies within another', () => {
    const innerShift = createWidgetShift('c', '2027-01-15T19:00', '2027-01-15T20:00');

    updateIosWidget(createWidgetState([OVERNIGHT_SHIFT, innerShift]));

    expect(getTimeline().map(({ date }) => date.getTime())).toEqual([
      NOW,
      innerShift.end,
      OVERNIGHT_SHIFT.end,
    ]);
  });

  test('omits the shift property when there is none, because UserDefaults rejects null', () => {
    updateIosWidget(createWidgetState([]));

    expect(getTimeline()[0].props).not.toHaveProperty('shift');
  });

  test('is initialized with "No shifts planned" at the first launch', async () => {
    nativeWidget.getTimeline.mockResolvedValue([]);

    await initializeIosWidget();

    expect(getTexts(renderLayout(getTimeline()[0].props))).toContain('No shifts planned');
  });

  test('is kept at a later launch', async () => {
    nativeWidget.getTimeline.mockResolvedValue([{ date: new Date(), props: {} }]);

    await initializeIosWidget();

    expect(nativeWidget.updateTimeline).not.toHaveBeenCalled();
  });
});

describe('layout', () => {
  beforeEach(() => updateIosWidget(createWidgetState([OVERNIGHT_SHIFT])));

  test.each(['systemSmall', 'systemMedium'])('shows the shift in the %s family', (widgetFamily) => {
    expect(getTexts(renderLayout(getTimeline()[0].props, { widgetFamily }))).toEqual([
      'Volgende dienst',
      'Date a',
      'Time a',
      'Project a',
      'Location a',
    ]);
  });

  test('links to the shift', () => {
    expect(renderLayout(getTimeline()[0].props).props.modifiers).toContainEqual(
      modifiers.widgetURL(OVERNIGHT_SHIFT.link),
    );
  });

  test('shows the empty text after the last shift', () => {
    expect(getTexts(renderLayout(getTimeline()[1].props))).toContain('Geen diensten gepland');
  });

  test('uses the dark colours in dark mode', () => {
    const tree = renderLayout(getTimeline()[0].props, { colorScheme: 'dark' });

    expect(JSON.stringify(tree)).toContain(WIDGET_COLORS.dark.text);
  });

  test('renders the placeholder without props', () => {
    expect(getTexts(renderLayout({}))).toEqual(['No shifts planned']);
  });
});
