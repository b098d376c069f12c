import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import type { Project } from '@/domain/schemas/project';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createStyleHook, useTheme } from '@/theme/useTheme';

import { AreasTab } from './AreasTab';
import { CallsheetsTab } from './CallsheetsTab';
import { CrewTab } from './CrewTab';
import { EquipmentTab } from './EquipmentTab';
import type { ProjectTabName } from './ProjectTabList';
import { TasksTab } from './TasksTab';

const Tab = createMaterialTopTabNavigator<Record<ProjectTabName, undefined>>();

/** The five labels fit 320 pt at this size. */
const LABEL_FONT_SIZE = 14;

const TABS = [
  { name: 'crew', Content: CrewTab },
  { name: 'equipment', Content: EquipmentTab },
  { name: 'areas', Content: AreasTab },
  { name: 'tasks', Content: TasksTab },
  { name: 'callsheets', Content: CallsheetsTab },
] as const;

export function ProjectTabs({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();

  return (
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{
        lazy: true,
        lazyPreloadDistance: 1,
        sceneStyle: styles.scene,
        tabBarScrollEnabled: true,
        tabBarActiveTintColor: tones.primary.color,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarPressColor: tones.primary.tint,
        tabBarStyle: [styles.tabBar, isNarrow && styles.narrowTabBar],
        tabBarItemStyle: [styles.tab, isNarrow && styles.narrowTab],
        tabBarLabel: renderLabel,
        tabBarIndicatorStyle: styles.indicator,
      }}
    >
      {TABS.map(({ name, Content }) => (
        <Tab.Screen key={name} name={name} options={{ title: t(`projects.tabs.${name}`) }}>
          {() => <Content project={project} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

function renderLabel({ color, children }: { color: string; children: string }): ReactElement {
  return (
    <Text variant="label" style={{ color, fontSize: LABEL_FONT_SIZE }}>
      {children}
    </Text>
  );
}

const useStyles = createStyleHook(({ tones }) =>
  StyleSheet.create({
    scene: { backgroundColor: 'transparent' },
    tabBar: {
      marginHorizontal: spacing.lg,
      marginBottom: spacing.md,
      backgroundColor: 'transparent',
      elevation: 0,
      shadowOpacity: 0,
    },
    tab: { width: 'auto', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 10, paddingVertical: 0 },
    narrowTabBar: { marginHorizontal: spacing.sm },
    narrowTab: { paddingHorizontal: 6 },
    indicator: { height: 3, borderRadius: radius.pill, backgroundColor: tones.primary.color },
  }),
);
