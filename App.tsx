import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { UiProviders } from '@/components/UiProviders';
import { usePreferredColorScheme } from '@/hooks/usePreferredColorScheme';
import { usePreferredLocale } from '@/hooks/usePreferredLocale';
import { RuntimeContext, useRuntime } from '@/hooks/useRuntime';
import { ServicesContext } from '@/hooks/useServices';
import { SessionContext } from '@/hooks/useSession';
import { RootNavigator } from '@/navigation/RootNavigator';
import { useIncomingLink } from '@/navigation/useIncomingLink';
import type { AppServices } from '@/services/appServices';
import { createAppRuntime } from '@/sync/appRuntime';

export function App({ services }: { services: AppServices }) {
  const [runtime] = useState(() => createAppRuntime(services));

  useEffect(() => {
    void runtime.start();
    return () => void runtime.stop();
  }, [runtime]);

  return (
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <AppContent />
      </RuntimeContext>
    </ServicesContext>
  );
}

function AppContent() {
  const state = useStore(useRuntime().store);
  const colorScheme = usePreferredColorScheme();
  const locale = usePreferredLocale();
  const incomingLink = useIncomingLink();

  if (state.status === 'starting') return null;
  const session = 'session' in state ? state.session : null;

  // The key also unmounts a user's open sheets and toasts at sign-out.
  return (
    <SessionContext value={session} key={session?.userId}>
      <UiProviders colorScheme={colorScheme} locale={locale}>
        <ErrorBoundary>
          <RootNavigator state={state} incomingLink={incomingLink} />
        </ErrorBoundary>
      </UiProviders>
    </SessionContext>
  );
}
