// The library calls these components as plain functions, so they cannot use hooks.
'use no memo';

import { FlexWidget, TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import { PLANNING_LINK } from '@/domain/links';
import type { WidgetShift } from '@/domain/widget/widgetState';

import type { WidgetColors } from './widgetColors';

interface AndroidWidgetLayoutProps {
  title: string;
  emptyText: string;
  shift: WidgetShift | null;
  colors: WidgetColors;
  isSmall: boolean;
}

function WidgetLine({ text, style }: { text: string; style: TextWidgetStyle }) {
  return <TextWidget text={text} style={style} maxLines={1} truncate="END" />;
}

export function AndroidWidgetLayout(props: AndroidWidgetLayoutProps) {
  const { title, emptyText, shift, colors, isSmall } = props;
  const captionStyle: TextWidgetStyle = {
    fontSize: 13,
    fontWeight: '500',
    color: colors.secondaryText,
  };
  const nameStyle: TextWidgetStyle = {
    fontSize: isSmall ? 14 : 16,
    fontWeight: '600',
    color: colors.text,
  };
  const timeStyle: TextWidgetStyle = {
    fontSize: isSmall ? 18 : 28,
    fontWeight: '700',
    color: colors.text,
  };
  const spokenTexts = shift
    ? [shift.dateText, shift.timeText, shift.projectName, shift.locationName]
    : [emptyText];

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: shift?.link ?? PLANNING_LINK }}
      accessibilityLabel={[title, ...spokenTexts].join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: isSmall ? 12 : 16,
        borderRadius: 20,
        backgroundGradient: {
          from: colors.backgroundStart,
          to: colors.backgroundEnd,
          orientation: 'TL_BR',
        },
      }}
    >
      <WidgetLine text={title} style={{ fontSize: 13, fontWeight: '600', color: colors.primary }} />
      {shift ? (
        <FlexWidget>
          <WidgetLine text={shift.dateText} style={captionStyle} />
          <WidgetLine text={shift.timeText} style={timeStyle} />
          <WidgetLine text={shift.projectName} style={nameStyle} />
          <WidgetLine text={shift.locationName} style={captionStyle} />
        </FlexWidget>
      ) : (
        <TextWidget text={emptyText} style={nameStyle} />
      )}
    </FlexWidget>
  );
}
