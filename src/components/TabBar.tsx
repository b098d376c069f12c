import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { createStyleHook, useTheme } from '@/theme/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** Pass as `tabBar={(props) => <TabBar {...props} />}`: the navigator calls it as a plain function. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();

  return (
    <View
      collapsable={false}
      // iOS has no trait for `tablist` or `tab`; VoiceOver announces the items of a `tabbar` as tabs.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs) }]}
    >
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const isFocused = index === state.index;
        const color = isFocused ? tones.primary.color : colors.textSecondary;

        function selectTab(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isFocused}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.icon, isFocused && styles.focusedIcon]}>
              {tabBarIcon?.({ focused: isFocused, color, size: 22 })}
            </View>
            <Text
              variant="small"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={[styles.label, { color }]}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 2 },
    icon: {
      width: 56,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 15,
      overflow: 'hidden',
    },
    focusedIcon: { backgroundColor: tones.primary.tint },
    label: { fontSize: 11 },
  }),
);
