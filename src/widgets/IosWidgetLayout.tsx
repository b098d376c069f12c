import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetShift } from '@/domain/widget/widgetState';

import type { WidgetColors } from './widgetColors';

export interface IosWidgetProps {
  title: string;
  emptyText: string;
  link: string;
  colors: Record<'light' | 'dark', WidgetColors>;
  /** Omitted when there is none: the props are stored in UserDefaults, which rejects null. */
  shift?: WidgetShift;
}

// Babel turns this function into a string that the widget extension evaluates, so it can use only
// its arguments and @expo/ui. Spread syntax compiles to a helper that the extension does not have.
export function IosWidgetLayout(props: Partial<IosWidgetProps>, environment: WidgetEnvironment) {
  'widget';

  // WidgetKit renders its placeholder without props.
  if (!props.colors || !props.link) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>No shifts planned</Text>;
  }

  const shift = props.shift;
  const colors = props.colors[environment.colorScheme ?? 'light'];
  const isSmall = environment.widgetFamily === 'systemSmall';
  const captionModifiers = [
    font({ size: 13, weight: 'medium' }),
    foregroundStyle(colors.secondaryText),
    lineLimit(1),
  ];

  const shiftDetails = shift && (
    <VStack alignment="leading" spacing={2}>
      <Text modifiers={captionModifiers}>{shift.dateText}</Text>
      <Text
        modifiers={[
          font({ size: isSmall ? 20 : 28, weight: 'bold' }),
          monospacedDigit(),
          foregroundStyle(colors.text),
          lineLimit(1),
          minimumScaleFactor(0.7),
        ]}
      >
        {shift.timeText}
      </Text>
      <Text
        modifiers={[
          font({ size: isSmall ? 14 : 16, weight: 'semibold' }),
          foregroundStyle(colors.text),
          lineLimit(isSmall ? 2 : 1),
        ]}
      >
        {shift.projectName}
      </Text>
      <Text modifiers={captionModifiers}>{shift.locationName}</Text>
    </VStack>
  );

  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
        containerBackground(
          {
            type: 'linearGradient',
            colors: [colors.backgroundStart, colors.backgroundEnd],
            startPoint: { x: 0, y: 0 },
            endPoint: { x: 1, y: 1 },
          },
          'widget',
        ),
        widgetURL(props.link),
      ]}
    >
      <HStack spacing={4}>
        <Image systemName="calendar" size={13} color={colors.primary} />
        <Text modifiers={[font({ size: 13, weight: 'semibold' }), foregroundStyle(colors.primary)]}>
          {props.title}
        </Text>
      </HStack>
      <Spacer minLength={4} />
      {shiftDetails ?? (
        <Text modifiers={[font({ size: 16, weight: 'semibold' }), foregroundStyle(colors.text)]}>
          {props.emptyText}
        </Text>
      )}
    </VStack>
  );
}
