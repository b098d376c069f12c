import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppLogo } from '@/components/AppLogo';
import { Backdrop } from '@/components/Backdrop';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

interface LockLayoutProps {
  title: string;
  message: string;
  /** The actions, at the bottom of the screen. */
  children: ReactNode;
}

export function LockLayout({ title, message, children }: LockLayoutProps) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Backdrop />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <AppLogo />
          <Text role="heading" variant="title" align="center" style={styles.title}>
            {title}
          </Text>
          <Text color="secondary" align="center">
            {message}
          </Text>
        </View>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  title: { marginTop: spacing.lg },
});
