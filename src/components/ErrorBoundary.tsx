import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ContextType, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ServicesContext } from '@/hooks/useServices';
import { spacing } from '@/theme/tokens';

import { Backdrop } from './Backdrop';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Wraps the navigator, so that mounting the children again returns to the first screen. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  static contextType = ServicesContext;
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    const services = this.context as ContextType<typeof ServicesContext>;
    services?.reportError(error);
    // The splash screen would cover an error in the first render.
    services?.system.hideSplashScreen();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onReset={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onReset }: { onReset: () => void }) {
  const { t } = useTranslation();

  return (
    <View style={styles.screen}>
      <Backdrop />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          isCompact
          icon={TriangleAlert}
          tone="danger"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.crash.action'), onPress: onReset }}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 64,
  },
});
